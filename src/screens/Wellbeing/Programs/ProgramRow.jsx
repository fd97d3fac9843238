import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import {useLanguage} from '../../../context/LanguageContext';
import {getProgramProgress} from '../../../domain/programs';
import {SCREEN_MARGIN, spacing} from '../../../theme/metrics';
import {AREA_ICONS} from './areaIcons';

function ProgramRow({program, progressRows}) {
  const navigation = useNavigation();
  const {t, localize, joinList} = useLanguage();
  const {status, nextStep, percent} = getProgramProgress(program, progressRows);
  const title = localize(program, 'title');
  const statusText = {
    notStarted: t('wellbeing.programs.dayCount', {count: program.days}),
    inProgress: t('wellbeing.programs.currentDay', {
      day: nextStep?.day,
      dayCount: program.days,
    }),
    completed: t('wellbeing.programs.completed'),
  }[status];

  return (
    <Touchable
      label={joinList([title, statusText])}
      onPress={() => navigation.navigate('Program', {programId: program.id})}
      style={styles.row}>
      <IconTile icon={AREA_ICONS[program.area]} size={56} />
      <Column isFlexible gap={status === 'notStarted' ? 'none' : 'sm'}>
        <Row>
          <AppText weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={status === 'completed' ? 'accent' : 'textSecondary'}>
            {statusText}
          </AppText>
        </Row>
        {status === 'notStarted' ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={2}>
            {localize(program, 'summary')}
          </AppText>
        ) : (
          <ProgressBar percent={percent} label={statusText} />
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
  title: {flex: 1},
});

export default ProgramRow;
