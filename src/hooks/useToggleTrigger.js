import {useTriggerNoteIds} from '../context/CatalogContext';
import {addTriggerNote, removeTriggerNote} from '../queries/triggerNotes';
import {useMutation} from './useMutation';

/** Returns toggleTrigger(noteId). */
export function useToggleTrigger() {
  const triggerNoteIds = useTriggerNoteIds();
  const addition = useMutation(addTriggerNote);
  const removal = useMutation(removeTriggerNote);

  return noteId =>
    (triggerNoteIds.includes(noteId) ? removal : addition).mutate(noteId);
}
