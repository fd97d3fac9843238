import fc from 'fast-check';
import {findSimilarPerfumes} from '../../src/catalog/similarity';
import {
  createTestCatalog,
  getIds,
  NOTES,
  PROPERTY_OPTIONS,
} from './catalogFixture';

function findScores(perfumes) {
  return findSimilarPerfumes(createTestCatalog(perfumes), perfumes[0].id).map(
    ({perfume, score}) => [perfume.id, score],
  );
}

test('weighs each note by its tier', () => {
  const scores = findScores([
    {id: 'a', top: ['rose'], base: ['oud']},
    {id: 'b', base: ['rose', 'oud']},
  ]);
  expect(scores).toEqual([['b', 0.75]]);
});

test('counts a child note as its parent', () => {
  const scores = findScores([
    {id: 'a', heart: ['taif-rose']},
    {id: 'b', heart: ['may-rose']},
  ]);
  expect(scores).toEqual([['b', 1]]);
});

test('gives a repeated note its highest weight', () => {
  const scores = findScores([
    {id: 'a', top: ['taif-rose'], base: ['rose']},
    {id: 'b', base: ['rose']},
  ]);
  expect(scores).toEqual([['b', 1]]);
});

test('omits a score of exactly 0.1', () => {
  const scores = findScores([
    {id: 'a', top: ['rose'], base: ['oud', 'lemon']},
    {id: 'b', top: ['rose', 'bergamot'], base: ['tuberose', 'rosemary']},
  ]);
  expect(scores).toEqual([]);
});

test('keeps the ten lowest ids among ties', () => {
  const perfumes = [...'alkjihgfedcb'].map((id, index) => ({
    id,
    rankWeight: 12 - index,
    base: ['oud'],
  }));
  expect(findScores(perfumes).map(([id]) => id)).toEqual([...'bcdefghijk']);
});

test('finds nothing for an id that the catalog lacks', () => {
  const catalog = createTestCatalog([{id: 'a', base: ['oud']}]);
  expect(findSimilarPerfumes(catalog, 'removed')).toEqual([]);
});

function getWeight(perfume, rootId) {
  const tierWeights = Object.entries({top: 1, heart: 1.5, base: 2});
  const hasRoot = id =>
    (NOTES.find(note => note.id === id).parentId ?? id) === rootId;
  return Math.max(
    ...tierWeights.map(([tier, weight]) =>
      perfume[tier].some(hasRoot) ? weight : 0,
    ),
  );
}

function getExpectedScore(first, second) {
  const sumWeights = select =>
    NOTES.reduce(
      (total, {id}) =>
        total + select(getWeight(first, id), getWeight(second, id)),
      0,
    );
  return sumWeights(Math.min) / sumWeights(Math.max);
}

test('agrees with the definition on random pyramids', () => {
  const tier = fc.subarray(getIds(NOTES), {maxLength: 3});
  const pyramid = fc.record({top: tier, heart: tier, base: tier});
  const pyramids = fc.array(pyramid, {
    minLength: 2,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(pyramids, tiersList => {
      const [source, ...others] = tiersList.map((tiers, index) => ({
        id: `p${index}`,
        ...tiers,
      }));
      const expectedScores = others
        .map(other => [other.id, getExpectedScore(source, other)])
        .filter(([, score]) => score > 0.1)
        .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))
        .slice(0, 10);
      expect(findScores([source, ...others])).toEqual(expectedScores);
    }),
    PROPERTY_OPTIONS,
  );
});
