import { FlashList } from '@shopify/flash-list';
import usePagedItems from '../Hooks/usePagedItems';
import Divider from './Divider';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

// Otherwise a new first item would be inserted above the visible area.
const CONTENT_POSITION_OPTIONS = { disabled: true };

/**
 * A list of stored items that loads as it scrolls. `loadPage` is that of
 * `usePagedItems`, and the remaining props go to the FlashList.
 */
const PagedList = ({ loadPage, emptyState, ...listProps }) => {
  const { items, hasMore, error, loadMore, reload } = usePagedItems(loadPage);

  const renderPlaceholder = () => {
    if (error) {
      return <ErrorState error={error} onRetry={reload} />;
    }
    return items === undefined ? <LoadingState /> : emptyState;
  };

  return (
    <FlashList
      data={items ?? []}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={hasMore ? <LoadingState /> : null}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      onEndReachedThreshold={2}
      onEndReached={loadMore}
      {...listProps}
    />
  );
};

export default PagedList;
