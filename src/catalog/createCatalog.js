import {cacheNoteIndex} from './noteIndex';

export function mapById(records) {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

/** Adds the lookup maps to the record arrays of a compiled catalog. */
export function createCatalog({noteIndex, ...records}) {
  cacheNoteIndex(records.perfumes, noteIndex);
  return {
    ...records,
    perfumesById: mapById(records.perfumes),
    brandsById: mapById(records.brands),
    perfumersById: mapById(records.perfumers),
    notesById: mapById(records.notes),
    familiesById: mapById(records.families),
    countriesById: mapById(records.countries),
    programsById: mapById(records.programs),
  };
}
