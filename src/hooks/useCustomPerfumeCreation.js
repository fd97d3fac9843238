import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {v4 as createId} from 'uuid';
import {useCatalog} from '../context/CatalogContext';

/**
 * Returns createCustomPerfume(name), which opens the form for a new perfume of
 * the user's own. onCreated(perfume) runs once that perfume is in the catalog.
 */
export function useCustomPerfumeCreation(onCreated) {
  const navigation = useNavigation();
  const [pendingId, setPendingId] = useState(null);
  const createdPerfume = useCatalog().perfumesById.get(pendingId);
  const handleCreation = useEffectEvent(onCreated);

  useEffect(() => {
    if (createdPerfume) {
      setPendingId(null);
      handleCreation(createdPerfume);
    }
  }, [createdPerfume]);

  return useCallback(
    (name = '') => {
      const perfumeId = createId();
      setPendingId(perfumeId);
      navigation.navigate('CustomPerfumeForm', {perfumeId, name});
    },
    [navigation],
  );
}
