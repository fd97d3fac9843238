import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/metrics';

/** The app's arch motif, with its children standing on the floor. */
function Arch({width, height, radius = width / 2, style, children}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.arch,
        {
          width,
          height,
          borderTopLeftRadius: radius,
          borderTopRightRadius: radius,
          backgroundColor: colors.accentSurface,
        },
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
  },
});

export default Arch;
