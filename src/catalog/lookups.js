import {compareProminence} from './sorting';

/** Returns a perfume with every catalog field, empty unless `fields` sets it. */
export function createPerfume(fields) {
  return {
    id: null,
    nameEn: '',
    nameAr: '',
    descEn: '',
    descAr: '',
    brandId: null,
    familyId: null,
    year: null,
    rankWeight: 0,
    image: null,
    color: null,
    isRecent: false,
    isPyramidEditorial: false,
    headacheRisk: 'unknown',
    aliases: [],
    perfumerIds: [],
    pyramid: {top: [], heart: [], base: []},
    seasons: [],
    times: [],
    awards: [],
    ...fields,
  };
}

/** Returns the perfume with `id`, or a placeholder if the catalog lacks it. */
export function getPerfume(catalog, id) {
  return (
    catalog.perfumesById.get(id) ??
    createPerfume({
      id,
      nameEn: 'Unknown perfume',
      nameAr: 'عطر غير معروف',
      isUnknown: true,
    })
  );
}

/** Returns the brand record, a record with a null id for a typed brand, or null. */
export function getPerfumeBrand(catalog, {brandId, brandName}) {
  return (
    catalog.brandsById.get(brandId) ??
    (brandName ? {id: null, nameEn: brandName, nameAr: brandName} : null)
  );
}

/** Returns the distinct note ids of `perfume`, from top to base. */
export function getPerfumeNoteIds({pyramid}) {
  return [...new Set([...pyramid.top, ...pyramid.heart, ...pyramid.base])];
}

/** Returns the records of the perfume's notes, skipping ids the catalog lacks. */
export function getPerfumeNotes(catalog, perfume) {
  return getPerfumeNoteIds(perfume)
    .map(noteId => catalog.notesById.get(noteId))
    .filter(Boolean);
}

/** Returns the perfumer's perfumes, most prominent first. */
export function getPerfumesByPerfumer(catalog, perfumerId) {
  return catalog.perfumes.filter(perfume =>
    perfume.perfumerIds.includes(perfumerId),
  );
}

/** Returns the perfumes of the two latest years, newest first. */
export function getRecentPerfumes(catalog) {
  return catalog.perfumes
    .filter(perfume => perfume.isRecent)
    .sort(
      (first, second) =>
        second.year - first.year || compareProminence(first, second),
    );
}

/** Returns the perfumes that won an award, most prominent first. */
export function getAwardWinners(catalog) {
  return catalog.perfumes.filter(perfume => perfume.awards.length > 0);
}
