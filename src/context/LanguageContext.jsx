import {createContext, useContext, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createI18n} from '../i18n/createI18n';
import {createLocalizer} from '../i18n/createLocalizer';
import {useSettings} from './SettingsContext';

export const LanguageContext = createContext(null);

export function LanguageProvider({children}) {
  const {language} = useSettings();
  const [i18n] = useState(() => createI18n(language));
  const {t} = useTranslation('translation', {i18n, lng: language});
  const localizer = useMemo(() => createLocalizer(t, language), [t, language]);

  return <LanguageContext value={localizer}>{children}</LanguageContext>;
}

/** Returns the result of createLocalizer for the app language. */
export function useLanguage() {
  return useContext(LanguageContext);
}
