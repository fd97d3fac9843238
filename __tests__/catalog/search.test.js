import {
  buildSearchIndex,
  searchEntities,
  searchPerfumes,
} from '../../src/catalog/search';
import {createTestCatalog, getIds} from './catalogFixture';

function createSearch(perfumes) {
  const searchIndex = buildSearchIndex(createTestCatalog(perfumes));
  return criteria => getIds(searchPerfumes(searchIndex, criteria));
}

describe('ranking', () => {
  test('orders exact name, prefix, substring, brand, then note', () => {
    const search = createSearch([
      {id: 'note', heart: ['rose'], rankWeight: 10},
      {id: 'brand', brandId: 'rosendo', rankWeight: 9},
      {id: 'substring', nameEn: 'Wild Rose', rankWeight: 8},
      {id: 'prefix', nameEn: 'Rose Noir', rankWeight: 7},
      {id: 'exact', nameEn: 'Rose', rankWeight: 6},
    ]);
    const expectedIds = ['exact', 'prefix', 'substring', 'brand', 'note'];
    expect(search({text: 'rose'})).toEqual(expectedIds);
  });

  test.each(['', 'amber'])('breaks ties for %p by weight, then name', text => {
    const search = createSearch([
      {id: 'third', nameEn: 'Amber Sun'},
      {id: 'second', nameEn: 'Amber Moon'},
      {id: 'first', nameEn: 'Amber Veil', rankWeight: 9},
    ]);
    expect(search({text})).toEqual(['first', 'second', 'third']);
  });

  test('recognizes an exact name beside its brand and year', () => {
    const search = createSearch([
      {id: 'flanker', nameEn: 'Sauvage Elixir', year: 2015, rankWeight: 9},
      {id: 'original', nameEn: 'Sauvage', year: 2015},
    ]);
    expect(search({text: 'dior sauvage 2015'})[0]).toBe('original');
  });

  test('recognizes an exact name that contains its brand', () => {
    const search = createSearch([
      {id: 'flanker', nameEn: 'Miss Dior Chérie', rankWeight: 9},
      {id: 'original', nameEn: 'Miss Dior'},
    ]);
    expect(search({text: 'dior miss dior'})[0]).toBe('original');
  });

  test('prefers the entry of the typed concentration', () => {
    const search = createSearch([
      {id: 'original', nameEn: 'Sauvage', rankWeight: 9},
      {id: 'edp', nameEn: 'Sauvage Eau de Parfum'},
    ]);
    expect(search({text: 'sauvage EDP'})).toEqual(['edp', 'original']);
  });

  test('prefers an exact name that has none of the generic words', () => {
    const search = createSearch([
      {id: 'flanker', nameEn: 'Sauvage Elixir', rankWeight: 9},
      {id: 'original', nameEn: 'Sauvage'},
    ]);
    expect(search({text: 'eau de toilette sauvage'})[0]).toBe('original');
  });
});

