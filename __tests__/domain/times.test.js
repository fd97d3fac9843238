import fc from 'fast-check';
import {
  formatHoursAndMinutes,
  getTimeParts,
  joinTimeParts,
} from '../../src/domain/times';

test.each([
  ['00:00', {hour: 12, minute: 0, period: 'am'}],
  ['11:59', {hour: 11, minute: 59, period: 'am'}],
  ['12:00', {hour: 12, minute: 0, period: 'pm'}],
  ['23:05', {hour: 11, minute: 5, period: 'pm'}],
])('splits %s into 12-hour parts', (time, expectedParts) => {
  expect(getTimeParts(time)).toEqual(expectedParts);
});

test('getTimeParts is the inverse of joinTimeParts', () => {
  const timeParts = fc.record({
    hour: fc.integer({min: 1, max: 12}),
    minute: fc.integer({min: 0, max: 59}),
    period: fc.constantFrom('am', 'pm'),
  });

  fc.assert(
    fc.property(timeParts, parts => {
      expect(getTimeParts(joinTimeParts(parts))).toEqual(parts);
    }),
    {seed: 20270110},
  );
});

test('pads the minutes of a duration', () => {
  expect(formatHoursAndMinutes(425)).toBe('7:05');
});
