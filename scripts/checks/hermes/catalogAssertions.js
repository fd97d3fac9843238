import {addCustomPerfumes} from '../../../src/catalog/customPerfumes';
import {loadCatalog} from '../../../src/catalog/loadCatalog';
import {getRecentPerfumes} from '../../../src/catalog/lookups';
import {createNameKeys} from '../../../src/catalog/nameKeys';
import {
  buildSearchIndex,
  searchEntities,
  searchPerfumes,
  suggestPerfumes,
} from '../../../src/catalog/search';
import {findSimilarPerfumes} from '../../../src/catalog/similarity';
import {sortByName} from '../../../src/catalog/sorting';

const CUSTOM_ROWS = [
  {
    id: 'attar',
    name: 'دهن الجدّة',
    pyramid: {top: ['rose'], heart: [], base: ['oud']},
  },
  {
    id: 'blend',
    name: 'Blend',
    pyramid: {top: [], heart: [], base: ['rose', 'oud']},
  },
];

const catalog = addCustomPerfumes(loadCatalog(), CUSTOM_ROWS);
const searchIndex = buildSearchIndex(catalog);

function findFirstId(criteria) {
  return searchPerfumes(searchIndex, criteria)[0]?.id;
}

/** The bundled keys come from Node, and a query must normalize the same way. */
function listIdsWithDifferentKeys() {
  return [...catalog.perfumes, ...catalog.brands, ...catalog.notes]
    .filter(
      record =>
        JSON.stringify(createNameKeys(record)) !==
        JSON.stringify(record.nameKeys),
    )
    .map(record => record.id);
}

const SEARCH_EXAMPLES = [
  ['DIOR sauvage (EdT)', 'dior-sauvage'],
  ['عطر سُوفَـاج ديور', 'dior-sauvage'],
  ['N°٥', 'chanel-no-5'],
  ['love dont be shy', 'kilian-love-dont-be-shy'],
  ['دهن جدة', 'attar'],
];

export const CATALOG_ASSERTIONS = [
  ['name keys equal those that Node built', listIdsWithDifferentKeys, []],
  ...SEARCH_EXAMPLES.map(([text, expectedId]) => [
    `search for ${text}`,
    () => findFirstId({text}),
    expectedId,
  ]),
  [
    'note and year filters',
    () => {
      const criteria = {noteIds: ['rose'], yearFrom: 2015, yearTo: 2015};
      const perfumes = searchPerfumes(searchIndex, criteria);
      return [...new Set(perfumes.map(perfume => perfume.year))];
    },
    [2015],
  ],
  [
    'brand search',
    () => searchEntities(searchIndex, 'امواج').brands[0].id,
    'amouage',
  ],
  [
    'English suggestion',
    () => suggestPerfumes(searchIndex, 'lataffa')[0].brandId,
    'lattafa',
  ],
  [
    'Arabic suggestion',
    () => suggestPerfumes(searchIndex, 'صوفاغ')[0].id,
    'dior-sauvage',
  ],
  [
    'similarity score',
    () =>
      findSimilarPerfumes(catalog, 'attar').find(
        ({perfume}) => perfume.id === 'blend',
      ).score,
    0.75,
  ],
  [
    'Arabic name order',
    () => {
      const notes = ['rose', 'oud'].map(id => catalog.notesById.get(id));
      return sortByName(notes, 'ar').map(note => note.id);
    },
    ['oud', 'rose'],
  ],
  [
    'recent releases span two years',
    () => new Set(getRecentPerfumes(catalog).map(({year}) => year)).size,
    2,
  ],
];
