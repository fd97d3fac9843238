import {useState} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import {useLanguage} from '../../context/LanguageContext';
import {useMutation} from '../../hooks/useMutation';
import {useQuery} from '../../hooks/useQuery';
import {listMedals, markMedalCelebrated} from '../../queries/medals';
import MedalBurst from './MedalBurst';

/** Celebrates each newly earned medal once, whichever screen earned it. */
function MedalCelebration() {
  const {t} = useLanguage();
  const {data: medals = []} = useQuery(listMedals);
  const celebration = useMutation(markMedalCelebrated);
  // Held in state too, so that the dialog closes even if the write fails.
  const [dismissedIds, setDismissedIds] = useState([]);
  const medal = medals.findLast(
    ({id, isCelebrated}) => !isCelebrated && !dismissedIds.includes(id),
  );
  if (!medal) {
    return null;
  }

  function dismissMedal() {
    setDismissedIds([...dismissedIds, medal.id]);
    celebration.mutate(medal.code);
  }

  return (
    <Dialog key={medal.id} label={t('medals.newMedal')} onClose={dismissMedal}>
      <MedalBurst code={medal.code} />
      <AppText variant="label" weight="semibold" color="accent" isCentered>
        {t('medals.newMedal')}
      </AppText>
      <AppText role="heading" variant="display" isCentered>
        {t(`medals.names.${medal.code}`)}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t(`medals.praise.${medal.code}`)}
      </AppText>
      <Button title={t('medals.continue')} onPress={dismissMedal} />
    </Dialog>
  );
}

export default MedalCelebration;
