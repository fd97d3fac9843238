import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import MedalDisc from '../../components/MedalDisc';
import ProgressBar from '../../components/ProgressBar';
import {useLanguage} from '../../context/LanguageContext';
import {MEDAL_ICONS} from '../../theme/icons';
import {spacing} from '../../theme/metrics';

function MedalTile({medal, isEarned, metricValue}) {
  const {t, joinList} = useLanguage();
  const {code, target} = medal;
  const name = t(`medals.names.${code}`);
  const goal = t(`medals.goals.${code}`);
  const progressText = t('medals.progress', {value: metricValue, target});
  const statusTexts = isEarned
    ? [t('medals.earned')]
    : [t('medals.locked'), progressText];

  return (
    <View
      role="img"
      accessible
      aria-label={joinList([name, ...statusTexts, goal])}
      style={styles.tile}>
      <MedalDisc icon={MEDAL_ICONS[code]} size={84} isLocked={!isEarned} />
      <AppText variant="label" weight="semibold" isCentered>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {goal}
      </AppText>
      {!isEarned && (
        <View style={styles.progress}>
          <ProgressBar percent={(100 * metricValue) / target} label={name} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {progressText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
  },
  progress: {width: 76, gap: spacing.xs, marginTop: spacing.xs},
});

export default MedalTile;
