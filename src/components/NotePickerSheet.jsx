import {useState} from 'react';
import {searchEntities} from '../catalog/search';
import {sortByName} from '../catalog/sorting';
import {useCatalog, useSearchIndex} from '../context/CatalogContext';
import {useLanguage} from '../context/LanguageContext';
import Button from './Button';
import DiscImage from './DiscImage';
import OptionRow from './OptionRow';
import SearchableList from './SearchableList';
import Sheet from './Sheet';

/** A checkbox list of notes; those selected when it opened come first. */
function NotePickerSheet({title, selectedIds, onToggle, onClose}) {
  const {t, language, localize} = useLanguage();
  const catalog = useCatalog();
  const searchIndex = useSearchIndex();
  const [allNotes] = useState(() => {
    const notes = sortByName(catalog.notes, language);
    const isSelected = note => selectedIds.includes(note.id);
    return [
      ...notes.filter(isSelected),
      ...notes.filter(note => !isSelected(note)),
    ];
  });

  return (
    <Sheet
      title={title}
      isTall
      onClose={onClose}
      footer={<Button title={t('common.done')} isFlexible onPress={onClose} />}>
      <SearchableList
        placeholder={t('search.placeholders.notes')}
        findRecords={text =>
          text ? searchEntities(searchIndex, text).notes : allNotes
        }
        renderRecord={note => (
          <OptionRow
            role="checkbox"
            title={localize(note)}
            leading={<DiscImage record={note} size={40} />}
            isSelected={selectedIds.includes(note.id)}
            onPress={() => onToggle(note.id)}
          />
        )}
      />
    </Sheet>
  );
}

export default NotePickerSheet;
