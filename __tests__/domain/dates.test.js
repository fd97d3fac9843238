/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateParts,
  getDayPeriod,
  getLocalDate,
  getMillisecondsUntilNextHour,
  getMonth,
  getMonthRange,
  isValidDate,
  listDatesEndingOn,
} from '../../src/domain/dates';
import {createTimestamp, getLocalTime} from '../../src/domain/times';
import {
  CAIRO,
  describeInEachTimeZone,
  NEW_YORK,
  RIYADH,
  setTimeZone,
} from '../support/timeZones';

const MILLISECONDS_PER_HOUR = 3600000;
const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

const instants = fc
  .integer({min: Date.UTC(2000, 0, 1), max: Date.UTC(2040, 0, 1)})
  .map(milliseconds => new Date(milliseconds));
const dates = instants.map(instant => instant.toISOString().slice(0, 10));
const offsets = fc.integer({min: -800, max: 800});

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), {seed: 20270110, numRuns: 200});
}

test.each([
  [RIYADH, 15, 15],
  [CAIRO, 14, 15],
  [NEW_YORK, 7, 8],
])(
  'in %s, noon UTC is hour %i in January and hour %i in July',
  (timeZone, januaryHour, julyHour) => {
    setTimeZone(timeZone);

    expect(new Date('2026-01-15T12:00Z').getHours()).toBe(januaryHour);
    expect(new Date('2026-07-15T12:00Z').getHours()).toBe(julyHour);
  },
);

test.each([
  [RIYADH, '2027-03-01'],
  [CAIRO, '2027-02-28'],
  [NEW_YORK, '2027-02-28'],
])('in %s, 21:30 UTC on 28 February is on %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(getLocalDate('2027-02-28T21:30:00.000Z')).toBe(expectedDate);
});

test('a day whose midnight DST skips starts at 01:00', () => {
  setTimeZone(CAIRO);

  const timestamp = createTimestamp('2026-04-24', '00:00');

  expect([getLocalDate(timestamp), getLocalTime(timestamp)]).toEqual([
    '2026-04-24',
    '01:00',
  ]);
});

test.each([
  ['first', '2026-11-01T05:30:00.000Z'],
  ['second', '2026-11-01T06:30:00.000Z'],
])(
  'the next hour is 30 minutes after the %s 01:30 of a repeated hour',
  (_occurrence, timestamp) => {
    setTimeZone(NEW_YORK);

    expect(getMillisecondsUntilNextHour(new Date(timestamp))).toBe(
      MILLISECONDS_PER_HOUR / 2,
    );
  },
);

describeInEachTimeZone(() => {
  test('getLocalDate agrees with the local fields of Date', () => {
    assertProperty(instants, instant => {
      expect(getDateParts(getLocalDate(instant))).toEqual({
        year: instant.getFullYear(),
        monthIndex: instant.getMonth(),
        day: instant.getDate(),
        weekdayIndex: instant.getDay(),
      });
    });
  });

  test('addDays moves by whole calendar days', () => {
    assertProperty(dates, offsets, (date, dayCount) => {
      expect(Date.parse(addDays(date, dayCount))).toBe(
        Date.parse(date) + dayCount * MILLISECONDS_PER_DAY,
      );
    });
  });

  test('countDaysBetween is the inverse of addDays', () => {
    assertProperty(dates, offsets, (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    });
  });

  test.each(['2026-03-08', '2026-04-24', '2026-10-29', '2026-11-01'])(
    'the DST change on %s counts as one day',
    date => {
      expect(countDaysBetween(addDays(date, -1), addDays(date, 1))).toBe(2);
    },
  );

  test('listDatesEndingOn lists consecutive dates up to endDate', () => {
    assertProperty(dates, endDate => {
      const daysBeforeEnd = listDatesEndingOn(endDate, 7).map(date =>
        countDaysBetween(date, endDate),
      );
      expect(daysBeforeEnd).toEqual([6, 5, 4, 3, 2, 1, 0]);
    });
  });

  test('addMonths is undone by the opposite count', () => {
    assertProperty(dates.map(getMonth), offsets, (month, monthCount) => {
      expect(addMonths(addMonths(month, monthCount), -monthCount)).toBe(month);
    });
  });

  test('each month ends the day before the next one starts', () => {
    assertProperty(dates.map(getMonth), month => {
      expect(addDays(getMonthRange(month).endDate, 1)).toBe(
        getMonthRange(addMonths(month, 1)).startDate,
      );
    });
  });

  test('getMillisecondsUntilNextHour reaches the first full hour after the instant', () => {
    assertProperty(instants, instant => {
      expect(getMillisecondsUntilNextHour(instant)).toBe(
        MILLISECONDS_PER_HOUR - (instant.getTime() % MILLISECONDS_PER_HOUR),
      );
    });
  });

  test('createTimestamp keeps the local date and time of an afternoon', () => {
    assertProperty(dates, date => {
      const timestamp = createTimestamp(date, '15:45');
      expect([getLocalDate(timestamp), getLocalTime(timestamp)]).toEqual([
        date,
        '15:45',
      ]);
    });
  });

  test.each([
    ['04:59', 'evening'],
    ['05:00', 'morning'],
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
  ])('%s is in the %s', (time, expectedPeriod) => {
    expect(getDayPeriod(new Date(`2027-01-10T${time}`))).toBe(expectedPeriod);
  });
});

test('accepts 29 February in a leap year', () => {
  expect(isValidDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '٢٠٢٧-٠١-٠٥', ''])(
  'rejects the date "%s"',
  date => {
    expect(isValidDate(date)).toBe(false);
  },
);
