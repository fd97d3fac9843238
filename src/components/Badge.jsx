import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const TONE_COLORS = {
  accent: {fill: 'accentSurface', content: 'accent'},
  danger: {fill: 'dangerSurface', content: 'danger'},
  warning: {fill: 'warningSurface', content: 'warning'},
  muted: {fill: 'surface', content: 'textSecondary'},
  neutral: {fill: 'surface', content: 'textPrimary'},
  plain: {fill: 'background', content: 'textPrimary'},
};

/** label, if given, is spoken instead of title. */
function Badge({
  title,
  label,
  icon,
  iconColor,
  isIconFilled,
  tone = 'neutral',
}) {
  const {colors} = useTheme();
  const {fill, content} = TONE_COLORS[tone];

  return (
    <Row
      gap="xs"
      role={label && 'img'}
      aria-label={label}
      accessible={Boolean(label)}
      style={[styles.badge, {backgroundColor: colors[fill]}]}>
      {icon && (
        <Icon
          glyph={icon}
          size={14}
          color={iconColor ?? content}
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant="detail"
        weight="medium"
        color={content}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
  title: {flexShrink: 1},
});

export default Badge;
