import {StyleSheet} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import ProgressRing from '../../../components/ProgressRing';
import {useLanguage} from '../../../context/LanguageContext';
import {useTheme} from '../../../context/ThemeContext';
import {formatCountdown, getTimerState} from '../../../domain/meditation';
import {radii} from '../../../theme/metrics';
import {useRemainingSeconds} from './useRemainingSeconds';

const RING_SIZE = 248;
const DISC_SIZE = 216;
const MAXIMUM_FONT_SCALE = 1.3;
// Five seconds in and five seconds out.
const BREATHING_ANIMATION = {
  animationName: {
    from: {transform: [{scale: 1}]},
    to: {transform: [{scale: 0.8}]},
  },
  animationDuration: 5000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** Counts timer down, or shows chosenMinutes while timer is null. */
function MeditationDial({timer, chosenMinutes}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const totalSeconds = (timer?.minutes ?? chosenMinutes) * 60;
  const remainingSeconds = useRemainingSeconds(timer) ?? totalSeconds;
  const state = getTimerState(timer);

  return (
    <ProgressRing
      percent={100 - (remainingSeconds * 100) / totalSeconds}
      label={t('wellbeing.meditation.progress')}
      size={RING_SIZE}
      strokeWidth={6}>
      <Animated.View
        style={[
          styles.disc,
          {backgroundColor: colors.accentSurface},
          timer &&
            !isMotionReduced && {
              ...BREATHING_ANIMATION,
              animationPlayState: state,
            },
        ]}
      />
      <AppText
        role="timer"
        variant="largeFigure"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        style={styles.countdown}>
        {formatCountdown(remainingSeconds)}
      </AppText>
      <AppText
        variant="label"
        color="accent"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {t(`wellbeing.meditation.states.${state}`)}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.round,
  },
  countdown: {fontVariant: ['tabular-nums']},
});

export default MeditationDial;
