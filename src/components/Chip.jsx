import {StyleSheet} from 'react-native';
import {spacing} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Selectable from './Selectable';

function Chip({
  title,
  label,
  role = 'button',
  leading,
  trailingIcon,
  isSelected = false,
  onPress,
}) {
  const color = isSelected ? 'accent' : 'textPrimary';

  return (
    <Selectable
      role={role}
      label={label ?? title}
      isSelected={isSelected}
      onPress={() => onPress()}
      style={styles.chip}>
      {leading}
      <AppText
        variant="label"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {trailingIcon && <Icon glyph={trailingIcon} size={16} color={color} />}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: 260,
    paddingHorizontal: spacing.md,
  },
  title: {flexShrink: 1},
});

export default Chip;
