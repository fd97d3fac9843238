import {addCustomPerfumes} from '../../src/catalog/customPerfumes';
import {getPerfume} from '../../src/catalog/lookups';
import {
  buildSearchIndex,
  searchEntities,
  searchPerfumes,
  suggestPerfumes,
} from '../../src/catalog/search';
import {findSimilarPerfumes} from '../../src/catalog/similarity';
import {createPyramid, createTestCatalog, getIds} from './catalogFixture';

const baseCatalog = createTestCatalog([{id: 'bundled', base: ['oud']}]);

function addPerfume(fields) {
  const row = {
    id: 'own',
    name: 'دهن الجدة',
    brandId: null,
    brandName: null,
    year: null,
    form: 'oil',
    bottleId: 'amber-attar',
    pyramid: createPyramid(),
    ...fields,
  };
  return addCustomPerfumes(baseCatalog, [row]);
}

test('returns the same catalog for no rows', () => {
  expect(addCustomPerfumes(baseCatalog, [])).toBe(baseCatalog);
});

test('leaves the bundled catalog unchanged', () => {
  addPerfume();
  expect(getIds(baseCatalog.perfumes)).toEqual(['bundled']);
  expect(baseCatalog.perfumesById.has('own')).toBe(false);
});

test('gives a custom perfume every field of a bundled one', () => {
  expect(Object.keys(getPerfume(addPerfume(), 'own'))).toEqual(
    expect.arrayContaining(Object.keys(baseCatalog.perfumes[0])),
  );
});

test('takes the image and color of the chosen bottle', () => {
  expect(getPerfume(addPerfume(), 'own')).toMatchObject({
    image: 'bottles/amber-attar',
    color: '#B4691E',
  });
});

test('has no image for a bottle that the catalog lacks', () => {
  expect(getPerfume(addPerfume({bottleId: 'removed'}), 'own').image).toBeNull();
});

test.each([
  ['unknown', []],
  ['high', ['tuberose', 'removed']],
])('derives the %s headache risk from the notes %j', (expectedRisk, top) => {
  const catalog = addPerfume({pyramid: createPyramid({top})});
  expect(getPerfume(catalog, 'own').headacheRisk).toBe(expectedRisk);
});

test.each([
  ['name', {}, 'دهن الجده'],
  ['typed brand', {brandName: 'Souq Waqif'}, 'waqif'],
  ['catalog brand', {brandId: 'lattafa'}, 'لطافة'],
  ['note', {pyramid: createPyramid({top: ['removed', 'lemon']})}, 'lemon'],
])('is found by its %s', (_, fields, text) => {
  const searchIndex = buildSearchIndex(addPerfume(fields));
  expect(getIds(searchPerfumes(searchIndex, {text}))).toEqual(['own']);
});

test('is suggested for a misspelling', () => {
  const searchIndex = buildSearchIndex(addPerfume());
  expect(getIds(suggestPerfumes(searchIndex, 'دهن القده'))).toEqual(['own']);
});

test('does not offer a typed brand as a brand page', () => {
  const searchIndex = buildSearchIndex(addPerfume({brandName: 'Souq'}));
  expect(searchEntities(searchIndex, 'souq').brands).toEqual([]);
});

test.each([
  ['own', 'bundled'],
  ['bundled', 'own'],
])('finds that %s resembles %s', (sourceId, expectedId) => {
  const catalog = addPerfume({
    pyramid: createPyramid({base: ['oud', 'removed']}),
  });
  expect(findSimilarPerfumes(catalog, sourceId)).toEqual([
    {perfume: getPerfume(catalog, expectedId), score: 0.5},
  ]);
});

test('has no similar perfumes without notes', () => {
  expect(findSimilarPerfumes(addPerfume(), 'own')).toEqual([]);
});
