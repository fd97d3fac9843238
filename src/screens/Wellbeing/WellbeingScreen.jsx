import Column from '../../components/Column';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {sortProgramsByStatus} from '../../domain/programs';
import {useQuery} from '../../hooks/useQuery';
import {listProgramProgress} from '../../queries/programProgress';
import ProgramRow from './Programs/ProgramRow';
import ShortcutTiles from './ShortcutTiles';
import SleepChartCard from './Sleep/SleepChartCard';
import WaterSummary from './Water/WaterSummary';

const FEATURED_PROGRAM_COUNT = 3;

function WellbeingScreen({navigation}) {
  const {t} = useLanguage();
  const {programs} = useCatalog();
  const progressQuery = useQuery(listProgramProgress);

  function renderContent(progressRows) {
    const featuredPrograms = sortProgramsByStatus(programs, progressRows).slice(
      0,
      FEATURED_PROGRAM_COUNT,
    );

    return (
      <ScrollContent gap="md">
        <Column isInset gap="md">
          <WaterSummary
            title={t('wellbeing.water.title')}
            onPress={() => navigation.navigate('Water')}
          />
          <SleepChartCard
            title={t('wellbeing.sleep.title')}
            chartHeight={60}
            onPress={() => navigation.navigate('Sleep')}
          />
          <ShortcutTiles />
        </Column>
        <Section
          title={t('wellbeing.programs.title')}
          onSeeAll={() => navigation.navigate('Programs')}>
          {featuredPrograms.map(program => (
            <ProgramRow
              key={program.id}
              program={program}
              progressRows={progressRows}
            />
          ))}
        </Section>
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <Header title={t('more.routes.Wellbeing')} />
      <QueryView query={progressQuery}>{renderContent}</QueryView>
    </Screen>
  );
}

export default WellbeingScreen;
