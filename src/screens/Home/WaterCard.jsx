import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Skeleton from '../../components/Skeleton';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useToday} from '../../context/TodayContext';
import {formatNumber} from '../../domain/numbers';
import {useQuery} from '../../hooks/useQuery';
import {getWaterTotal} from '../../queries/waterLogs';
import {TOUCH_TARGET} from '../../theme/metrics';
import QuickAddButtons from '../Wellbeing/Water/QuickAddButtons';
import WaterRing from '../Wellbeing/Water/WaterRing';

function WaterCard() {
  const navigation = useNavigation();
  const {t, joinList} = useLanguage();
  const goalMl = useProfile().profile.waterGoalMl;
  const {
    data: totalMl,
    isLoading,
    hasError,
  } = useQuery(getWaterTotal, useToday());
  const hasTotal = totalMl !== undefined;
  const title = t('wellbeing.water.title');

  return (
    <Column isFlexible>
      <Card style={styles.card}>
        <Touchable
          label={
            hasTotal
              ? joinList([
                  title,
                  t('wellbeing.water.progress', {totalMl, goalMl}),
                ])
              : undefined
          }
          onPress={() => navigation.navigate('Water')}
          style={styles.summary}>
          <Column isFlexible>
            <AppText variant="detail" color="textSecondary">
              {title}
            </AppText>
            {isLoading && <Skeleton height={30} />}
            {hasError && (
              <AppText variant="label">
                {t('common.failures.query.title')}
              </AppText>
            )}
            {hasTotal && (
              <AppText
                variant="figure"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}>
                {formatNumber(totalMl)}
              </AppText>
            )}
          </Column>
          {hasTotal && (
            <WaterRing totalMl={totalMl} size={46} strokeWidth={5} />
          )}
        </Touchable>
        <QuickAddButtons variant="tinted" />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'space-between'},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
  },
});

export default WaterCard;
