import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import {useCatalog} from '../../../context/CatalogContext';
import {useLanguage} from '../../../context/LanguageContext';
import {PROGRAM_AREAS} from '../../../domain/programs';
import {useQuery} from '../../../hooks/useQuery';
import {listProgramProgress} from '../../../queries/programProgress';
import ProgramRow from './ProgramRow';

function ProgramsScreen() {
  const {t} = useLanguage();
  const {programs} = useCatalog();
  const progressQuery = useQuery(listProgramProgress);

  return (
    <Screen>
      <Header title={t('wellbeing.programs.title')} />
      <QueryView query={progressQuery}>
        {progressRows => (
          <ScrollContent gap="sm">
            {PROGRAM_AREAS.map(area => (
              <Section key={area} title={t(`wellbeing.programs.areas.${area}`)}>
                {programs
                  .filter(program => program.area === area)
                  .map(program => (
                    <ProgramRow
                      key={program.id}
                      program={program}
                      progressRows={progressRows}
                    />
                  ))}
              </Section>
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

export default ProgramsScreen;
