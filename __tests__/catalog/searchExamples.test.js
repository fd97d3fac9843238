import {loadCatalog} from '../../src/catalog/loadCatalog';
import {getPerfumeNotes} from '../../src/catalog/lookups';
import {
  buildSearchIndex,
  searchEntities,
  searchPerfumes,
  suggestPerfumes,
} from '../../src/catalog/search';

const catalog = loadCatalog();
const searchIndex = buildSearchIndex(catalog);

function searchByText(text) {
  return searchPerfumes(searchIndex, {text});
}

function getDistinctBrandIds(perfumes) {
  return [...new Set(perfumes.map(perfume => perfume.brandId))];
}

test.each([
  ['love dont be shy', 'kilian-love-dont-be-shy'],
  ['no 5', 'chanel-no-5'],
  ['N°٥', 'chanel-no-5'],
  ['dior sauvage', 'dior-sauvage'],
  ['سوفاج ديور', 'dior-sauvage'],
  ['عطر سوفاج', 'dior-sauvage'],
  ['سُوفَـــاج', 'dior-sauvage'],
  ['Aventus perfume', 'creed-aventus'],
  ['aventus EDP', 'creed-aventus'],
  ['AVENTUS (EdT)', 'creed-aventus'],
  ['ysl libre', 'yves-saint-laurent-libre'],
  ['mfk br540', 'maison-francis-kurkdjian-baccarat-rouge-540'],
])('%p finds %s first', (text, expectedId) => {
  expect(searchByText(text)[0].id).toBe(expectedId);
});

test.each([
  ['hermes', 'hermes'],
  ['لطافه', 'lattafa'],
  ['امواج', 'amouage'],
  ['YSL', 'yves-saint-laurent'],
  ['MFK', 'maison-francis-kurkdjian'],
  ['غيرلان', 'guerlain'],
  ['جيرلان', 'guerlain'],
])('%p finds every perfume of %s', (text, brandId) => {
  const brandPerfumes = searchPerfumes(searchIndex, {brandId});
  expect(brandPerfumes).not.toEqual([]);
  expect(searchByText(text)).toEqual(expect.arrayContaining(brandPerfumes));
});

test('"agarwood" finds the oud note', () => {
  expect(searchEntities(searchIndex, 'agarwood').notes[0].id).toBe('oud');
});

test.each(['oud', 'عود'])(
  '%p finds no note but oud and its varieties',
  text => {
    const {notes} = searchEntities(searchIndex, text);
    expect(new Set(notes.map(note => note.parentId ?? note.id))).toEqual(
      new Set(['oud']),
    );
  },
);

test('"rose 2015" finds the perfumes of 2015 with rose', () => {
  const criteria = {noteIds: ['rose'], yearFrom: 2015, yearTo: 2015};
  const expectedPerfumes = searchPerfumes(searchIndex, criteria);
  expect(expectedPerfumes).not.toEqual([]);
  expect(searchByText('rose 2015')).toEqual(
    expect.arrayContaining(expectedPerfumes),
  );
});

test('the rose filter includes Taif rose, but not rosemary or tuberose', () => {
  const roseNoteIds = catalog.notes
    .filter(note => (note.parentId ?? note.id) === 'rose')
    .map(note => note.id);
  expect(roseNoteIds).toContain('taif-rose');
  expect(roseNoteIds).not.toContain('rosemary');
  expect(roseNoteIds).not.toContain('tuberose');
  expect(searchPerfumes(searchIndex, {noteIds: ['rose']})).toEqual(
    catalog.perfumes.filter(perfume =>
      getPerfumeNotes(catalog, perfume).some(({id}) =>
        roseNoteIds.includes(id),
      ),
    ),
  );
});

test('"lataffa" has no results', () => {
  expect(searchByText('lataffa')).toEqual([]);
});

test('"lataffa" suggests Lattafa perfumes', () => {
  const suggestions = suggestPerfumes(searchIndex, 'lataffa');
  expect(getDistinctBrandIds(suggestions)).toEqual(['lattafa']);
});

test.each(['zzzzqqqq', 'qwxz vbnm', 'ضصثقفغ'])('%p suggests nothing', text => {
  expect(suggestPerfumes(searchIndex, text)).toEqual([]);
});

test.each(['nameEn', 'nameAr'])('every %s is found in the top five', field => {
  const unfoundIds = catalog.perfumes
    .filter(
      perfume => !searchByText(perfume[field]).slice(0, 5).includes(perfume),
    )
    .map(perfume => perfume.id);
  expect(unfoundIds).toEqual([]);
});
