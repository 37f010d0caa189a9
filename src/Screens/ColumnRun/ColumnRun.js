import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import EmptyState from '../../Controls/EmptyState';
import ErrorState from '../../Controls/ErrorState';
import LoadingState from '../../Controls/LoadingState';
import Screen from '../../Controls/Screen';
import { buildPath } from '../../Core/Hierarchy';
import useRememberLocation from '../../Hooks/useRememberLocation';
import useSaveToasts from '../../Hooks/useSaveToasts';
import useUndo from '../../Hooks/useUndo';
import { formatNodePath } from '../../Utils/ActionDescriptions';
import { hideToast } from '../../Utils/Toasts';
import RunPad from './Pads/RunPad';
import TextPad from './Pads/TextPad';
import { formatPosition } from './RunTexts';
import RunCamera from './Sections/RunCamera';
import RunRows from './Sections/RunRows';
import RunStatus from './Sections/RunStatus';
import useRunSession from './useRunSession';

const ColumnRun = ({ table, column, hierarchyValues, start }) => {
  const { id: tableId, reportId } = table;
  const path = buildPath(hierarchyValues);
  const isFocused = useIsFocused();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { canUndo, undoLastAction } = useUndo(reportId);
  const [snapshot, session] = useRunSession({
    table,
    column,
    path,
    start,
    isSuspended: isCameraOpen || !isFocused,
  });
  const { isOpen, loadError, row, rowCount, skipsFilled } = snapshot;
  const runProps = { table, column, snapshot, session };
  const titleProps = {
    title: column.name,
    subtitle: formatNodePath(hierarchyValues.slice(-2)) || table.name,
  };

  /** A change from before this run may be anywhere, so it is confirmed first. */
  const undoEarlierAction = async () => {
    const action = await undoLastAction();
    const isInRun =
      action?.tableId === tableId &&
      action.column?.id === column.id &&
      buildPath(action.hierarchyValues).startsWith(path);
    if (isInRun) {
      session.moveToRow(action.change.rowId);
    }
  };

  const handleUndo = () =>
    session.canUndoEntry() ? session.undoEntry() : undoEarlierAction();

  // The Undo button of the tree's last toast would cover the skip checkbox.
  useEffect(() => {
    hideToast();
  }, []);
  useSaveToasts();
  useRememberLocation(
    'ColumnRun',
    {
      reportId,
      tableId,
      hierarchyValues,
      columnId: column.id,
      rowId: row?.id,
      skipsFilled,
    },
    isOpen ? `${column.name}, row ${formatPosition(snapshot)}` : '',
  );

  if (isCameraOpen && !row) {
    setIsCameraOpen(false);
  }
  if (loadError || !isOpen) {
    return (
      <Screen {...titleProps}>
        {loadError ? (
          <ErrorState error={loadError} onRetry={session.retryLoad} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (rowCount === 0) {
    return (
      <Screen {...titleProps}>
        <EmptyState
          icon="table-row"
          title="No rows here"
          hint="Go back, and add rows or fibers first."
        />
      </Screen>
    );
  }
  if (isCameraOpen && row) {
    return (
      <RunCamera
        {...runProps}
        isActive={isFocused}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  }
  return (
    <Screen
      {...titleProps}
      actions={[
        {
          icon: 'arrow-collapse-up',
          label: 'Go to the first row',
          isDisabled: snapshot.rowIndex === 0,
          onPress: session.moveToFirstRow,
        },
        {
          icon: 'undo',
          label: 'Undo last entry',
          isDisabled: !snapshot.hasEntries && !canUndo,
          onPress: handleUndo,
        },
      ]}
      footer={column.type === 'text' && row && <TextPad {...runProps} />}
    >
      <RunStatus
        rowIndex={snapshot.rowIndex}
        rowCount={rowCount}
        blankCount={snapshot.blankCount}
        outOfRangeCount={snapshot.outOfRangeCount}
        skipsFilled={skipsFilled}
        session={session}
      />
      <RunRows {...runProps} />
      {column.type === 'text' ? null : (
        <RunPad {...runProps} onOpenCamera={() => setIsCameraOpen(true)} />
      )}
    </Screen>
  );
};

export default ColumnRun;
