import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

function IconButton({
  icon,
  label,
  color,
  isDisabled = false,
  onPress,
  style,
  ...iconProps
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon
        glyph={icon}
        color={isDisabled ? 'textDisabled' : color}
        {...iconProps}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
