import {StyleSheet} from 'react-native';
import {v4 as createId} from 'uuid';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import {useLanguage} from '../../../context/LanguageContext';
import {useSnackbar} from '../../../context/SnackbarContext';
import {useToday} from '../../../context/TodayContext';
import {
  MAXIMUM_DAILY_WATER_ML,
  QUICK_ADD_AMOUNTS_ML,
} from '../../../domain/water';
import {useMutation} from '../../../hooks/useMutation';
import {addWaterLog, deleteWaterLog} from '../../../queries/waterLogs';
import {spacing, TOUCH_TARGET} from '../../../theme/metrics';

/** Adds water to today and offers to undo it. Every tap counts, however quick. */
function QuickAddButtons({variant}) {
  const {t} = useLanguage();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const deletion = useMutation(deleteWaterLog);
  const addition = useMutation(addWaterLog, {onSuccess: showOutcome});

  function showOutcome(isAdded, log) {
    if (isAdded) {
      showSnackbar({
        message: t('wellbeing.water.added', {ml: log.ml}),
        actionLabel: t('common.undo'),
        onAction: () => deletion.mutate(log),
      });
    } else {
      showSnackbar({
        message: t('wellbeing.water.capExceeded', {ml: MAXIMUM_DAILY_WATER_ML}),
      });
    }
  }

  return (
    <Row>
      {QUICK_ADD_AMOUNTS_ML.map(ml => (
        <Button
          key={ml}
          title={`+${ml}`}
          label={t('wellbeing.water.add', {ml})}
          variant={variant}
          isFlexible
          onPress={() => addition.mutate({id: createId(), date: today, ml})}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_TARGET, paddingHorizontal: spacing.none},
});

export default QuickAddButtons;
