import {createContext, useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  getDayPeriod,
  getLocalDate,
  getMillisecondsUntilNextHour,
} from '../domain/dates';
import {useServices} from './ServicesContext';

const TodayContext = createContext(null);
const DayPeriodContext = createContext(null);

/** Reads the clock on every full hour, midnight included, and on return to the foreground. */
export function TodayProvider({children}) {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const readClock = () => setNow(clock.now());
    const timer = setTimeout(readClock, getMillisecondsUntilNextHour(now));
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, now]);

  return (
    <TodayContext value={getLocalDate(now)}>
      <DayPeriodContext value={getDayPeriod(now)}>{children}</DayPeriodContext>
    </TodayContext>
  );
}

export function useToday() {
  return useContext(TodayContext);
}

export function useDayPeriod() {
  return useContext(DayPeriodContext);
}
