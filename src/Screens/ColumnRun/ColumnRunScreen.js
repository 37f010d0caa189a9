import EmptyState from '../../Controls/EmptyState';
import Screen from '../../Controls/Screen';
import TableGate from '../../Controls/TableGate';
import { getRunnableColumns } from '../../Core/RunColumns';
import ColumnRun from './ColumnRun';

const ColumnRunScreen = ({ route }) => {
  const {
    reportId,
    tableId,
    columnId,
    hierarchyValues = [],
    rowId,
    skipsFilled,
  } = route.params;

  const renderRun = table => {
    const column = getRunnableColumns(table).find(({ id }) => id === columnId);
    return column ? (
      <ColumnRun
        table={table}
        column={column}
        hierarchyValues={hierarchyValues}
        start={{ rowId, skipsFilled }}
      />
    ) : (
      <Screen title="Column run">
        <EmptyState
          icon="lock-outline"
          title="This column can’t be entered here"
          hint="It has been locked, deleted or moved into the hierarchy. Go back and choose another."
        />
      </Screen>
    );
  };

  return (
    <TableGate reportId={reportId} tableId={tableId} title="Column run">
      {renderRun}
    </TableGate>
  );
};

export default ColumnRunScreen;
