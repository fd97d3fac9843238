import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** A title between previous and next buttons; onStep receives -1 or 1. */
function PeriodStepper({
  title,
  variant = 'title',
  previousLabel,
  nextLabel,
  isLast,
  onStep,
}) {
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        isDirectional
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant={variant}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon={ChevronRight}
        isDirectional
        label={nextLabel}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});

export default PeriodStepper;
