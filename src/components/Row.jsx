import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';

/** gap is a spacing name. */
function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapped = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        {gap: spacing[gap], alignItems: align, justifyContent: justify},
        isWrapped && styles.wrapped,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapped: {flexWrap: 'wrap'},
});

export default Row;
