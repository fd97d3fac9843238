import fc from 'fast-check';
import {
  getInitial,
  selectTopIndices,
  sortByName,
} from '../../src/catalog/sorting';
import {PROPERTY_OPTIONS} from './catalogFixture';

function createRecord(name) {
  return {nameEn: name, nameAr: name};
}

test.each([
  ['en', ['1 Million', 'aventus', 'Éclat', 'Eden', 'Zen']],
  ['ar', ['أسد', 'إيروس', 'برادا', 'هيرميس', 'ورد', 'ياسمين']],
])('sorts %s names alphabetically', (language, names) => {
  const records = names.map(createRecord);
  expect(sortByName([...records].reverse(), language)).toEqual(records);
});

test('sorts by the name in the given language', () => {
  const records = [
    {nameEn: 'Jasmine', nameAr: 'ياسمين'},
    {nameEn: 'Orange', nameAr: 'برتقال'},
  ];
  expect(sortByName(records, 'ar')[0].nameEn).toBe('Orange');
});

test.each([
  ['Éclat', 'en', 'E'],
  ['4711', 'en', '#'],
  ['🌹', 'en', '#'],
  ['إيروس', 'ar', 'أ'],
  ['ڤرساتشي', 'ar', 'ف'],
])('files %s in %s under %s', (name, language, expectedInitial) => {
  expect(getInitial(createRecord(name), language)).toBe(expectedInitial);
});

test('selects the same top indices as a full sort', () => {
  const scoreList = fc.array(fc.nat(6), {maxLength: 40, size: 'max'});
  fc.assert(
    fc.property(scoreList, fc.integer({min: 1, max: 8}), (scores, count) => {
      const expectedIndices = [...scores.keys()]
        .filter(index => scores[index] > 1)
        .sort((first, second) => scores[second] - scores[first])
        .slice(0, count);
      const indices = selectTopIndices(scores, {count, minScore: 1});
      expect(indices).toEqual(expectedIndices);
    }),
    PROPERTY_OPTIONS,
  );
});
