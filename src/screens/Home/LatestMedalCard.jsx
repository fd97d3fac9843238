import {useNavigation} from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import MedalDisc from '../../components/MedalDisc';
import QueryView from '../../components/QueryView';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {getLocalDate} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {joinFacts} from '../../i18n/createLocalizer';
import {listMedals} from '../../queries/medals';
import {MEDAL_ICONS} from '../../theme/icons';
import {spacing} from '../../theme/metrics';

function LatestMedalCard() {
  const navigation = useNavigation();
  const {t, formatRelativeDate} = useLanguage();
  const today = useToday();
  const medalsQuery = useQuery(listMedals);

  function getRowProps(medal) {
    if (!medal) {
      return {
        title: t('home.noMedals'),
        subtitle: t('home.noMedalsHint'),
        leading: <MedalDisc icon={Award} size={44} isLocked />,
      };
    }
    return {
      title: t(`medals.names.${medal.code}`),
      subtitle: joinFacts([
        t('home.latestMedal'),
        formatRelativeDate(getLocalDate(medal.earnedAt), today),
      ]),
      leading: <MedalDisc icon={MEDAL_ICONS[medal.code]} size={44} />,
    };
  }

  return (
    <QueryView query={medalsQuery} skeletonHeight={70}>
      {([latestMedal]) => (
        <Card onPress={() => navigation.navigate('Medals')}>
          <ListRow
            hasChevron
            style={styles.row}
            {...getRowProps(latestMedal)}
          />
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 0,
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.none,
  },
});

export default LatestMedalCard;
