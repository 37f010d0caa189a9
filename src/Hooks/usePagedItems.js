import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { selectDataRevision } from '../Redux/ReportsSlice';
import useFocusedLoad from './useFocusedLoad';

const PAGE_SIZE = 60;

/**
 * A list that grows as it is scrolled and is reloaded after each commit. The
 * memoized `loadPage({ after, offset, limit })` resolves the next items, where
 * `after` is the last loaded item. `items` is undefined until the first page.
 */
const usePagedItems = loadPage => {
  const store = useStore();
  const [request, setRequest] = useState(null);
  const minCount = request?.loadPage === loadPage ? request.minCount : 1;

  // Pages that were loaded at the current revision are not loaded again.
  const loadAtLeast = useMemo(() => {
    let cachedList = null;
    return async count => {
      const revision = selectDataRevision(store.getState());
      let list =
        cachedList?.revision === revision
          ? cachedList
          : { loadPage, revision, items: [], hasMore: true };
      while (list.hasMore && list.items.length < count) {
        const page = await loadPage({
          after: list.items[list.items.length - 1],
          offset: list.items.length,
          limit: PAGE_SIZE,
        });
        list = {
          ...list,
          items: [...list.items, ...page],
          hasMore: page.length >= PAGE_SIZE,
        };
      }
      cachedList = list;
      return list;
    };
  }, [loadPage, store]);

  const load = useCallback(
    () => loadAtLeast(minCount),
    [loadAtLeast, minCount],
  );
  const { outcome, reload } = useFocusedLoad(load, selectDataRevision);
  const list = outcome.data?.loadPage === loadPage ? outcome.data : undefined;

  const loadMore = () => {
    if (list?.hasMore) {
      setRequest({ loadPage, minCount: list.items.length + 1 });
    }
  };

  return {
    items: list?.items,
    hasMore: list?.hasMore ?? false,
    error: outcome.error,
    loadMore,
    reload,
  };
};

export default usePagedItems;
