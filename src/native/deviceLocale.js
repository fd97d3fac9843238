import {I18nManager, Platform, Settings} from 'react-native';

/** Returns the BCP 47 tag of the user's first device language, such as 'ar-KW'. */
export function getDeviceLocale() {
  if (Platform.OS === 'ios') {
    return Settings.get('AppleLanguages')[0];
  }
  // Java's Locale.toString() gives 'ar', 'ar_KW' or 'ar_KW_#u-nu-latn'.
  const {localeIdentifier} = I18nManager.getConstants();
  const [language, region] = localeIdentifier.split('_');
  return region ? `${language}-${region}` : language;
}
