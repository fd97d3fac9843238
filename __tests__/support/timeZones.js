// A test file that imports this module names timeZoneEnvironment.js as its jest-environment.

export const RIYADH = 'Asia/Riyadh';
export const CAIRO = 'Africa/Cairo';
export const NEW_YORK = 'America/New_York';

/** Changes the zone of Date until the current test ends. */
export const {setTimeZone} = global;

afterEach(() => setTimeZone(undefined));

/** Runs the tests of defineTests once in each of the three zones. */
export function describeInEachTimeZone(defineTests) {
  describe.each([RIYADH, CAIRO, NEW_YORK])('in %s', timeZone => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
