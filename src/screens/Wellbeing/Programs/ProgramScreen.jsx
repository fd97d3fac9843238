import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import {useCatalog} from '../../../context/CatalogContext';
import {useLanguage} from '../../../context/LanguageContext';
import {getProgramProgress} from '../../../domain/programs';
import {useQuery} from '../../../hooks/useQuery';
import {listProgramProgress} from '../../../queries/programProgress';
import ProgramActions from './ProgramActions';
import ProgramOverview from './ProgramOverview';
import StepRow from './StepRow';

function ProgramScreen({route}) {
  const {programId} = route.params;
  const {t} = useLanguage();
  const program = useCatalog().programsById.get(programId);
  const progressQuery = useQuery(listProgramProgress);

  function renderProgram(progressRows) {
    const progress = getProgramProgress(program, progressRows);

    return (
      <>
        <ScrollContent gap="md">
          <ProgramOverview program={program} progress={progress} />
          <Section title={t('wellbeing.programs.allDays')}>
            {program.steps.map(step => (
              <StepRow
                key={step.day}
                programId={programId}
                step={step}
                isDone={progress.doneDays.includes(step.day)}
              />
            ))}
          </Section>
          <Column isInset>
            <AppText variant="detail" color="textSecondary">
              {t('wellbeing.programs.disclaimer')}
            </AppText>
          </Column>
        </ScrollContent>
        <ProgramActions programId={programId} progress={progress} />
      </>
    );
  }

  return (
    <Screen>
      <Header />
      <QueryView query={progressQuery}>{renderProgram}</QueryView>
    </Screen>
  );
}

export default ProgramScreen;
