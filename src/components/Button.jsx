import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: {fill: 'accent', border: 'accent', content: 'onAccent'},
  secondary: {fill: 'transparent', border: 'border', content: 'accent'},
  tinted: {fill: 'accentSurface', border: 'accentSurface', content: 'accent'},
  danger: {fill: 'dangerFill', border: 'dangerFill', content: 'white'},
  dangerOutline: {fill: 'transparent', border: 'border', content: 'danger'},
};
const DISABLED_COLORS = {
  fill: 'surface',
  border: 'border',
  content: 'textDisabled',
};

function Button({
  title,
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  const {fill, border, content} = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label ?? title}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        isFlexible && styles.flexible,
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon glyph={icon} size={18} color={content} />}
      <AppText
        weight="semibold"
        color={content}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  flexible: {flex: 1},
  title: {flexShrink: 1},
});

export default Button;
