import X from 'lucide-react-native/icons/x';
import Chip from '../../components/Chip';
import DiscImage from '../../components/DiscImage';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {toggleValue} from '../../domain/lists';
import {NO_FILTERS} from './filters';

function formatYearRange({yearFrom, yearTo}) {
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

/** One chip per active filter, which a tap removes, and one that removes them all. */
function ActiveFilterChips({filters, onUpdate}) {
  const {t, localize} = useLanguage();
  const {brandsById, familiesById, notesById} = useCatalog();
  const {
    nameOnly,
    brandId,
    familyId,
    noteIds,
    excludedNoteIds,
    yearRange,
    excludesTriggers,
  } = filters;

  const chips = [
    ...noteIds.map(noteId => ({
      title: localize(notesById.get(noteId)),
      leading: <DiscImage record={notesById.get(noteId)} size={20} />,
      removal: {noteIds: toggleValue(noteIds, noteId)},
    })),
    brandId && {
      title: localize(brandsById.get(brandId)),
      removal: {brandId: null},
    },
    familyId && {
      title: localize(familiesById.get(familyId)),
      removal: {familyId: null},
    },
    yearRange && {
      title: formatYearRange(yearRange),
      removal: {yearRange: null},
    },
    nameOnly && {title: t('search.filters.name'), removal: {nameOnly: false}},
    excludesTriggers && {
      title: t('search.filters.withoutTriggers'),
      removal: {excludesTriggers: false},
    },
    ...excludedNoteIds.map(noteId => ({
      title: t('search.withoutNote', {name: localize(notesById.get(noteId))}),
      removal: {excludedNoteIds: toggleValue(excludedNoteIds, noteId)},
    })),
  ].filter(Boolean);

  return (
    <>
      {chips.map(({title, leading, removal}, index) => (
        <Chip
          key={index}
          title={title}
          label={t('common.remove', {name: title})}
          leading={leading}
          trailingIcon={X}
          isSelected
          onPress={() => onUpdate(removal)}
        />
      ))}
      {chips.length > 1 && (
        <Chip
          title={t('search.clearAll')}
          onPress={() => onUpdate(NO_FILTERS)}
        />
      )}
    </>
  );
}

export default ActiveFilterChips;
