import {useEffect, useState} from 'react';

// Long enough for the frame that echoes a keystroke.
export const DEBOUNCE_DELAY = 20;

/**
 * Returns value once it has been unchanged for DEBOUNCE_DELAY. A list's data must not come from
 * useDeferredValue: FlashList changes its layout while it renders, even if React discards that render.
 */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}
