import {BACKUP_STAGES} from '../../backup/createBackup';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import ProgressBar from '../../components/ProgressBar';
import {useLanguage} from '../../context/LanguageContext';

const ignoreDismissal = () => {};

/** stage is one of BACKUP_STAGES. */
function BackupProgressDialog({stage}) {
  const {t} = useLanguage();
  const title = t('settings.backup.progressTitle');
  const stageText = t(`settings.backup.stages.${stage}`);
  const percent =
    (100 * (BACKUP_STAGES.indexOf(stage) + 1)) / (BACKUP_STAGES.length + 1);

  return (
    <Dialog label={title} onClose={ignoreDismissal}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <ProgressBar percent={percent} label={stageText} />
      <AppText color="textSecondary" aria-live="polite">
        {stageText}
      </AppText>
    </Dialog>
  );
}

export default BackupProgressDialog;
