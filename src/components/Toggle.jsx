import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, TOUCH_TARGET} from '../theme/metrics';
import Touchable from './Touchable';

// The native Switch keeps the launch direction on iOS, so it cannot follow the app language.
function Toggle({label, value, onChange}) {
  const {colors} = useTheme();

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          {backgroundColor: value ? colors.accent : colors.textDisabled},
        ]}>
        <View style={[styles.thumb, {backgroundColor: colors.background}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
  track: {
    width: 48,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: radii.round,
  },
  trackOn: {alignItems: 'flex-end'},
  thumb: {width: 24, height: 24, borderRadius: radii.round},
});

export default Toggle;
