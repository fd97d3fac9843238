import {useLanguage} from '../../context/LanguageContext';
import {useSettings} from '../../context/SettingsContext';
import {useToday} from '../../context/TodayContext';
import {getLocalDate} from '../../domain/dates';

export function useLastBackupText() {
  const {t, formatRelativeDate} = useLanguage();
  const {lastBackupAt} = useSettings();
  const today = useToday();

  return lastBackupAt
    ? t('settings.backup.lastDate', {
        date: formatRelativeDate(getLocalDate(lastBackupAt), today),
      })
    : t('settings.backup.never');
}
