import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {createContext, startTransition, use, useEffect, useState} from 'react';

/** Whether tabs may mount in the background now. */
export const PreloadContext = createContext(false);

/**
 * Mounts children when the tab is focused, or in a background render once PreloadContext has been
 * true for delay milliseconds. A tab switch restarts the delay, so that the opened tab renders first.
 */
function PreloadedTab({delay, children}) {
  const canPreload = use(PreloadContext);
  const isFocused = useIsFocused();
  const selectedIndex = useNavigationState(state => state.index);
  const [isMounted, setIsMounted] = useState(false);
  const shouldPreload = canPreload && !isMounted;

  if (isFocused && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!shouldPreload) {
      return undefined;
    }
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      delay,
    );
    return () => clearTimeout(timer);
  }, [shouldPreload, delay, selectedIndex]);

  return isMounted ? children : null;
}

export default PreloadedTab;
