import { useSelector } from 'react-redux';
import { AppError } from '../Core/AppError';
import useTable from '../Hooks/useTable';
import { selectReport } from '../Redux/ReportsSlice';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import Screen from './Screen';

/** A loading or error screen until it can render `children(table, reportName)`. */
const TableGate = ({ reportId, tableId, title, children }) => {
  const { table, error, reload } = useTable({ reportId, tableId });
  const reportName = useSelector(state => selectReport(state, reportId)?.name);

  if (error) {
    return (
      <Screen title={title}>
        <ErrorState error={error} onRetry={reload} />
      </Screen>
    );
  }
  if (table) {
    return children(table, reportName);
  }
  return (
    <Screen title={title}>
      {reportName === undefined ? (
        <LoadingState />
      ) : (
        <ErrorState error={new AppError('recordMissing', { tableId })} />
      )}
    </Screen>
  );
};

export default TableGate;
