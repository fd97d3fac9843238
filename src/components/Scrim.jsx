import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform, Pressable, StyleSheet} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {ANIMATION_DURATION} from '../theme/metrics';

/** Dims the app behind an overlay. A tap on it, or Android's back button, calls onDismiss. */
function Scrim({onDismiss}) {
  const {colors} = useTheme();
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(ANIMATION_DURATION)}
      exiting={FadeOut.duration(ANIMATION_DURATION)}
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}>
      <Pressable
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export default Scrim;
