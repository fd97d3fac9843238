import Column from '../../components/Column';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import {useLanguage} from '../../context/LanguageContext';
import {useDayPeriod, useToday} from '../../context/TodayContext';
import LatestMedalCard from './LatestMedalCard';
import RecentReleasesRail from './RecentReleasesRail';
import SpendingCard from './SpendingCard';
import TodaySection from './TodaySection';
import WaterCard from './WaterCard';

function HomeScreen() {
  const {t, formatDate} = useLanguage();
  const today = useToday();
  const dayPeriod = useDayPeriod();

  return (
    <Screen>
      <TabHeader
        overline={formatDate(today, 'weekdayDayMonth')}
        title={t(`home.greetings.${dayPeriod}`)}
      />
      <ScrollContent gap="md">
        <Column isInset gap="md">
          <TodaySection />
          <Row gap="md" align="stretch">
            <SpendingCard />
            <WaterCard />
          </Row>
          <LatestMedalCard />
        </Column>
        <RecentReleasesRail />
      </ScrollContent>
    </Screen>
  );
}

export default HomeScreen;
