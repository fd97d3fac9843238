import {useIsFocused} from '@react-navigation/native';
import {startTransition, useEffect, useState} from 'react';

/** Mounts children in a background render after delay milliseconds, or at once if the tab is focused earlier. */
function PreloadedTab({delay, children}) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setIsMounted(true)),
      delay,
    );
    return () => clearTimeout(timer);
  }, [delay]);

  return isMounted ? children : null;
}

export default PreloadedTab;
