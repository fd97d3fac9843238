import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {View} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import NotePickerSheet from '../../components/NotePickerSheet';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useCatalog, useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useToggleTrigger} from '../../hooks/useToggleTrigger';
import {useUndoableDelete} from '../../hooks/useUndoableDelete';
import {addTriggerNote, removeTriggerNote} from '../../queries/triggerNotes';
import NoteActionRow from './NoteActionRow';
import RecurringNotes from './RecurringNotes';

function TriggersScreen() {
  const {t, localize} = useLanguage();
  const {notesById} = useCatalog();
  const triggerNoteIds = useTriggerNoteIds();
  const toggleTrigger = useToggleTrigger();
  const removeTrigger = useUndoableDelete({
    deleteFunction: removeTriggerNote,
    restoreFunction: addTriggerNote,
    getMessage: noteId =>
      t('common.removed', {name: localize(notesById.get(noteId))}),
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const notes = triggerNoteIds
    .map(noteId => notesById.get(noteId))
    .filter(Boolean);

  return (
    <Screen>
      <Header title={t('more.routes.Triggers')} />
      <ScrollContent>
        {notes.length === 0 && (
          <EmptyState
            icon={ShieldAlert}
            title={t('triggers.empty')}
            message={t('triggers.emptyHint')}
          />
        )}
        <View>
          {notes.map(note => (
            <NoteActionRow
              key={note.id}
              note={note}
              subtitle={t(`browse.noteGroups.${note.group}`)}
              action={{
                icon: X,
                color: 'textSecondary',
                label: t('common.remove', {name: localize(note)}),
                onPress: () => removeTrigger(note.id),
              }}
            />
          ))}
        </View>
        <RecurringNotes onMark={toggleTrigger} />
      </ScrollContent>
      <BottomBar>
        <Button
          icon={Plus}
          title={t('triggers.add')}
          isFlexible
          onPress={() => setIsPickerOpen(true)}
        />
      </BottomBar>
      {isPickerOpen && (
        <NotePickerSheet
          title={t('more.routes.Triggers')}
          selectedIds={triggerNoteIds}
          onToggle={toggleTrigger}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export default TriggersScreen;
