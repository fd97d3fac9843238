import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import MedalDisc from '../../components/MedalDisc';
import {MOOD_COLORS} from '../../theme/colors';
import {MEDAL_ICONS} from '../../theme/icons';

const SIZE = 184;
const PARTICLE_COUNT = 18;
const PARTICLE_COLORS = Object.values(MOOD_COLORS);
const PARTICLES = Array.from({length: PARTICLE_COUNT}, (_, index) => {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const isOuter = index % 2 === 0;
  const distance = isOuter ? 82 : 69;
  return {
    cx: SIZE / 2 + distance * Math.cos(angle),
    cy: SIZE / 2 + distance * Math.sin(angle),
    r: isOuter ? 4 : 2.5,
    fill: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  };
});

/** A medal that springs out of a ring of confetti. withSpring follows the reduced-motion setting. */
function MedalBurst({code}) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: progress.get()},
      {rotate: `${(progress.get() - 1) * 60}deg`},
    ],
  }));

  useEffect(() => {
    progress.set(withSpring(1, {duration: 900, dampingRatio: 0.55}));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[styles.burst, animatedStyle]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          {PARTICLES.map((particle, index) => (
            <Circle key={index} {...particle} />
          ))}
        </Svg>
      </View>
      <MedalDisc icon={MEDAL_ICONS[code]} size={112} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default MedalBurst;
