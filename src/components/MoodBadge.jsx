import {useLanguage} from '../context/LanguageContext';
import {MOOD_COLORS} from '../theme/colors';
import {MOOD_ICONS} from '../theme/icons';
import Badge from './Badge';

function MoodBadge({mood, tone}) {
  const {t} = useLanguage();

  return (
    <Badge
      tone={tone}
      icon={MOOD_ICONS[mood]}
      iconColor={MOOD_COLORS[mood]}
      title={t(`wear.moods.${mood}`)}
    />
  );
}

export default MoodBadge;
