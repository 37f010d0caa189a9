import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { loadReport, selectSummaryRevision } from '../Redux/ReportsSlice';
import useFocusedLoad from './useFocusedLoad';

/** Keeps the report's summary in Redux current while the screen has focus. */
const useReportLoader = reportId => {
  const dispatch = useDispatch();
  const load = useCallback(
    () => dispatch(loadReport(reportId)),
    [dispatch, reportId],
  );
  const { outcome, reload } = useFocusedLoad(load, selectSummaryRevision);
  return { error: outcome.error, reload };
};

export default useReportLoader;
