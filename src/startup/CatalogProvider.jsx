import {useMemo} from 'react';
import {addCustomPerfumes} from '../catalog/customPerfumes';
import {loadCatalog} from '../catalog/loadCatalog';
import {CatalogContext, TriggerContext} from '../context/CatalogContext';
import {useQuery} from '../hooks/useQuery';
import {listCustomPerfumes} from '../queries/customPerfumes';
import {listTriggerNoteIds} from '../queries/triggerNotes';
import FailureScreen from './FailureScreen';

/** Renders children once the profile's own perfumes and triggers are known, so that no warning is missing. */
function CatalogProvider({children}) {
  const customPerfumes = useQuery(listCustomPerfumes);
  const triggerNoteIds = useQuery(listTriggerNoteIds);
  const catalog = useMemo(
    () => addCustomPerfumes(loadCatalog(), customPerfumes.data ?? []),
    [customPerfumes.data],
  );

  if (customPerfumes.hasError || triggerNoteIds.hasError) {
    return <FailureScreen kind="database" onRetry={customPerfumes.retry} />;
  }
  if (customPerfumes.isLoading || triggerNoteIds.isLoading) {
    return null;
  }
  return (
    <CatalogContext value={catalog}>
      <TriggerContext value={triggerNoteIds.data}>{children}</TriggerContext>
    </CatalogContext>
  );
}

export default CatalogProvider;
