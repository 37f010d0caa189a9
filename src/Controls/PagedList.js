import usePagedItems from '../Hooks/usePagedItems';
import AppList from './AppList';
import Divider from './Divider';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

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
    <AppList
      data={items ?? []}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={hasMore ? <LoadingState /> : null}
      onEndReachedThreshold={2}
      onEndReached={loadMore}
      {...listProps}
    />
  );
};

export default PagedList;
