import Star from 'lucide-react-native/icons/star';
import {useLanguage} from '../context/LanguageContext';
import Badge from './Badge';

function RatingBadge({rating}) {
  const {t} = useLanguage();

  return (
    <Badge
      tone="accent"
      icon={Star}
      isIconFilled
      title={rating.toFixed(1)}
      label={t('collection.ratingValue', {rating})}
    />
  );
}

export default RatingBadge;
