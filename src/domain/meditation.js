import {padToTwoDigits} from './times';

// A timer is {minutes, endsAt, remainingMilliseconds}. endsAt is null while it
// is paused, and remainingMilliseconds is null while it runs.
export const MEDITATION_MINUTES_RANGE = {minimum: 1, maximum: 60, step: 1};
export const DEFAULT_MEDITATION_MINUTES = 10;
export const MILLISECONDS_PER_MINUTE = 60000;

export function isTimerRunning(timer) {
  return timer.endsAt !== null;
}

/** Returns 'running', 'paused', or 'idle' if timer is null. */
export function getTimerState(timer) {
  if (!timer) {
    return 'idle';
  }
  return isTimerRunning(timer) ? 'running' : 'paused';
}

export function getEndTimestamp(timestamp, remainingMilliseconds) {
  return new Date(Date.parse(timestamp) + remainingMilliseconds).toISOString();
}

/** Stays between 0 and the timer's length, even if the device clock is set back. */
export function getRemainingMilliseconds(timer, instant) {
  const remainingMilliseconds = isTimerRunning(timer)
    ? new Date(timer.endsAt) - new Date(instant)
    : timer.remainingMilliseconds;
  return Math.min(
    Math.max(remainingMilliseconds, 0),
    timer.minutes * MILLISECONDS_PER_MINUTE,
  );
}

/** Returns the whole minutes that the timer has run, excluding pauses. */
export function getCompletedMinutes(timer, instant) {
  const remainingMilliseconds = getRemainingMilliseconds(timer, instant);
  return (
    timer.minutes - Math.ceil(remainingMilliseconds / MILLISECONDS_PER_MINUTE)
  );
}

/** Formats 545 as '9:05'. */
export function formatCountdown(secondCount) {
  return `${Math.floor(secondCount / 60)}:${padToTwoDigits(secondCount % 60)}`;
}
