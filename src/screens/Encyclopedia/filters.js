export const NO_FILTERS = {
  nameOnly: false,
  brandId: null,
  familyId: null,
  noteIds: [],
  excludedNoteIds: [],
  yearRange: null,
  excludesTriggers: false,
};

export function hasActiveFilters(filters) {
  return JSON.stringify(filters) !== JSON.stringify(NO_FILTERS);
}

/** Converts the screen's state to the criteria of searchPerfumes. */
export function getSearchCriteria(text, filters, triggerNoteIds) {
  const {
    nameOnly,
    brandId,
    familyId,
    noteIds,
    excludedNoteIds,
    yearRange,
    excludesTriggers,
  } = filters;
  return {
    text,
    nameOnly,
    brandId,
    familyId,
    noteIds,
    excludedNoteIds: excludesTriggers
      ? [...excludedNoteIds, ...triggerNoteIds]
      : excludedNoteIds,
    ...yearRange,
  };
}
