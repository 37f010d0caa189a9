import { memo } from 'react';
import useRememberLocation from '../../../Hooks/useRememberLocation';
import { formatPosition } from '../RunTexts';
import useRunState from '../useRunState';

/** Renders nothing. Keeps the current row as the target of Home's Continue. */
const RunLocation = ({ table, column, hierarchyValues, session }) => {
  const snapshot = useRunState(session);

  useRememberLocation(
    'ColumnRun',
    {
      reportId: table.reportId,
      tableId: table.id,
      hierarchyValues,
      columnId: column.id,
      rowId: snapshot.row?.id,
      skipsFilled: snapshot.skipsFilled,
    },
    `${column.name}, row ${formatPosition(snapshot)}`,
  );
  return null;
};

export default memo(RunLocation);
