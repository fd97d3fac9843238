import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {TOUCH_TARGET} from '../theme/metrics';
import DirectionView from './DirectionView';
import IconButton from './IconButton';
import Row from './Row';

/** A slider between two one-step buttons. range is {minimum, maximum, step}, and valueText is spoken. */
function AppSlider({label, range, value, valueText, onChange}) {
  const {t, isRtl} = useLanguage();
  const {colors} = useTheme();
  const {minimum, maximum, step} = range;

  return (
    <Row gap="xs">
      <IconButton
        icon={Minus}
        color="accent"
        label={t('wellbeing.slider.decrease', {label})}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
      />
      {/* Android mirrors the slider with the layout and iOS does not, so it is laid out LTR and inverted. */}
      <DirectionView direction="ltr" style={styles.track}>
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={value}
          inverted={isRtl}
          tapToSeek
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          value={value}
          onValueChange={newValue => onChange(Math.round(newValue))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.textDisabled}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </DirectionView>
      <IconButton
        icon={Plus}
        color="accent"
        label={t('wellbeing.slider.increase', {label})}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {flex: 1},
  slider: {height: TOUCH_TARGET},
});

export default AppSlider;
