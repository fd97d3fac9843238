/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import {getLocalDate} from '../../src/domain/dates';
import {
  getSleepInterval,
  getSleepMinutes,
  summarizeSleep,
  validateSleepInterval,
} from '../../src/domain/sleep';
import {
  CAIRO,
  describeInEachTimeZone,
  NEW_YORK,
  RIYADH,
  setTimeZone,
} from '../support/timeZones';

const DATE = '2027-01-10';

function createLog(bedTime, wakeTime, date = DATE) {
  const values = {id: `${date} ${bedTime}`, date, bedTime, wakeTime};
  return {...values, ...getSleepInterval(values)};
}

function getErrorKey(log, nearbyLogs = []) {
  return validateSleepInterval(log, nearbyLogs)?.key;
}

describeInEachTimeZone(() => {
  test('a bedtime later than the wake time is on the day before', () => {
    expect(getLocalDate(createLog('23:00', '07:00').bedAt)).toBe('2027-01-09');
  });

  test('a bedtime after midnight is on the wake date', () => {
    expect(getLocalDate(createLog('00:30', '07:00').bedAt)).toBe(DATE);
  });

  test('rejects equal times', () => {
    expect(getErrorKey(createLog('07:00', '07:00'))).toBe(
      'wellbeing.sleep.errors.notAfterBedtime',
    );
  });

  test('accepts exactly 16 hours', () => {
    expect(getErrorKey(createLog('20:00', '12:00'))).toBeUndefined();
  });

  test('rejects 16 hours and one minute', () => {
    expect(getErrorKey(createLog('20:00', '12:01'))).toBe(
      'wellbeing.sleep.errors.tooLong',
    );
  });
});

test.each([
  [CAIRO, '2026-04-24', 7],
  [CAIRO, '2026-10-30', 9],
  [NEW_YORK, '2026-03-08', 7],
  [NEW_YORK, '2026-11-01', 9],
  [RIYADH, '2026-04-24', 8],
])(
  'in %s, 22:00 to 06:00 on %s lasts %i hours',
  (timeZone, date, expectedHours) => {
    setTimeZone(timeZone);

    expect(getSleepMinutes(createLog('22:00', '06:00', date))).toBe(
      expectedHours * 60,
    );
  },
);

test('applies the 16-hour limit to elapsed time when clocks go back', () => {
  setTimeZone(NEW_YORK);

  expect(getErrorKey(createLog('20:00', '12:00', '2026-11-01'))).toBe(
    'wellbeing.sleep.errors.tooLong',
  );
});

test('rejects a skipped bedtime that moves past the wake time', () => {
  setTimeZone(NEW_YORK);

  expect(getErrorKey(createLog('02:30', '03:00', '2026-03-08'))).toBe(
    'wellbeing.sleep.errors.notAfterBedtime',
  );
});

test('rejects an interval that overlaps another log', () => {
  expect(
    getErrorKey(createLog('06:55', '08:00'), [createLog('23:00', '07:00')]),
  ).toBe('wellbeing.sleep.errors.overlap');
});

test('accepts an interval that starts as another log ends', () => {
  expect(
    getErrorKey(createLog('07:00', '08:00'), [createLog('23:00', '07:00')]),
  ).toBeUndefined();
});

test('does not count the edited log as an overlap', () => {
  const log = createLog('23:00', '07:00');

  expect(getErrorKey({...log, wakeTime: '08:00'}, [log])).toBeUndefined();
});

test('adds a nap to the night of the same date', () => {
  const logs = [createLog('23:00', '06:00'), createLog('14:00', '14:30')];

  expect(summarizeSleep(logs, [DATE]).days).toEqual([
    {date: DATE, minutes: 450},
  ]);
});

test('averages only the dates that have a log', () => {
  const logs = [
    createLog('23:00', '07:00', '2027-01-08'),
    createLog('00:00', '06:00'),
  ];

  expect(
    summarizeSleep(logs, ['2027-01-08', '2027-01-09', DATE]).averageMinutes,
  ).toBe(420);
});

test('has no average without logs', () => {
  expect(summarizeSleep([], [DATE]).averageMinutes).toBeNull();
});
