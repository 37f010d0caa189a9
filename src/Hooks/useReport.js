import { useSelector } from 'react-redux';
import { selectReport } from '../Redux/ReportsSlice';
import useReportLoader from './useReportLoader';

/** The report's live summary; `report` is undefined until it has loaded. */
const useReport = reportId => ({
  ...useReportLoader(reportId),
  report: useSelector(state => selectReport(state, reportId)),
});

export default useReport;
