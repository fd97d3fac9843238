import {useToday} from '../../context/TodayContext';
import {listDatesEndingOn} from '../../domain/dates';

const RECENT_DAY_COUNT = 7;

/** Returns the last seven dates, oldest first, ending with today. */
export function useRecentDates() {
  return listDatesEndingOn(useToday(), RECENT_DAY_COUNT);
}
