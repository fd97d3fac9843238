import KeyRound from 'lucide-react-native/icons/key-round';
import {Keyboard} from 'react-native';
import {openBackup} from '../../backup/openBackup';
import Column from '../../components/Column';
import FormScreen from '../../components/FormScreen';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {validateExistingPassword} from '../../domain/confirmations';
import FailureNotice from './FailureNotice';
import FileCard from './FileCard';
import PasswordField from './PasswordField';
import StepHeading from './StepHeading';
import {useTask} from './useTask';
import {useUnsavedForm} from './useUnsavedForm';

/** Holds the password, so it is unmounted as soon as onOpened(payload) is called. */
function RestorePasswordStep({file, onOpened, onChangeFile}) {
  const {t} = useLanguage();
  const services = useServices();
  const opening = useTask(async ({password}) => {
    // The keyboard would cover the failure notice.
    Keyboard.dismiss();
    onOpened(await openBackup(services, file.fileBytes, password));
  });
  const form = useUnsavedForm({
    initialValues: {password: ''},
    validate: validateExistingPassword,
    isBusy: opening.isRunning,
    onSubmit: opening.run,
  });

  return (
    <FormScreen
      form={form}
      title={t('profiles.restore')}
      submitTitle={t('settings.restore.open')}>
      <StepHeading
        icon={KeyRound}
        stepNumber={2}
        stepCount={3}
        title={t('settings.restore.passwordHeading')}
        message={t('settings.restore.passwordMessage')}
      />
      <FileCard fileName={file.fileName}>
        <TextButton
          title={t('settings.restore.changeFile')}
          label={t('settings.restore.changeFileLabel')}
          onPress={onChangeFile}
        />
      </FileCard>
      <Column gap="md">
        <PasswordField
          label={t('settings.password.label')}
          onSubmitEditing={form.submit}
          {...form.getFieldProps('password')}
        />
        <FailureNotice error={opening.error} kind="cannotOpen" />
      </Column>
    </FormScreen>
  );
}

export default RestorePasswordStep;
