import fc from 'fast-check';
import {loadCatalog} from '../../src/catalog/loadCatalog';
import {getPerfumeBrand, getPerfumeNotes} from '../../src/catalog/lookups';
import {
  buildSearchIndex,
  searchPerfumes,
  suggestPerfumes,
} from '../../src/catalog/search';
import {parseQuery, splitWords} from '../../src/catalog/searchWords';
import {getIds, PROPERTY_OPTIONS} from './catalogFixture';

const catalog = loadCatalog();
const searchIndex = buildSearchIndex(catalog);

function searchIds(criteria) {
  return getIds(searchPerfumes(searchIndex, criteria));
}

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

// The oracle applies the rules of docs/search.md to one perfume at a time.
const spellingsByRecord = new Map(
  [...catalog.perfumes, ...catalog.brands, ...catalog.notes].map(record => [
    record,
    [record.nameEn, record.nameAr, ...(record.aliases ?? [])]
      .map(splitWords)
      .flatMap(words => [
        words,
        words.map(word => word.replace(/^ال(?=...)/, '')),
      ]),
  ]),
);

function containsWord(record, word, minInfixLength) {
  return spellingsByRecord.get(record).some(words => {
    if (word.length >= 5) {
      return words.join('').includes(word);
    }
    const method = word.length >= minInfixLength ? 'includes' : 'startsWith';
    return words.some(recordWord => recordWord[method](word));
  });
}

const oracleEntries = catalog.perfumes.map(perfume => ({
  perfume,
  brand: getPerfumeBrand(catalog, perfume),
  notes: getPerfumeNotes(catalog, perfume)
    .flatMap(note => [note, catalog.notesById.get(note.parentId)])
    .filter(Boolean),
}));

function matchesWord({perfume, brand, notes}, word) {
  return (
    containsWord(perfume, word, 1) ||
    [brand, ...notes].some(record => containsWord(record, word, 3)) ||
    perfume.year?.toString() === word
  );
}

function findOracleIds(isMatch) {
  return oracleEntries.filter(isMatch).map(({perfume}) => perfume.id);
}

const anyEntry = fc.constantFrom(...oracleEntries);
const anyNoteId = fc.constantFrom(
  ...oracleEntries.map(({notes}) => notes[0].id),
);
const anyYear = fc.integer({min: 1950, max: 2030});
const anyQueryText = anyEntry
  .chain(({perfume, brand, notes}) => {
    const words = [perfume, brand, notes[0]].flatMap(record =>
      splitWords(`${record.nameEn} ${record.nameAr}`),
    );
    const fragment = fc
      .tuple(fc.constantFrom(...words, `${perfume.year}`), fc.nat(1), fc.nat(8))
      .map(([word, start, length]) => word.slice(start, start + length + 1));
    return fc.array(fragment, {minLength: 1, maxLength: 3});
  })
  .map(fragments => fragments.join(' '))
  .filter(text => parseQuery(text).hasSpecificWords)
  .filter(text => parseQuery(text).genericMask === 0);

test('text finds the same perfumes as a brute-force scan', () => {
  const property = fc.property(anyQueryText, text => {
    const {words} = parseQuery(text);
    const expectedIds = findOracleIds(entry =>
      words.every(word => matchesWord(entry, word)),
    );
    expect(searchIds({text}).sort()).toEqual(expectedIds.sort());
  });
  fc.assert(property, {...PROPERTY_OPTIONS, numRuns: 60});
});

test('filters find the same perfumes, in order, as a brute-force scan', () => {
  const noteIdList = fc.array(anyNoteId, {maxLength: 2});
  const anyCriteria = fc.record({
    noteIds: noteIdList,
    excludedNoteIds: noteIdList,
    yearFrom: anyYear,
    yearTo: anyYear,
  });
  assertProperty(anyCriteria, criteria => {
    const {noteIds, excludedNoteIds, yearFrom, yearTo} = criteria;
    const expectedIds = findOracleIds(({perfume: {year}, notes}) => {
      const hasNote = id => getIds(notes).includes(id);
      const isInRange = year && (year - yearFrom) * (year - yearTo) <= 0;
      return (
        isInRange && noteIds.every(hasNote) && !excludedNoteIds.some(hasNote)
      );
    });
    expect(searchIds(criteria)).toEqual(expectedIds);
  });
});

test('word order does not change which perfumes match', () => {
  assertProperty(anyQueryText, text => {
    const reversedText = text.split(' ').reverse().join(' ');
    expect(searchIds({text: reversedText}).sort()).toEqual(
      searchIds({text}).sort(),
    );
  });
});

test('a generic word does not change which perfumes match', () => {
  const genericText = fc.constantFrom('عطر', 'perfume', 'EDP', 'EDT');
  assertProperty(anyQueryText, genericText, (text, generic) => {
    expect(searchIds({text: `${generic} ${text}`}).sort()).toEqual(
      searchIds({text}).sort(),
    );
  });
});

test('case, spacing, punctuation and tatweel do not change the results', () => {
  assertProperty(anyQueryText, text => {
    const noisyText = ` ${text.toUpperCase()}!`
      .replace(/ /g, ' , ')
      .replace(/[ب-ي]/g, '$&ـَ');
    expect(searchIds({text: noisyText})).toEqual(searchIds({text}));
  });
});

test('a perfume stays in the results while its name is typed', () => {
  const anyField = fc.constantFrom('nameEn', 'nameAr');
  const anyLength = fc.integer({min: 1, max: 20});
  assertProperty(anyEntry, anyField, anyLength, ({perfume}, field, length) => {
    const text = perfume[field].slice(0, length);
    expect(searchIds({text})).toContain(perfume.id);
  });
});

test('any text gives at most five distinct suggestions', () => {
  assertProperty(fc.string({unit: 'binary', maxLength: 300}), text => {
    const ids = getIds(suggestPerfumes(searchIndex, text));
    expect(ids).toEqual([...new Set(ids)].slice(0, 5));
  });
});

test('at least 90% of names with one typo are in the first five', () => {
  const typos = [
    (name, index) => name.slice(0, index) + name.slice(index + 1),
    (name, index, letter) => name.slice(0, index) + letter + name.slice(index),
    (name, index, letter) =>
      name.slice(0, index) + letter + name.slice(index + 1),
    (name, index) =>
      name.slice(0, index) +
      name.charAt(index + 1) +
      name[index] +
      name.slice(index + 2),
  ];
  const anyLetter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  const anyCase = fc.tuple(
    anyEntry,
    fc.constantFrom(...typos),
    fc.nat(),
    anyLetter,
  );
  const cases = fc.sample(anyCase, {...PROPERTY_OPTIONS, unbiased: true});
  const foundCases = cases.filter(([{perfume}, addTypo, offset, letter]) => {
    const text = addTypo(
      perfume.nameEn,
      offset % perfume.nameEn.length,
      letter,
    );
    const results = searchPerfumes(searchIndex, {text});
    const shown =
      results.length > 0 ? results : suggestPerfumes(searchIndex, text);
    return shown.slice(0, 5).includes(perfume);
  });
  expect(foundCases.length / cases.length).toBeGreaterThanOrEqual(0.9);
});
