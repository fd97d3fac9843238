import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppSlider from '../../../components/AppSlider';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import {useLanguage} from '../../../context/LanguageContext';
import {
  DEFAULT_MEDITATION_MINUTES,
  MEDITATION_MINUTES_RANGE,
} from '../../../domain/meditation';
import {useQuery} from '../../../hooks/useQuery';
import {getMeditationTimer} from '../../../queries/meditationTimers';
import {spacing} from '../../../theme/metrics';
import MeditationControls from './MeditationControls';
import MeditationDial from './MeditationDial';
import SessionList from './SessionList';

function TimerSetup({minutes, onChange}) {
  const {t} = useLanguage();
  const label = t('wellbeing.meditation.length');
  const valueText = t('wellbeing.minuteCount', {count: minutes});

  return (
    <Column gap="md">
      <Column align="center">
        <MeditationDial timer={null} chosenMinutes={minutes} />
      </Column>
      <Column isInset>
        <Row justify="space-between">
          <AppText weight="semibold">{label}</AppText>
          <AppText weight="semibold" color="accent">
            {valueText}
          </AppText>
        </Row>
        <AppSlider
          label={label}
          range={MEDITATION_MINUTES_RANGE}
          value={minutes}
          valueText={valueText}
          onChange={onChange}
        />
      </Column>
      <Section title={t('wellbeing.history')} />
    </Column>
  );
}

function ActiveSession({timer}) {
  const {t} = useLanguage();

  return (
    <ScrollView contentContainerStyle={styles.session}>
      <MeditationDial timer={timer} />
      <AppText variant="detail" color="textSecondary" isCentered>
        {t('wellbeing.meditation.stopHint')}
      </AppText>
    </ScrollView>
  );
}

function MeditationScreen() {
  const {t} = useLanguage();
  const timerQuery = useQuery(getMeditationTimer);
  const [chosenMinutes, setChosenMinutes] = useState(
    DEFAULT_MEDITATION_MINUTES,
  );

  return (
    <Screen>
      <Header title={t('wellbeing.meditation.title')} />
      <QueryView query={timerQuery}>
        {timer => (
          <>
            {timer ? (
              <ActiveSession timer={timer} />
            ) : (
              <SessionList
                header={
                  <TimerSetup
                    minutes={chosenMinutes}
                    onChange={setChosenMinutes}
                  />
                }
              />
            )}
            <MeditationControls timer={timer} chosenMinutes={chosenMinutes} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  session: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
});

export default MeditationScreen;
