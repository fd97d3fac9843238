import Share from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {useSaveSetting} from '../../hooks/useSaveSetting';
import BackupForm from './BackupForm';
import FailureNotice from './FailureNotice';
import FileCard from './FileCard';
import StepScreen from './StepScreen';
import {useTask} from './useTask';

const BACKUP_MIME_TYPE = 'application/octet-stream';

function BackupScreen({navigation}) {
  const {t} = useLanguage();
  const {shareSheet} = useServices();
  const saveSetting = useSaveSetting();
  const [backupFile, setBackupFile] = useState(null);
  const [isShared, setIsShared] = useState(false);

  const sharing = useTask(async file => {
    setBackupFile(file);
    const status = await shareSheet.shareFile({
      uri: file.uri,
      mimeType: BACKUP_MIME_TYPE,
    });
    if (status !== 'cancelled') {
      setIsShared(true);
      saveSetting('lastBackupAt', file.createdAt);
    }
  });

  if (!backupFile) {
    return <BackupForm onCreated={sharing.run} />;
  }
  const outcome = isShared ? 'shared' : 'unshared';

  return (
    <StepScreen
      title={t('settings.backup.title')}
      footer={
        <>
          {isShared && (
            <Button
              title={t('common.done')}
              onPress={() => navigation.isFocused() && navigation.goBack()}
            />
          )}
          <Button
            variant={isShared ? 'secondary' : 'primary'}
            icon={Share}
            title={t(`settings.backup.outcomes.${outcome}.action`)}
            isBusy={sharing.isRunning}
            onPress={() => sharing.run(backupFile)}
          />
        </>
      }>
      <EmptyState
        icon={isShared ? ShieldCheck : Share}
        title={t(`settings.backup.outcomes.${outcome}.title`)}
        message={t(`settings.backup.outcomes.${outcome}.message`)}
      />
      <FileCard fileName={backupFile.fileName} />
      <FailureNotice error={sharing.error} kind="share" />
    </StepScreen>
  );
}

export default BackupScreen;
