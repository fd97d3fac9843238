import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState} from 'react';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import {useLanguage} from '../../../context/LanguageContext';
import {useMutation} from '../../../hooks/useMutation';
import {
  markProgramDayDone,
  restartProgram,
} from '../../../queries/programProgress';

function ProgramActions({programId, progress}) {
  const {t} = useLanguage();
  const {nextStep, status} = progress;
  const [isConfirming, setIsConfirming] = useState(false);
  const restart = useMutation(restartProgram, {
    onSuccess: () => setIsConfirming(false),
  });
  // The day is not part of the input, so useMutation ignores a double tap instead of marking two days.
  const nextDayCompletion = useMutation(
    (database, profileId, _input, timestamp) =>
      markProgramDayDone(
        database,
        profileId,
        {programId, day: nextStep.day},
        timestamp,
      ),
  );

  return (
    <BottomBar>
      {status !== 'notStarted' && (
        <Button
          title={t('wellbeing.programs.restart')}
          icon={RotateCcw}
          variant="secondary"
          isFlexible={!nextStep}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {nextStep && (
        <Button
          title={t('wellbeing.programs.markDone', {day: nextStep.day})}
          icon={Check}
          isFlexible
          onPress={() => nextDayCompletion.mutate(programId)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('wellbeing.programs.restartTitle')}
          message={t('wellbeing.programs.restartMessage')}
          confirmTitle={t('wellbeing.programs.restart')}
          isDestructive
          isBusy={restart.isPending}
          onConfirm={() => restart.mutate(programId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}

export default ProgramActions;
