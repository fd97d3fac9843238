import {useIsFocused, useNavigationState} from '@react-navigation/native';
import {createContext, startTransition, use, useEffect, useState} from 'react';

/** False while another screen of the stack covers the tabs. */
export const TabsVisibilityContext = createContext(false);

/**
 * Mounts children when the tab is focused, or in a background render once Home
 * has been visible for delay milliseconds. Home has no text field for that render to slow down.
 */
function PreloadedTab({delay, children}) {
  const areTabsVisible = use(TabsVisibilityContext);
  const isFocused = useIsFocused();
  const isHomeSelected = useNavigationState(
    ({routes, index}) => routes[index].name === 'Home',
  );
  const [isMounted, setIsMounted] = useState(false);
  const shouldPreload = !isMounted && isHomeSelected && areTabsVisible;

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
  }, [shouldPreload, delay]);

  return isMounted ? children : null;
}

export default PreloadedTab;
