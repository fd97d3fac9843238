import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';

/** The fixed action bar of a stack screen; its children form a row. */
function BottomBar({children}) {
  const insets = useSafeAreaInsets();
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom + spacing.md,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});

export default BottomBar;
