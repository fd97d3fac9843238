import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {ANIMATION_DURATION, radii} from '../theme/metrics';

const WIDTH_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: ANIMATION_DURATION,
};

/** color is a theme color name or a color value; percent above 100 fills the bar. */
function ProgressBar({percent, label, color = 'accent'}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const filledPercent = Math.min(100, Math.round(percent));

  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPercent}
      style={[styles.track, {backgroundColor: colors.track}]}>
      <Animated.View
        style={[
          styles.fill,
          !isMotionReduced && WIDTH_TRANSITION,
          {width: `${filledPercent}%`, backgroundColor: colors[color] ?? color},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  fill: {height: '100%', borderRadius: radii.round},
});

export default ProgressBar;
