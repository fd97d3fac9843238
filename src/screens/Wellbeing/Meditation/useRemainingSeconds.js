import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../../context/ServicesContext';
import {
  getRemainingMilliseconds,
  isTimerRunning,
} from '../../../domain/meditation';

const POLL_INTERVAL = 250;

function subscribeToClock(onChange) {
  const intervalId = setInterval(onChange, POLL_INTERVAL);
  // Intervals do not fire in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribeToNothing() {
  return () => {};
}

/** Returns the seconds left on a meditation timer, rounded up, or null if timer is null or undefined. */
export function useRemainingSeconds(timer) {
  const {clock} = useServices();

  return useSyncExternalStore(
    timer && isTimerRunning(timer) ? subscribeToClock : subscribeToNothing,
    () =>
      timer
        ? Math.ceil(getRemainingMilliseconds(timer, clock.now()) / 1000)
        : null,
  );
}