describe('text', () => {
  const search = createSearch([
    {id: 'cool', nameEn: 'Cool Water', nameAr: 'كول ووتر', aliases: ['CW1']},
    {id: 'night', nameEn: 'Nightfall', nameAr: 'عود الليل', year: 2015},
    {id: 'khamrah', nameAr: 'خمرة', brandId: 'lattafa', base: ['may-rose']},
  ]);

  test.each([
    ['an alias', 'cw1', 'cool'],
    ['joined words', 'coolwater', 'cool'],
    ['a split word', 'night fall', 'night'],
    ['words in another order', 'water cool', 'cool'],
    ['words of both languages', 'cool ووتر', 'cool'],
    ['an added definite article', 'الخمرة', 'khamrah'],
    ['an omitted definite article', 'عود ليل', 'night'],
    ['a year in Arabic-Indic digits', '٢٠١٥', 'night'],
    ['the parent of a note', 'rose', 'khamrah'],
    ['a name with a bottle size', 'khamrah 100ml', 'khamrah'],
    ['a shop title', 'عطر خمرة من لطافة او دو برفيوم للرجال', 'khamrah'],
  ])('matches %s', (_, text, expectedId) => {
    expect(search({text})).toEqual([expectedId]);
  });

  test('requires every word', () => {
    expect(search({text: 'cool lattafa'})).toEqual([]);
  });

  test('does not match a short word across two words of a name', () => {
    expect(search({text: 'olwa'})).toEqual([]);
  });

  test('matches two letters only at the start of a brand word', () => {
    expect(search({text: 'khamrah la'})).toEqual(['khamrah']);
    expect(search({text: 'khamrah ta'})).toEqual([]);
  });

  test.each(['lattafa', 'rose', '2015'])('nameOnly ignores %p', text => {
    expect(search({text, nameOnly: true})).toEqual([]);
  });

  test.each(['عطر', 'perfume', 'EDP', '(EdT)', ' ?! ', undefined])(
    'lists every perfume for %p',
    text => {
      expect(search({text})).toHaveLength(3);
    },
  );

  test.each(['constructor', '__proto__', '.*x', '[z'])(
    'treats %p as plain text',
    text => {
      expect(search({text})).toEqual([]);
    },
  );

  test('reads only the start of a pasted text', () => {
    const text = `${'cool '.repeat(2000)}unmatched`;
    expect(search({text})).toEqual(['cool']);
  });
});

describe('filters', () => {
  const search = createSearch([
    {id: 'a', year: 2010, heart: ['rose'], base: ['oud'], familyId: 'floral'},
    {id: 'b', year: 2015, heart: ['taif-rose'], brandId: 'lattafa'},
    {id: 'c', year: 2020, top: ['rosemary'], heart: ['tuberose']},
    {id: 'd', year: null, base: ['oud']},
  ]);

  test.each([
    ['a brand', {brandId: 'lattafa'}, ['b']],
    ['a family', {familyId: 'floral'}, ['a']],
    ['a note and its children only', {noteIds: ['rose']}, ['a', 'b']],
    ['a child note without its parent', {noteIds: ['taif-rose']}, ['b']],
    ['all of several notes', {noteIds: ['rose', 'oud']}, ['a']],
    ['a note that the catalog lacks', {noteIds: ['removed']}, []],
    [
      'an excluded note and its children',
      {excludedNoteIds: ['rose']},
      ['c', 'd'],
    ],
    ['a single year', {yearFrom: 2015, yearTo: 2015}, ['b']],
    ['a year range', {yearFrom: 2010, yearTo: 2015}, ['a', 'b']],
    ['a reversed year range', {yearFrom: 2015, yearTo: 2010}, ['a', 'b']],
    ['a range without an end', {yearFrom: 2015, yearTo: null}, ['b', 'c']],
    ['a range without a start', {yearTo: 2010}, ['a']],
    ['text and a filter together', {text: 'oud', yearTo: 2015}, ['a']],
  ])('applies %s', (_, criteria, expectedIds) => {
    expect(search(criteria)).toEqual(expectedIds);
  });
});

describe('searchEntities', () => {
  const searchIndex = buildSearchIndex(createTestCatalog([]));

  test('orders notes by exact name, prefix, then substring', () => {
    const {notes} = searchEntities(searchIndex, 'rose');
    expect(getIds(notes)).toEqual([
      'rose',
      'rosemary',
      'taif-rose',
      'tuberose',
    ]);
  });

  test('finds a brand by its Arabic name', () => {
    const {brands} = searchEntities(searchIndex, 'عطور لطافه');
    expect(getIds(brands)).toEqual(['lattafa']);
  });

  test('finds a perfumer', () => {
    const {perfumers} = searchEntities(searchIndex, 'demachy francois');
    expect(getIds(perfumers)).toEqual(['demachy']);
  });

  test('finds nothing for empty text', () => {
    const expected = {brands: [], perfumers: [], notes: []};
    expect(searchEntities(searchIndex, ' ')).toEqual(expected);
  });
});
