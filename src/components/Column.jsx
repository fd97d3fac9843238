import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';

/** gap is a spacing name; isInset adds the horizontal screen margin. */
function Column({
  gap,
  align,
  isFlexible = false,
  isInset = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        {gap: spacing[gap], alignItems: align},
        isFlexible && styles.flexible,
        isInset && styles.inset,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  inset: {paddingHorizontal: SCREEN_MARGIN},
});

export default Column;
