import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {pickBackupFile} from '../../backup/openBackup';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import FailureNotice from './FailureNotice';
import StepHeading from './StepHeading';
import StepScreen from './StepScreen';
import {useTask} from './useTask';

function RestoreFileStep({onPicked}) {
  const {t} = useLanguage();
  const services = useServices();
  const picking = useTask(async () => onPicked(await pickBackupFile(services)));

  return (
    <StepScreen
      title={t('profiles.restore')}
      footer={
        <Button
          icon={FolderOpen}
          title={t('settings.restore.chooseFile')}
          isBusy={picking.isRunning}
          onPress={picking.run}
        />
      }>
      <StepHeading
        icon={ArchiveRestore}
        stepNumber={1}
        stepCount={3}
        title={t('settings.restore.fileHeading')}
        message={t('settings.restore.fileMessage')}
      />
      <FailureNotice error={picking.error} kind="read" />
      <Notice
        tone="accent"
        title={t('settings.restore.noFileTitle')}
        message={t('settings.restore.noFileMessage')}
      />
    </StepScreen>
  );
}

export default RestoreFileStep;
