import {bottleDescriptorSchema} from '../../scripts/artwork/bottleDescriptor';
import {compileCatalog} from '../../scripts/catalog/compileCatalog';
import {readSources} from '../../scripts/catalog/readSources';
import {mapById} from '../../src/catalog/createCatalog';
import {getPerfumeNoteIds} from '../../src/catalog/lookups';
import {getIds} from './catalogFixture';
import {SCHEMAS_BY_COLLECTION} from './catalogSchemas';
import releasedIds from './releasedIds.json';

const sources = readSources();
const COLLECTION_NAMES = Object.keys(sources);

function listSchemaErrors(schema, records, getValue = record => record) {
  return records.flatMap(record =>
    (schema.safeParse(getValue(record)).error?.issues ?? []).map(
      issue => `${record.id}: ${issue.path.join('.')}: ${issue.message}`,
    ),
  );
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(COLLECTION_NAMES)('%s', collectionName => {
  const records = sources[collectionName];

  test('is not empty', () => {
    expect(records).not.toEqual([]);
  });

  test('has only well-formed records', () => {
    const schema = SCHEMAS_BY_COLLECTION[collectionName];
    expect(listSchemaErrors(schema, records)).toEqual([]);
  });

  test('has unique ids', () => {
    expect(listDuplicates(getIds(records))).toEqual([]);
  });
});

test.each([
  ['perfumes', 'brands', perfume => [perfume.brandId]],
  ['perfumes', 'families', perfume => [perfume.familyId]],
  ['perfumes', 'perfumers', perfume => perfume.perfumerIds],
  ['perfumes', 'notes', getPerfumeNoteIds],
  ['brands', 'countries', brand => [brand.country]],
  ['notes', 'notes', note => [note.parentId]],
  ['knowledgeItems', 'brands', item => [item.houseId]],
  ['knowledgeItems', 'perfumes', item => item.perfumeIds],
])('%s refer only to existing %s', (sourceName, targetName, getReferences) => {
  const targetsById = mapById(sources[targetName]);
  const danglingReferences = sources[sourceName].flatMap(record =>
    getReferences(record)
      .filter(id => id && !targetsById.has(id))
      .map(id => `${record.id}: ${id}`),
  );
  expect(danglingReferences).toEqual([]);
});

test.each(Object.keys(releasedIds))('keeps every released id of %s', name => {
  const recordsById = mapById(sources[name]);
  expect(releasedIds[name].filter(id => !recordsById.has(id))).toEqual([]);
});

test("each perfume id starts with its brand's id", () => {
  const perfumes = sources.perfumes.filter(
    ({id, brandId}) => !id.startsWith(`${brandId}-`),
  );
  expect(getIds(perfumes)).toEqual([]);
});

test.each(['nameEn', 'nameAr'])('no brand repeats a %s', field => {
  const names = sources.perfumes.map(
    perfume => `${perfume.brandId}: ${perfume[field]}`,
  );
  expect(listDuplicates(names)).toEqual([]);
});

test('no parent note has a parent', () => {
  const notesById = mapById(sources.notes);
  const notes = sources.notes.filter(
    note => notesById.get(note.parentId)?.parentId,
  );
  expect(getIds(notes)).toEqual([]);
});

test.each(['perfumes', 'unlabeledBottles'])('%s have valid bottles', name => {
  const errors = listSchemaErrors(
    bottleDescriptorSchema,
    sources[name],
    record => record.bottle,
  );
  expect(errors).toEqual([]);
});

test('between 20% and 40% of perfumes have a high headache risk', () => {
  const {perfumes} = compileCatalog(sources);
  const highRiskPerfumes = perfumes.filter(
    perfume => perfume.headacheRisk === 'high',
  );
  const highRiskShare = highRiskPerfumes.length / perfumes.length;
  expect(highRiskShare).toBeGreaterThanOrEqual(0.2);
  expect(highRiskShare).toBeLessThanOrEqual(0.4);
});
