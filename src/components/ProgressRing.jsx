import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedProps, withTiming} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';
import {ANIMATION_DURATION} from '../theme/metrics';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring that fills clockwise from the top, around its children. percent is 0 to 100, and trackColor is a theme color name. */
function ProgressRing({
  percent,
  label,
  size,
  strokeWidth,
  trackColor = 'border',
  children,
}) {
  const {colors} = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const unfilledLength = circumference * (1 - percent / 100);
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  // withTiming jumps to the end value when the system reduces motion.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(unfilledLength, {
      duration: ANIMATION_DURATION,
    }),
  }));

  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <View
        role="progressbar"
        accessible
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={percent > 0 ? colors.accent : colors.transparent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  ring: {transform: [{rotate: '-90deg'}]},
});

export default ProgressRing;
