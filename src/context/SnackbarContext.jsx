import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const MESSAGE_DURATION = 4000;
const ACTION_DURATION = 8000;

const CurrentSnackbarContext = createContext(null);
const ShowSnackbarContext = createContext(null);

export function SnackbarProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const duration = snackbar.onAction ? ACTION_DURATION : MESSAGE_DURATION;
    const timer = setTimeout(() => setSnackbar(null), duration);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <ShowSnackbarContext value={setSnackbar}>
      <CurrentSnackbarContext value={snackbar}>
        {children}
      </CurrentSnackbarContext>
    </ShowSnackbarContext>
  );
}

/** Returns showSnackbar({message, actionLabel?, onAction?}); null dismisses the current one. */
export function useSnackbar() {
  return useContext(ShowSnackbarContext);
}

export function useCurrentSnackbar() {
  return useContext(CurrentSnackbarContext);
}
