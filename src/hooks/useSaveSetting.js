import {useLanguage} from '../context/LanguageContext';
import {useSettingsActions} from '../context/SettingsContext';
import {useSnackbar} from '../context/SnackbarContext';

/** Returns saveSetting(name, value), which applies at once and reports a failed write. */
export function useSaveSetting() {
  const {saveSetting} = useSettingsActions();
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();

  return (name, value) =>
    saveSetting(name, value).catch(() =>
      showSnackbar({message: t('common.couldNotSave')}),
    );
}
