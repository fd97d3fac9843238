import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue} from 'react';
import {ScreenLanguageContext, useLanguage} from '../context/LanguageContext';

/** Gives the visible screen a new language at once, and a hidden screen in a background render. */
function FocusedLanguage({children}) {
  const isFocused = useIsFocused();
  const localizer = useLanguage();
  const deferredLocalizer = useDeferredValue(localizer);

  return (
    <ScreenLanguageContext value={isFocused ? localizer : deferredLocalizer}>
      {children}
    </ScreenLanguageContext>
  );
}

export default FocusedLanguage;
