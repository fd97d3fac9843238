import {
  findTriggerNotes,
  getFlaggedNotes,
  getHeadacheRisk,
} from '../../src/catalog/headacheRisk';
import {createPyramid, createTestCatalog, getIds} from './catalogFixture';

const catalog = createTestCatalog([]);

test.each([
  ['high', ['lemon', 'oud', 'tuberose']],
  ['low', ['lemon', 'oud']],
  ['none', ['lemon']],
  ['unknown', []],
  ['unknown', ['removed']],
])('reports %s for the notes %j', (expectedRisk, heart) => {
  const perfume = {pyramid: createPyramid({heart})};
  expect(getHeadacheRisk(catalog, perfume)).toBe(expectedRisk);
});

test('lists each flagged note once, high first', () => {
  const pyramid = {top: ['oud', 'lemon'], heart: ['tuberose'], base: ['oud']};
  const notes = getFlaggedNotes(catalog, {pyramid});
  expect(getIds(notes)).toEqual(['tuberose', 'oud']);
});

test('finds a trigger and its children', () => {
  const pyramid = createPyramid({top: ['rosemary', 'taif-rose', 'rose']});
  const notes = findTriggerNotes(catalog, {pyramid}, ['rose']);
  expect(getIds(notes)).toEqual(['taif-rose', 'rose']);
});

test('does not extend a trigger to its parent or siblings', () => {
  const pyramid = createPyramid({top: ['rose', 'may-rose']});
  expect(findTriggerNotes(catalog, {pyramid}, ['taif-rose'])).toEqual([]);
});
