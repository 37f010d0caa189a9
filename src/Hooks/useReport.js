import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectReport } from '../Redux/ReportsSlice';
import useReportLoader from './useReportLoader';

/**
 * The report's live summary; `report` is undefined until it has loaded. A
 * screen without focus keeps its last summary, so that a save does not render it.
 */
const useReport = reportId => {
  const isFocused = useIsFocused();
  return {
    ...useReportLoader(reportId),
    report: useSelector(
      state => selectReport(state, reportId),
      (previous, next) =>
        previous === next || (!isFocused && previous !== undefined),
    ),
  };
};

export default useReport;
