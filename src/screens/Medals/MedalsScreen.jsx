import Column from '../../components/Column';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useLanguage} from '../../context/LanguageContext';
import {useToday} from '../../context/TodayContext';
import {MEDALS} from '../../domain/medals';
import {useQuery} from '../../hooks/useQuery';
import {getMedalProgress, listMedals} from '../../queries/medals';
import MedalTile from './MedalTile';
import MedalTimeline from './MedalTimeline';

function MedalsScreen() {
  const {t} = useLanguage();
  const medalsQuery = useQuery(listMedals);
  const progressQuery = useQuery(getMedalProgress, useToday());

  return (
    <Screen>
      <Header title={t('more.routes.Medals')} />
      <QueryView query={medalsQuery}>
        {earnedMedals => (
          <ScrollContent>
            <QueryView query={progressQuery}>
              {progress => (
                <Column isInset>
                  <Row isWrapped gap="none" align="flex-start">
                    {MEDALS.map(medal => (
                      <MedalTile
                        key={medal.code}
                        medal={medal}
                        isEarned={earnedMedals.some(
                          ({code}) => code === medal.code,
                        )}
                        metricValue={progress[medal.metric]}
                      />
                    ))}
                  </Row>
                </Column>
              )}
            </QueryView>
            <MedalTimeline earnedMedals={earnedMedals} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

export default MedalsScreen;
