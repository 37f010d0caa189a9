import {
  selectDataRevision,
  selectSummaryRevision,
} from '../Redux/ReportsSlice';
import useFocusedLoad from './useFocusedLoad';

/**
 * Keeps the result of the memoized async `load` current after every commit.
 * When `load` changes, `data` is undefined until the new result arrives, unless
 * `keepsPreviousData` is set. With `ignoresCellSaves`, an autosave does not reload.
 */
const useStoredData = (
  load,
  { keepsPreviousData = false, ignoresCellSaves = false } = {},
) => {
  const { outcome, reload } = useFocusedLoad(
    load,
    ignoresCellSaves ? selectSummaryRevision : selectDataRevision,
  );
  const isLoading = outcome.load !== load;
  return {
    data: isLoading && !keepsPreviousData ? undefined : outcome.data,
    error: isLoading ? null : outcome.error,
    isLoading,
    reload,
  };
};

export default useStoredData;
