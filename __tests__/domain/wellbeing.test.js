import {loadCatalog} from '../../src/catalog/loadCatalog';
import {
  formatCountdown,
  getRemainingMilliseconds,
} from '../../src/domain/meditation';
import {validateNutritionNote} from '../../src/domain/nutrition';
import {
  getProgramProgress,
  PROGRAM_AREAS,
  sortProgramsByStatus,
} from '../../src/domain/programs';
import {getWaterProgress} from '../../src/domain/water';

describe('water', () => {
  test('reports what remains of the goal', () => {
    expect(getWaterProgress(1250, 2000)).toEqual({
      percent: 62,
      remainingMl: 750,
    });
  });

  test('stops at the goal', () => {
    expect(getWaterProgress(2500, 2000)).toEqual({
      percent: 100,
      remainingMl: 0,
    });
  });
});

describe('meditation', () => {
  const timer = {
    minutes: 10,
    endsAt: '2027-01-10T07:10:00.000Z',
    remainingMilliseconds: null,
  };

  test('counts down to the end time', () => {
    expect(getRemainingMilliseconds(timer, '2027-01-10T07:09:30Z')).toBe(30000);
  });

  test('stays at 0 after the end time', () => {
    expect(getRemainingMilliseconds(timer, '2027-01-11T00:00:00Z')).toBe(0);
  });

  test("stays within the timer's length when the clock is set back", () => {
    expect(getRemainingMilliseconds(timer, '2027-01-09T00:00:00Z')).toBe(
      600000,
    );
  });

  test.each([
    [3600, '60:00'],
    [545, '9:05'],
    [0, '0:00'],
  ])('formats %i seconds as %s', (secondCount, expectedText) => {
    expect(formatCountdown(secondCount)).toBe(expectedText);
  });
});

describe('nutrition notes', () => {
  test('requires text', () => {
    expect(validateNutritionNote({text: ' \n'}).text.key).toBe(
      'common.errors.required',
    );
  });

  test('accepts 10,000 characters', () => {
    expect(
      validateNutritionNote({text: 'a'.repeat(10000)}).text,
    ).toBeUndefined();
  });

  test('rejects 10,001 characters', () => {
    expect(validateNutritionNote({text: 'a'.repeat(10001)}).text.key).toBe(
      'common.errors.tooLong',
    );
  });
});

describe('program progress', () => {
  const createProgram = id => ({
    id,
    days: 3,
    steps: [{day: 1}, {day: 2}, {day: 3}],
  });
  const createRows = (programId, days) => days.map(day => ({programId, day}));
  const getProgress = days =>
    getProgramProgress(createProgram('walk'), createRows('walk', days));

  test.each([
    [[], 'notStarted'],
    [[2], 'inProgress'],
    [[1, 2, 3], 'completed'],
  ])('with days %j done the status is %s', (days, expectedStatus) => {
    expect(getProgress(days).status).toBe(expectedStatus);
  });

  test('the next step is the first one that is not done', () => {
    expect(getProgress([1, 3]).nextStep.day).toBe(2);
  });

  test('ignores a stored day that the program lacks', () => {
    expect(getProgress([1, 2, 3, 4]).percent).toBe(100);
  });

  test('sorts programs in progress first and completed ones last', () => {
    const programs = ['completed', 'new', 'started'].map(createProgram);
    const rows = [
      ...createRows('completed', [1, 2, 3]),
      ...createRows('started', [1]),
    ];

    expect(sortProgramsByStatus(programs, rows).map(({id}) => id)).toEqual([
      'started',
      'new',
      'completed',
    ]);
  });
});

describe('bundled programs', () => {
  const {programs} = loadCatalog();

  test.each(PROGRAM_AREAS)('include at least two for %s', area => {
    expect(
      programs.filter(program => program.area === area).length,
    ).toBeGreaterThanOrEqual(2);
  });

  test('last 7 to 21 days', () => {
    expect(programs.filter(({days}) => days < 7 || days > 21)).toEqual([]);
  });

  test.each(['textEn', 'textAr'])('never repeat a %s', field => {
    const texts = programs.flatMap(({steps}) => steps.map(step => step[field]));

    expect(new Set(texts).size).toBe(texts.length);
  });
});
