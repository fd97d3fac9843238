import {useLanguage} from '../../../context/LanguageContext';
import {useSnackbar} from '../../../context/SnackbarContext';
import {useMutation} from '../../../hooks/useMutation';
import {endMeditationTimer} from '../../../queries/meditationTimers';

/** Returns endMeditation(timer), which records the session and says what was saved. */
export function useEndMeditation() {
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();

  const {mutate} = useMutation(endMeditationTimer, {
    onSuccess(minutes) {
      const duration = t('wellbeing.minuteCount', {count: minutes});
      showSnackbar({
        message:
          minutes > 0
            ? t('wellbeing.meditation.saved', {duration})
            : t('wellbeing.meditation.tooShort'),
      });
    },
  });
  return mutate;
}
