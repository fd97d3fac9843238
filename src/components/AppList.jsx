import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/metrics';

const NO_POSITION_MAINTENANCE = {disabled: true};

const getRecordId = record => record.id;

/**
 * A virtualized, vertical, single-column list of records that have an id.
 * It returns to the top when resetKey changes, and scrolls to focusedIndex if it is given.
 */
function AppList({resetKey, focusedIndex = -1, ...listProps}) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [resetKey]);

  useEffect(() => {
    if (hasLoaded && focusedIndex >= 0) {
      listRef.current.scrollToIndex({index: focusedIndex, viewPosition: 0.5});
    }
  }, [hasLoaded, focusedIndex, resetKey]);

  return (
    <FlashList
      ref={listRef}
      onLoad={() => setHasLoaded(true)}
      keyExtractor={getRecordId}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      contentContainerStyle={{paddingBottom: insets.bottom + spacing.xl}}
      {...listProps}
    />
  );
}

export default AppList;
