import {BackupError} from '../../backup/BackupError';
import {MAXIMUM_BACKUP_MEGABYTES} from '../../backup/encryption';
import {useLanguage} from '../../context/LanguageContext';
import Callout from './Callout';

/** Explains a BackupError by its code, and any other error by kind, a key of settings.failures. */
function FailureNotice({error, kind}) {
  const {t} = useLanguage();
  if (!error) {
    return null;
  }
  const failure = error instanceof BackupError ? error.code : kind;

  return (
    <Callout
      tone="danger"
      title={t(`settings.failures.${failure}.title`)}
      message={t(`settings.failures.${failure}.message`, {
        megabytes: MAXIMUM_BACKUP_MEGABYTES,
      })}
    />
  );
}

export default FailureNotice;
