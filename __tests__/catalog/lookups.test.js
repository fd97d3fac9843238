import {
  getAwardWinners,
  getPerfume,
  getPerfumeBrand,
  getPerfumeNoteIds,
  getPerfumesByPerfumer,
  getRecentPerfumes,
} from '../../src/catalog/lookups';
import {createTestCatalog, getIds} from './catalogFixture';

const catalog = createTestCatalog([
  {id: 'old', year: 2019, perfumerIds: ['demachy'], awards: [{year: 2020}]},
  {id: 'previous', year: 2023, rankWeight: 10},
  {id: 'minor', year: 2026, rankWeight: 1},
  {id: 'major', year: 2026, rankWeight: 9},
  {id: 'undated', year: null},
]);

test('returns the catalog record of a known id', () => {
  expect(getPerfume(catalog, 'old').year).toBe(2019);
});

test('returns a named placeholder for an id that the catalog lacks', () => {
  expect(getPerfume(catalog, 'removed')).toMatchObject({
    id: 'removed',
    nameEn: 'Unknown perfume',
    nameAr: 'عطر غير معروف',
    isUnknown: true,
    image: null,
    pyramid: {top: [], heart: [], base: []},
  });
});

test.each([
  [{brandId: 'dior'}, catalog.brandsById.get('dior')],
  [{brandName: 'Souq'}, {id: null, nameEn: 'Souq', nameAr: 'Souq'}],
  [{brandId: 'removed', brandName: null}, null],
])('resolves the brand of %j', (perfume, expectedBrand) => {
  expect(getPerfumeBrand(catalog, perfume)).toEqual(expectedBrand);
});

test('lists distinct note ids from top to base', () => {
  const pyramid = {base: ['oud', 'rose'], top: ['lemon'], heart: ['rose']};
  expect(getPerfumeNoteIds({pyramid})).toEqual(['lemon', 'rose', 'oud']);
});

test("lists a perfumer's perfumes", () => {
  expect(getIds(getPerfumesByPerfumer(catalog, 'demachy'))).toEqual(['old']);
});

test('lists the two latest release years, newest and most prominent first', () => {
  const expectedIds = ['major', 'minor', 'previous'];
  expect(getIds(getRecentPerfumes(catalog))).toEqual(expectedIds);
});

test('lists award winners', () => {
  expect(getIds(getAwardWinners(catalog))).toEqual(['old']);
});
