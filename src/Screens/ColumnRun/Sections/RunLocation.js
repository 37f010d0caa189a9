import { memo } from 'react';
import useRememberLocation from '../../../Hooks/useRememberLocation';
import { formatPosition } from '../RunTexts';
import useRunState from '../useRunState';

/** Renders nothing. Keeps the current row as the target of Home's Continue. */
const RunLocation = ({ table, column, hierarchyValues, session }) => {
  const rowId = useRunState(session, state => state.row?.id);
  const skipsFilled = useRunState(session, state => state.skipsFilled);
  const position = useRunState(session, formatPosition);

  useRememberLocation(
    'ColumnRun',
    {
      reportId: table.reportId,
      tableId: table.id,
      hierarchyValues,
      columnId: column.id,
      rowId,
      skipsFilled,
    },
    `${column.name}, row ${position}`,
  );
  return null;
};

export default memo(RunLocation);
