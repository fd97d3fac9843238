import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {SlideInDown, SlideOutDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {useDragToDismiss} from '../hooks/useDragToDismiss';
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
  const {gesture, dragStyle} = useDragToDismiss(onClose);
  const heightStyle = isTall ? styles.flexible : styles.shrinkable;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        {paddingTop: insets.top + spacing.xxl},
      ]}>
      <Scrim onDismiss={onClose} />
      {/* The slide and the drag each need their own view, because both set its position. */}
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        entering={SlideInDown.duration(ANIMATION_DURATION)}
        exiting={SlideOutDown.duration(ANIMATION_DURATION)}
        style={heightStyle}>
        <Animated.View
          style={[
            styles.panel,
            heightStyle,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom + spacing.md,
            },
            dragStyle,
          ]}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <View style={[styles.handle, {backgroundColor: colors.track}]} />
              <Row style={styles.header}>
                <AppText
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  style={styles.flexible}>
                  {title}
                </AppText>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          {isTall ? (
            <View style={styles.flexible}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.fitted}>
              {children}
            </ScrollView>
          )}
          {footer && <Row style={styles.footer}>{footer}</Row>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'flex-end'},
  panel: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
  },
  header: {
    paddingStart: SCREEN_MARGIN,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.sm,
  },
  flexible: {flex: 1},
  shrinkable: {flexShrink: 1},
  fitted: {flexGrow: 0},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md},
});

export default SheetPanel;
