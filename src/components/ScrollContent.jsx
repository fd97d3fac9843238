import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';

/** The scrolling body of a screen; gap is a spacing name and isInset adds the screen margin. */
function ScrollContent({gap = 'lg', isInset = false, ...scrollProps}) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isInset && styles.inset,
        {gap: spacing[gap], paddingBottom: insets.bottom + spacing.xl},
      ]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  inset: {paddingHorizontal: SCREEN_MARGIN},
});

export default ScrollContent;
