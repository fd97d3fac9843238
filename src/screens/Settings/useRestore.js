import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useDatabase} from '../../context/DatabaseContext';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useSettings} from '../../context/SettingsContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {useSaveSetting} from '../../hooks/useSaveSetting';
import {replaceAllTables} from '../../queries/allTables';
import {useTask} from './useTask';

/** Returns a task whose run(tables) replaces all data and then shows the profile picker. */
export function useRestore() {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const {database, refreshQueries} = useDatabase();
  const {profile, selectProfile} = useProfile();
  const {lastProfileId} = useSettings();
  const saveSetting = useSaveSetting();
  const showSnackbar = useSnackbar();

  const restoration = useTask(async tables => {
    await replaceAllTables(database, tables);
    if (!tables.profiles.some(({id}) => id === lastProfileId)) {
      await saveSetting('lastProfileId', null);
    }
    await refreshQueries();
    // Deselecting a profile recreates the navigator; on first launch there is none to deselect.
    if (profile) {
      selectProfile(null);
    } else {
      navigation.reset({routes: [{name: 'ProfilePicker'}]});
    }
    showSnackbar({message: t('settings.restore.done')});
  });

  // Going back is ignored until the write ends; the reset above passes.
  usePreventRemove(restoration.isRunning, ({data}) => {
    if (data.action.type === 'RESET') {
      navigation.dispatch(data.action);
    }
  });

  return restoration;
}
