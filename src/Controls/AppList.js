import { FlashList } from '@shopify/flash-list';

// Otherwise a new first item would be inserted above the visible area.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/** A FlashList that keeps its scroll offset when `data` changes. */
const AppList = listProps => (
  <FlashList
    maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
    {...listProps}
  />
);

export default AppList;
