import {useNavigation} from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import Timer from 'lucide-react-native/icons/timer';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {formatCountdown} from '../../domain/meditation';
import {useQuery} from '../../hooks/useQuery';
import {useTimeFormats} from '../../hooks/useTimeFormats';
import {sumMeditationMinutes} from '../../queries/meditationSessions';
import {getMeditationTimer} from '../../queries/meditationTimers';
import {countNutritionNotes} from '../../queries/nutritionNotes';
import {spacing} from '../../theme/metrics';
import {useRemainingSeconds} from './Meditation/useRemainingSeconds';
import {useRecentDates} from './useRecentDates';

function Tile({icon, title, subtitle, routeName}) {
  const navigation = useNavigation();

  return (
    <Card style={styles.tile} onPress={() => navigation.navigate(routeName)}>
      <Icon glyph={icon} size={24} color="accent" />
      <AppText variant="subtitle">{title}</AppText>
      <AppText variant="detail" color="textSecondary">
        {subtitle}
      </AppText>
    </Card>
  );
}

function MeditationTile() {
  const {t} = useLanguage();
  const {formatDuration} = useTimeFormats();
  const [startDate] = useRecentDates();
  const {data: minuteCount} = useQuery(sumMeditationMinutes, startDate);
  const {data: timer} = useQuery(getMeditationTimer);
  const remainingSeconds = useRemainingSeconds(timer);

  function getSubtitle() {
    if (timer) {
      return t('wellbeing.meditation.remaining', {
        countdown: formatCountdown(remainingSeconds),
      });
    }
    return minuteCount > 0
      ? t('wellbeing.meditation.recentMinutes', {
          duration: formatDuration(minuteCount),
        })
      : t('wellbeing.meditation.invitation');
  }

  return (
    <Tile
      icon={Timer}
      title={t('wellbeing.meditation.title')}
      subtitle={getSubtitle()}
      routeName="Meditation"
    />
  );
}

function NutritionTile() {
  const {t} = useLanguage();
  const {data: count} = useQuery(countNutritionNotes, useToday());

  return (
    <Tile
      icon={Apple}
      title={t('wellbeing.nutrition.title')}
      subtitle={
        count > 0
          ? t('wellbeing.nutrition.todayCount', {count})
          : t('wellbeing.nutrition.invitation')
      }
      routeName="Nutrition"
    />
  );
}

function ShortcutTiles() {
  return (
    <Row gap="md" align="stretch">
      <MeditationTile />
      <NutritionTile />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: spacing.xs, alignItems: 'flex-start'},
});

export default ShortcutTiles;
