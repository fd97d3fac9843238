import {useLanguage} from '../context/LanguageContext';
import {getTimeParts, padToTwoDigits, splitMinutes} from '../domain/times';

export function useTimeFormats() {
  const {t} = useLanguage();

  /** Formats '23:05' as '11:05 PM'. */
  function formatTime(time) {
    const {hour, minute, period} = getTimeParts(time);
    return t('wellbeing.time.format', {
      clock: `${hour}:${padToTwoDigits(minute)}`,
      period: t(`wellbeing.time.periods.${period}`),
    });
  }

  /** Formats 430 as '7 h 10 min', leaving out a part that is 0. */
  function formatDuration(minuteCount) {
    const {hours, minutes} = splitMinutes(minuteCount);
    if (hours === 0) {
      return t('wellbeing.durations.minutes', {minutes});
    }
    return minutes === 0
      ? t('wellbeing.durations.hours', {hours})
      : t('wellbeing.durations.hoursAndMinutes', {hours, minutes});
  }

  return {formatTime, formatDuration};
}
