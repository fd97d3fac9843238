import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION} from '../theme/metrics';

// Shorter movements stay taps.
const ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Returns {gesture, dragStyle}. A view with dragStyle follows gesture downward; a long drag or a flick calls onDismiss. */
export function useDragToDismiss(onDismiss) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({translationY}) => {
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({translationY, velocityY}, isCompleted) => {
      if (
        isCompleted &&
        (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)
      ) {
        scheduleOnRN(onDismiss);
      }
      // onDismiss may keep the view, as when a form asks before discarding changes.
      offset.set(withTiming(0, {duration: ANIMATION_DURATION}));
    });

  return {gesture, dragStyle};
}
