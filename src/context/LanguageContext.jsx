import {createContext, use, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {createLocalizer} from '../i18n/createLocalizer';
import {useSettings} from './SettingsContext';

const AppLanguageContext = createContext(null);

// A separate context, because React re-renders the readers of a changed context even below a nested provider of it.
export const ScreenLanguageContext = createContext(null);

function useLocalizer(i18n, language) {
  const {t} = useTranslation('translation', {i18n, lng: language});
  return useMemo(() => createLocalizer(t, language), [t, language]);
}

export function LanguageProvider({children}) {
  const {language} = useSettings();
  const [i18n] = useState(() => createI18n(language));
  // Both exist from the start, so that a switch only selects one.
  const localizers = {
    en: useLocalizer(i18n, 'en'),
    ar: useLocalizer(i18n, 'ar'),
  };

  return (
    <AppLanguageContext value={localizers[language]}>
      {children}
    </AppLanguageContext>
  );
}

/** Returns the result of createLocalizer for the screen's language, or outside a screen for the app's. */
export function useLanguage() {
  return use(ScreenLanguageContext) ?? use(AppLanguageContext);
}
