import { selectDataRevision } from '../Redux/ReportsSlice';
import useFocusedLoad from './useFocusedLoad';

/**
 * Keeps the result of the memoized async `load` current after every commit.
 * When `load` changes, `data` is undefined until the new result arrives, unless
 * `keepsPreviousData` is set.
 */
const useStoredData = (load, { keepsPreviousData = false } = {}) => {
  const { outcome, reload } = useFocusedLoad(load, selectDataRevision);
  const isLoading = outcome.load !== load;
  return {
    data: isLoading && !keepsPreviousData ? undefined : outcome.data,
    error: isLoading ? null : outcome.error,
    isLoading,
    reload,
  };
};

export default useStoredData;
