import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useToday} from '../../context/TodayContext';
import {useQuery} from '../../hooks/useQuery';
import {getWearEntry} from '../../queries/wearEntries';
import HeroCard, {HERO_HEIGHT} from './HeroCard';
import SuggestionCard from './SuggestionCard';
import TodayEntryCard from './TodayEntryCard';

function TodaySection() {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const {profile} = useProfile();
  const today = useToday();
  const entryQuery = useQuery(getWearEntry, today);
  const openEntry = () => navigation.navigate('WearEntry', {date: today});

  return (
    <QueryView query={entryQuery} skeletonHeight={HERO_HEIGHT}>
      {entry =>
        entry ? (
          <TodayEntryCard entry={entry} onPress={openEntry} />
        ) : (
          <>
            <HeroCard
              tintColor={profile.color}
              imageKey="bottles/teardrop-gold">
              <AppText variant="title">{t('home.question')}</AppText>
              <Button
                icon={Plus}
                title={t('wear.logToday')}
                onPress={openEntry}
              />
            </HeroCard>
            <SuggestionCard />
          </>
        )
      }
    </QueryView>
  );
}

export default TodaySection;
