import {getPerfumeNotes} from './lookups';

const FLAGGED_RISKS = ['high', 'low'];

/** Returns the perfume's flagged notes: high first, each in pyramid order. */
export function getFlaggedNotes(catalog, perfume) {
  const notes = getPerfumeNotes(catalog, perfume);
  return FLAGGED_RISKS.flatMap(risk =>
    notes.filter(note => note.headacheRisk === risk),
  );
}

/** Returns 'high', 'low', 'none', or 'unknown' when no note is known. */
export function getHeadacheRisk(catalog, perfume) {
  if (getPerfumeNotes(catalog, perfume).length === 0) {
    return 'unknown';
  }
  return getFlaggedNotes(catalog, perfume)[0]?.headacheRisk ?? 'none';
}

/**
 * Returns the perfume's notes that are, or are children of, one of
 * `triggerNoteIds`, which is an array or a Set.
 */
export function findTriggerNotes(catalog, perfume, triggerNoteIds) {
  const triggerIds = new Set(triggerNoteIds);
  return getPerfumeNotes(catalog, perfume).filter(
    note =>
      triggerIds.has(note.id) ||
      (note.parentId && triggerIds.has(note.parentId)),
  );
}
