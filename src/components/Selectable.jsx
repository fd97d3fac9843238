import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, TOUCH_TARGET} from '../theme/metrics';
import Touchable from './Touchable';

/** An outlined control that takes the accent when selected. role is 'radio', 'checkbox' or 'button'. */
function Selectable({
  role = 'radio',
  isSelected = false,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.control,
        isSelected
          ? {backgroundColor: colors.accentSurface, borderColor: colors.accent}
          : {borderColor: colors.border},
        style,
      ]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});

export default Selectable;
