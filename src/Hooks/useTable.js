import { shallowEqual, useSelector } from 'react-redux';
import { selectTableDefinition } from '../Redux/ReportsSlice';
import useReportLoader from './useReportLoader';

/**
 * The table and its columns; `table` is undefined until it has loaded. Its
 * identity is stable across cell edits: `selectTableTotals` has the completion.
 */
const useTable = ({ reportId, tableId }) => ({
  ...useReportLoader(reportId),
  table: useSelector(
    state => selectTableDefinition(state, { reportId, tableId }),
    shallowEqual,
  ),
});

export default useTable;
