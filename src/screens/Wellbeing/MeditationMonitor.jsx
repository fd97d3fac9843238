import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../../context/ServicesContext';
import {isTimerRunning} from '../../domain/meditation';
import {useQuery} from '../../hooks/useQuery';
import {getMeditationTimer} from '../../queries/meditationTimers';
import {useEndMeditation} from './Meditation/useEndMeditation';
import {useRemainingSeconds} from './Meditation/useRemainingSeconds';

/** Android rejects keep-awake calls while it has no activity; the timer does not depend on them. */
function ignoreKeepAwakeError() {}

/** Keeps the screen on while the profile's timer runs and ends it on time, whichever screen is open. */
function MeditationMonitor() {
  const {haptics, keepAwake} = useServices();
  const {data: timer} = useQuery(getMeditationTimer);
  const remainingSeconds = useRemainingSeconds(timer);
  const endMeditation = useEndMeditation();
  const isCountingDown = remainingSeconds > 0 && isTimerRunning(timer);
  const hasExpired = remainingSeconds === 0;

  const handleExpiry = useEffectEvent(() => {
    haptics.notifySuccess();
    endMeditation(timer);
  });

  useEffect(() => {
    if (!isCountingDown) {
      return undefined;
    }
    keepAwake.activate().catch(ignoreKeepAwakeError);
    return () => {
      keepAwake.deactivate().catch(ignoreKeepAwakeError);
    };
  }, [isCountingDown, keepAwake]);

  useEffect(() => {
    if (hasExpired) {
      handleExpiry();
    }
  }, [hasExpired]);

  return null;
}

export default MeditationMonitor;
