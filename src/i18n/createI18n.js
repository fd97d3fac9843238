// Hermes lacks Intl.PluralRules, without which i18next ignores the Arabic plural forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {formatNumber} from '../domain/numbers';
import {TRANSLATIONS} from './translations';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    // Explicit separators spare each lookup i18next's guess at whether the key is a sentence.
    keySeparator: '.',
    nsSeparator: false,
    resources: {
      en: {translation: TRANSLATIONS.en},
      ar: {translation: TRANSLATIONS.ar},
    },
    interpolation: {escapeValue: false},
  });
  i18n.services.formatter.add('grouped', formatNumber);
  return i18n;
}
