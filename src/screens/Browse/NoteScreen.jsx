import {searchPerfumes} from '../../catalog/search';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import NoteTile from '../../components/NoteTile';
import Row from '../../components/Row';
import {useCatalog, useSearchIndex} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import EntityHeading from './EntityHeading';
import NoteRiskCard from './NoteRiskCard';
import PerfumeListScreen from './PerfumeListScreen';

function NoteScreen({route}) {
  const {noteId} = route.params;
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const perfumes = searchPerfumes(useSearchIndex(), {noteIds: [noteId]});
  const note = catalog.notesById.get(noteId);
  const relatedNotes = catalog.notes.filter(
    other => other.parentId === noteId || other.id === note.parentId,
  );

  return (
    <PerfumeListScreen
      title={t(`browse.noteGroups.${note.group}`)}
      perfumes={perfumes}
      emptyText={t('browse.noPerfumes')}>
      <EntityHeading record={note} />
      <AppText variant="paragraph">{localize(note, 'desc')}</AppText>
      <NoteRiskCard note={note} />
      {relatedNotes.length > 0 && (
        <Field
          label={
            note.parentId ? t('browse.parentNote') : t('browse.childNotes')
          }>
          <Row isWrapped align="flex-start">
            {relatedNotes.map(relatedNote => (
              <NoteTile key={relatedNote.id} note={relatedNote} />
            ))}
          </Row>
        </Field>
      )}
    </PerfumeListScreen>
  );
}

export default NoteScreen;
