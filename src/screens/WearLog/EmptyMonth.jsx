import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import EmptyState from '../../components/EmptyState';
import {useLanguage} from '../../context/LanguageContext';

function EmptyMonth({hasOtherEntries}) {
  const {t} = useLanguage();

  return (
    <EmptyState
      icon={CalendarHeart}
      title={hasOtherEntries ? t('wear.emptyMonth') : t('wear.empty')}
      message={t('wear.emptyHint')}
    />
  );
}

export default EmptyMonth;
