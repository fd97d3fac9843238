import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {ANIMATION_DURATION, radii, spacing} from '../theme/metrics';
import Overlay from './Overlay';
import Scrim from './Scrim';

/** A centered dialog, open while it is mounted. */
function Dialog({label, onClose, children}) {
  const {colors} = useTheme();

  return (
    <Overlay>
      <View style={[StyleSheet.absoluteFill, styles.container]}>
        <Scrim onDismiss={onClose} />
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={() => onClose()}
          entering={FadeIn.duration(ANIMATION_DURATION)}
          style={[
            styles.dialog,
            {backgroundColor: colors.background, borderColor: colors.border},
          ]}>
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center', padding: spacing.xl},
  dialog: {maxHeight: '85%', borderWidth: 1, borderRadius: radii.hero},
  content: {padding: spacing.xl, gap: spacing.md},
});

export default Dialog;
