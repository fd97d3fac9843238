import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useLanguage} from '../../../context/LanguageContext';
import {useMutation} from '../../../hooks/useMutation';
import {
  markProgramDayDone,
  unmarkProgramDay,
} from '../../../queries/programProgress';
import {SCREEN_MARGIN, spacing} from '../../../theme/metrics';

function StepRow({programId, step, isDone}) {
  const {t, localize} = useLanguage();
  const {mutate} = useMutation(isDone ? unmarkProgramDay : markProgramDayDone);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={() => mutate({programId, day: step.day})}
      style={styles.row}>
      <Icon
        glyph={isDone ? CircleCheck : Circle}
        size={24}
        color={isDone ? 'accent' : 'textSecondary'}
      />
      <Column isFlexible>
        <AppText weight="semibold" color={isDone ? 'accent' : 'textPrimary'}>
          {t('wellbeing.programs.day', {day: step.day})}
        </AppText>
        <AppText
          variant="paragraph"
          color={isDone ? 'textSecondary' : 'textPrimary'}>
          {localize(step, 'text')}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});

export default StepRow;
