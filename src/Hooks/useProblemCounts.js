import { useCallback } from 'react';
import useControllers from './useControllers';
import useStoredData from './useStoredData';

/** The live result of `countProblems`. `hierarchyValues` must be a stable array. */
const useProblemCounts = ({ reportId, tableId, hierarchyValues }) => {
  const { problems } = useControllers();
  const { data: counts, ...loadState } = useStoredData(
    useCallback(
      () => problems.countProblems({ reportId, tableId, hierarchyValues }),
      [problems, reportId, tableId, hierarchyValues],
    ),
    { keepsPreviousData: true },
  );
  return { counts, ...loadState };
};

export default useProblemCounts;
