import {useCallback} from 'react';
import {usePushScreen} from './usePushScreen';

export function useOpenPerfume() {
  const pushScreen = usePushScreen();
  return useCallback(
    perfume => pushScreen('Perfume', {perfumeId: perfume.id}),
    [pushScreen],
  );
}
