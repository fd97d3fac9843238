import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useState} from 'react';
import {BACKUP_STAGES, createBackup} from '../../backup/createBackup';
import ConfirmDialog from '../../components/ConfirmDialog';
import FormScreen from '../../components/FormScreen';
import Notice from '../../components/Notice';
import {useDatabase} from '../../context/DatabaseContext';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useServices} from '../../context/ServicesContext';
import {
  MINIMUM_PASSWORD_LENGTH,
  validateNewPassword,
} from '../../domain/confirmations';
import {getLocalDate} from '../../domain/dates';
import BackupProgressDialog from './BackupProgressDialog';
import FailureNotice from './FailureNotice';
import PasswordField from './PasswordField';
import StepHeading from './StepHeading';
import {useTask} from './useTask';
import {useUnsavedForm} from './useUnsavedForm';

/** Holds the password, so it is unmounted as soon as onCreated({uri, fileName, createdAt}) has the file. */
function BackupForm({onCreated}) {
  const services = useServices();
  const {database} = useDatabase();
  const {profiles} = useProfile();
  const {t, joinList} = useLanguage();
  const [isConfirming, setIsConfirming] = useState(false);
  const [stage, setStage] = useState(BACKUP_STAGES[0]);

  const creation = useTask(async password => {
    setIsConfirming(false);
    const createdAt = services.clock.now().toISOString();
    const fileName = `Nafha-backup-${getLocalDate(createdAt)}.pdbk`;
    const fileBytes = await createBackup(services, database, {
      password,
      createdAt,
      onStage: setStage,
    });
    const uri = await services.files.writeCacheFile(fileName, fileBytes);
    onCreated({uri, fileName, createdAt});
  });
  const form = useUnsavedForm({
    initialValues: {password: '', repeatedPassword: ''},
    validate: validateNewPassword,
    isBusy: creation.isRunning,
    onSubmit: () => setIsConfirming(true),
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.backup.title')}
      submitTitle={t('settings.backup.submit')}>
      <FailureNotice error={creation.error} kind="backup" />
      <StepHeading
        icon={LockKeyhole}
        title={t('settings.backup.heading')}
        message={t('settings.backup.message')}
      />
      <PasswordField
        label={t('settings.password.label')}
        hint={t('settings.password.hint', {
          minimumLength: MINIMUM_PASSWORD_LENGTH,
        })}
        {...form.getFieldProps('password')}
      />
      <PasswordField
        label={t('settings.password.repeat')}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('repeatedPassword')}
      />
      <Notice
        tone="warning"
        icon={KeyRound}
        title={t('settings.password.warningTitle')}
        message={t('settings.password.warningMessage')}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.backup.confirmTitle')}
          message={t('settings.backup.confirmMessage', {
            names: joinList(profiles.map(({name}) => name)),
          })}
          confirmTitle={t('settings.backup.confirm')}
          onConfirm={() => creation.run(form.values.password)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      {creation.isRunning && <BackupProgressDialog stage={stage} />}
    </FormScreen>
  );
}

export default BackupForm;
