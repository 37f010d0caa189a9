import { useMemo, useState } from 'react';
import AppList from '../../../Controls/AppList';
import KeyboardSpacer from '../../../Controls/KeyboardSpacer';

// FlashList lays out every index that it is given, in one JS block.
const INDEX_BATCH_SIZE = 2000;
const END_THRESHOLD_SCREENS = 10;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

/** A FlashList of `itemCount` indexes, whose owner loads the visible items. */
const WindowedList = ({
  itemCount,
  onFirstVisibleIndexChange,
  ...listProps
}) => {
  const [indexLimit, setIndexLimit] = useState(INDEX_BATCH_SIZE);
  const length = Math.min(itemCount, indexLimit);
  const indexes = useMemo(
    () => Array.from({ length }, (_, index) => index),
    [length],
  );

  const handleViewableItemsChanged = ({ viewableItems }) => {
    if (viewableItems.length > 0) {
      onFirstVisibleIndexChange(viewableItems[0].index);
    }
  };

  return (
    <AppList
      data={indexes}
      keyExtractor={String}
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReachedThreshold={END_THRESHOLD_SCREENS}
      onEndReached={() => setIndexLimit(length + INDEX_BATCH_SIZE)}
      ListFooterComponent={KeyboardSpacer}
      {...listProps}
    />
  );
};

export default WindowedList;
