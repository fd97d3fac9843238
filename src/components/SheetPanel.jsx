import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {SlideInDown, SlideOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {
  ANIMATION_DURATION,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import Scrim from './Scrim';

/**
 * The panel of a bottom sheet, rendered inside an Overlay. It fits and scrolls
 * its children, or, with isTall, fills the screen for a list that scrolls itself.
 */
function SheetPanel({title, isTall = false, footer, onClose, children}) {
  const insets = useSafeAreaInsets();
  const {colors} = useTheme();
  const {t} = useLanguage();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        {paddingTop: insets.top + spacing.xxl},
      ]}>
      <Scrim onDismiss={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        entering={SlideInDown.duration(ANIMATION_DURATION)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION)}
        style={[
          styles.panel,
          isTall && styles.flexible,
          {
            backgroundColor: colors.background,
            borderColor: colors.border,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}>
        <Row style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.flexible}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {isTall ? (
          <View style={styles.flexible}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.fitted}>
            {children}
          </ScrollView>
        )}
        {footer && <Row style={styles.footer}>{footer}</Row>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  header: {
    paddingStart: SCREEN_MARGIN,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  flexible: {flex: 1},
  fitted: {flexGrow: 0},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md},
});

export default SheetPanel;
