import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCurrentSnackbar, useSnackbar} from '../context/SnackbarContext';
import {useTheme} from '../context/ThemeContext';
import {
  ANIMATION_DURATION,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../theme/metrics';
import AppText from './AppText';
import DirectionView from './DirectionView';
import TextButton from './TextButton';

// Clears the tab bar and the bottom action bar.
const BOTTOM_OFFSET = 84;

function SnackbarHost() {
  const snackbar = useCurrentSnackbar();
  const showSnackbar = useSnackbar();
  const insets = useSafeAreaInsets();
  const {colors} = useTheme();
  if (!snackbar) {
    return null;
  }

  function runAction() {
    showSnackbar(null);
    snackbar.onAction();
  }

  return (
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      style={[
        styles.container,
        !snackbar.onAction && styles.inert,
        {bottom: insets.bottom + BOTTOM_OFFSET},
      ]}>
      <DirectionView>
        <Animated.View
          role="status"
          entering={FadeIn.duration(ANIMATION_DURATION)}
          style={[styles.snackbar, {backgroundColor: colors.textPrimary}]}>
          <AppText
            variant="label"
            weight="regular"
            color="background"
            style={styles.message}>
            {snackbar.message}
          </AppText>
          {snackbar.onAction && (
            <TextButton
              title={snackbar.actionLabel}
              color="background"
              onPress={runAction}
            />
          )}
        </Animated.View>
      </DirectionView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN},
  inert: {pointerEvents: 'none'},
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
});

export default SnackbarHost;
