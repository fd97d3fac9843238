import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import {useLanguage} from '../../../context/LanguageContext';
import {getTimerState} from '../../../domain/meditation';
import {useMutation} from '../../../hooks/useMutation';
import {
  pauseMeditationTimer,
  resumeMeditationTimer,
  startMeditationTimer,
} from '../../../queries/meditationTimers';
import {useEndMeditation} from './useEndMeditation';

function MeditationControls({timer, chosenMinutes}) {
  const {t} = useLanguage();
  const start = useMutation(startMeditationTimer);
  const pause = useMutation(pauseMeditationTimer);
  const resume = useMutation(resumeMeditationTimer);
  const endMeditation = useEndMeditation();
  const mainActions = {
    idle: {
      title: t('wellbeing.meditation.start'),
      icon: Play,
      onPress: () => start.mutate(chosenMinutes),
    },
    running: {
      title: t('wellbeing.meditation.pause'),
      icon: Pause,
      onPress: () => pause.mutate(timer),
    },
    paused: {
      title: t('wellbeing.meditation.resume'),
      icon: Play,
      onPress: () => resume.mutate(timer),
    },
  };

  return (
    <BottomBar>
      {timer && (
        <Button
          title={t('wellbeing.meditation.stop')}
          icon={Square}
          variant="secondary"
          isFlexible
          onPress={() => endMeditation(timer)}
        />
      )}
      <Button isFlexible {...mainActions[getTimerState(timer)]} />
    </BottomBar>
  );
}

export default MeditationControls;
