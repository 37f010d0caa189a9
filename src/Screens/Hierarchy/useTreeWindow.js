import { Mutex } from 'async-mutex';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import useControllers from '../../Hooks/useControllers';
import useStoredData from '../../Hooks/useStoredData';
import { selectDataRevision } from '../../Redux/ReportsSlice';

// The window moves in steps, and reaches at least one step beyond the screen.
const WINDOW_STEP = 20;
const WINDOW_SIZE = 4 * WINDOW_STEP;

/** Loads one window at a time, and skips a request that a newer one replaced. */
const createWindowLoader = (tree, store) => {
  const mutex = new Mutex();
  let current = {};

  return (table, filter, request) => {
    mutex.cancel();
    return mutex.runExclusive(async () => {
      const revision = selectDataRevision(store.getState());
      if (
        current.table !== table ||
        current.filter !== filter ||
        current.revision !== revision
      ) {
        current = {
          table,
          filter,
          revision,
          reader: tree.createListReader(table, filter),
        };
      }
      return { ...(await current.reader.loadWindow(request)), table, filter };
    });
  };
};

/**
 * The items around the visible part of the list, for the memoized `filter`.
 * `treeWindow` keeps its last value while the next one loads, and carries the
 * `table` and `filter` that it was loaded for.
 */
const useTreeWindow = (table, filter, expandedNodes) => {
  const { tree } = useControllers();
  const store = useStore();
  const loadWindow = useMemo(
    () => createWindowLoader(tree, store),
    [tree, store],
  );
  const filterKey = JSON.stringify(filter);
  const [position, setPosition] = useState({ filterKey, startIndex: 0 });
  const startIndex = position.filterKey === filterKey ? position.startIndex : 0;

  const {
    data: treeWindow,
    error,
    reload,
  } = useStoredData(
    useCallback(
      () =>
        loadWindow(table, filter, {
          expandedNodes,
          startIndex,
          limit: WINDOW_SIZE,
        }),
      [loadWindow, table, filter, expandedNodes, startIndex],
    ),
    { keepsPreviousData: true },
  );

  const moveWindow = firstVisibleIndex => {
    const stepCount = Math.max(
      0,
      Math.floor(firstVisibleIndex / WINDOW_STEP) - 1,
    );
    if (
      treeWindow.filter === filter &&
      stepCount * WINDOW_STEP !== startIndex
    ) {
      setPosition({ filterKey, startIndex: stepCount * WINDOW_STEP });
    }
  };

  return { treeWindow, error, reload, moveWindow };
};

export default useTreeWindow;
