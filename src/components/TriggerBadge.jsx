import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {findTriggerNotes} from '../catalog/headacheRisk';
import {useCatalog, useTriggerNoteIds} from '../context/CatalogContext';
import {useLanguage} from '../context/LanguageContext';
import Badge from './Badge';

/** Renders nothing unless perfume contains one of the profile's triggers. */
function TriggerBadge({perfume}) {
  const {t, localize, joinList} = useLanguage();
  const triggerNotes = findTriggerNotes(
    useCatalog(),
    perfume,
    useTriggerNoteIds(),
  );
  if (triggerNotes.length === 0) {
    return null;
  }
  const notes = joinList(triggerNotes.map(note => localize(note)));

  return (
    <Badge
      tone="danger"
      icon={ShieldAlert}
      title={t('perfume.trigger')}
      label={t('perfume.containsTriggers', {notes})}
    />
  );
}

export default TriggerBadge;
