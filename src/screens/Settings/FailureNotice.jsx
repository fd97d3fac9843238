import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {BackupError} from '../../backup/BackupError';
import {MAXIMUM_BACKUP_MEGABYTES} from '../../backup/encryption';
import Notice from '../../components/Notice';
import {useLanguage} from '../../context/LanguageContext';

/** Explains and announces a BackupError by its code, and any other error by kind, a key of settings.failures. */
function FailureNotice({error, kind}) {
  const {t} = useLanguage();
  const failure = error instanceof BackupError ? error.code : kind;
  const title = error && t(`settings.failures.${failure}.title`);

  useEffect(() => {
    if (title) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);

  if (!error) {
    return null;
  }
  return (
    <Notice
      role="alert"
      tone="danger"
      title={title}
      message={t(`settings.failures.${failure}.message`, {
        megabytes: MAXIMUM_BACKUP_MEGABYTES,
      })}
    />
  );
}

export default FailureNotice;
