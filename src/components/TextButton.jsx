import {StyleSheet} from 'react-native';
import {spacing, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function TextButton({title, label, icon, color = 'accent', onPress, style}) {
  return (
    <Touchable
      label={label ?? title}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      {icon && <Icon glyph={icon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  title: {flexShrink: 1},
});

export default TextButton;
