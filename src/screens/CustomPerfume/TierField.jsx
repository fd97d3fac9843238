import {useState} from 'react';
import NotePickerSheet from '../../components/NotePickerSheet';
import PickerField from '../../components/PickerField';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {toggleValue} from '../../domain/lists';

function TierField({tier, value: noteIds, onChange}) {
  const {t, localize, joinList} = useLanguage();
  const {notesById} = useCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`customPerfume.tiers.${tier}`);
  const noteNames = noteIds
    .filter(noteId => notesById.has(noteId))
    .map(noteId => localize(notesById.get(noteId)));

  return (
    <>
      <PickerField
        label={label}
        valueText={joinList(noteNames)}
        placeholder={t('customPerfume.notesPlaceholder')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NotePickerSheet
          title={label}
          selectedIds={noteIds}
          onToggle={noteId => onChange(toggleValue(noteIds, noteId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default TierField;
