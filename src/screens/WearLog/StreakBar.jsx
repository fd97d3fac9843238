import {useNavigation} from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import MedalDisc from '../../components/MedalDisc';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {useQuery} from '../../hooks/useQuery';
import {getCurrentStreak} from '../../queries/wearStatistics';
import {spacing} from '../../theme/metrics';

function StreakBar() {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const {data: streakLength} = useQuery(getCurrentStreak, useToday());

  return (
    <Row gap="md" align="stretch">
      <Card fill="accentSurface" style={styles.card}>
        <Icon glyph={Flame} size={20} color="accent" />
        {streakLength !== undefined && (
          <AppText
            variant="label"
            weight="semibold"
            color="accent"
            style={styles.text}>
            {streakLength > 0
              ? t('wear.streak', {count: streakLength})
              : t('wear.noStreak')}
          </AppText>
        )}
      </Card>
      <Card onPress={() => navigation.navigate('Medals')} style={styles.card}>
        <MedalDisc icon={Award} size={28} />
        <AppText variant="label" weight="semibold" style={styles.text}>
          {t('more.routes.Medals')}
        </AppText>
        <Icon glyph={ChevronRight} size={16} isDirectional />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
});

export default StreakBar;
