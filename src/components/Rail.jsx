import {Children} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';
import Deferred from './Deferred';

/** A short horizontal list that runs to the screen's edges. The items after the first visibleCount mount in a background render. */
function Rail({gap = 'md', visibleCount = 5, children}) {
  const {direction} = useLanguage();
  const items = Children.toArray(children);

  return (
    <ScrollView
      // The native scroll offset does not follow a change of direction.
      key={direction}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={[styles.content, {gap: spacing[gap]}]}>
      {items.slice(0, visibleCount)}
      <Deferred>{items.slice(visibleCount)}</Deferred>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {flexGrow: 0, flexShrink: 0},
  content: {paddingHorizontal: SCREEN_MARGIN},
});

export default Rail;
