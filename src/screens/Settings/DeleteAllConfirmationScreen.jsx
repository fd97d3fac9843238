import Trash from 'lucide-react-native/icons/trash-2';
import FormScreen from '../../components/FormScreen';
import TextField from '../../components/TextField';
import {useDatabase} from '../../context/DatabaseContext';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useServices} from '../../context/ServicesContext';
import {useSettingsActions} from '../../context/SettingsContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {validateDeletionWord} from '../../domain/confirmations';
import {deleteAllRows, vacuumDatabase} from '../../queries/allTables';
import FailureNotice from './FailureNotice';
import StepHeading from './StepHeading';
import {useTask} from './useTask';
import {useUnsavedForm} from './useUnsavedForm';

function DeleteAllConfirmationScreen() {
  const {t} = useLanguage();
  const {files} = useServices();
  const {database, refreshQueries} = useDatabase();
  const {deleteSettings} = useSettingsActions();
  const {selectProfile} = useProfile();
  const showSnackbar = useSnackbar();

  const deletion = useTask(async () => {
    await deleteAllRows(database);
    // The rows are gone, so the app returns to profile creation even if a cleanup fails.
    const cleanups = await Promise.allSettled([
      vacuumDatabase(database),
      deleteSettings(),
      files.clearCache(),
    ]);
    await refreshQueries();
    selectProfile(null);
    const isComplete = cleanups.every(({status}) => status === 'fulfilled');
    showSnackbar({
      message: t(
        isComplete
          ? 'settings.deleteAll.done'
          : 'settings.deleteAll.incomplete',
      ),
    });
  });
  const form = useUnsavedForm({
    initialValues: {word: ''},
    validate: validateDeletionWord,
    isBusy: deletion.isRunning,
    onSubmit: deletion.run,
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.deleteAll.title')}
      submitTitle={t('settings.deleteAll.submit')}
      submitVariant="danger">
      <FailureNotice error={deletion.error} kind="deletion" />
      <StepHeading
        icon={Trash}
        tone="danger"
        stepNumber={2}
        stepCount={2}
        title={t('settings.deleteAll.confirmHeading')}
        message={t('settings.deleteAll.confirmMessage')}
      />
      <TextField
        label={t('settings.deleteAll.wordLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getFieldProps('word')}
      />
    </FormScreen>
  );
}

export default DeleteAllConfirmationScreen;
