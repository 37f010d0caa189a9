import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import EmptyState from '../../Controls/EmptyState';
import LoadingScreen from '../../Controls/LoadingScreen';
import Screen from '../../Controls/Screen';
import { buildPath } from '../../Core/Hierarchy';
import useSaveToasts from '../../Hooks/useSaveToasts';
import useUndo from '../../Hooks/useUndo';
import { formatShortScope } from '../../Utils/ActionDescriptions';
import { hideToast } from '../../Utils/Toasts';
import RunPad from './Pads/RunPad';
import TextPad from './Pads/TextPad';
import RunCamera from './Sections/RunCamera';
import RunLocation from './Sections/RunLocation';
import RunRows from './Sections/RunRows';
import RunStatus from './Sections/RunStatus';
import usePadLayout from './usePadLayout';
import useRunSession from './useRunSession';
import useRunState from './useRunState';

const ColumnRun = ({ table, column, hierarchyValues, start }) => {
  const { id: tableId, reportId } = table;
  const path = buildPath(hierarchyValues);
  const isFocused = useIsFocused();
  const { isShortWindow } = usePadLayout();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { canUndo, undoLastAction } = useUndo(reportId, {
    ignoresCellSaves: true,
  });
  const session = useRunSession({
    table,
    column,
    path,
    start,
    isSuspended: isCameraOpen || !isFocused,
  });
  const isOpen = useRunState(session, state => state.isOpen);
  const loadError = useRunState(session, state => state.loadError);
  const isEmpty = useRunState(session, state => state.rowCount === 0);
  const isAtStart = useRunState(session, state => state.rowIndex === 0);
  const isAtEnd = useRunState(session, state => state.row === undefined);
  const hasEntries = useRunState(session, state => state.hasEntries);
  const runProps = { table, column, session };
  const location = (
    <RunLocation {...runProps} hierarchyValues={hierarchyValues} />
  );
  const titleProps = {
    title: column.name,
    subtitle: formatShortScope(table, hierarchyValues),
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

  const handleOpenCamera = useCallback(() => setIsCameraOpen(true), []);

  const handleUndo = () =>
    session.canUndoEntry() ? session.undoEntry() : undoEarlierAction();

  // The Undo button of the tree's last toast would cover the skip checkbox.
  useEffect(() => {
    hideToast();
  }, []);
  useSaveToasts();

  if (isCameraOpen && isAtEnd) {
    setIsCameraOpen(false);
  }
  if (loadError || !isOpen) {
    return (
      <LoadingScreen
        {...titleProps}
        error={loadError}
        onRetry={session.retryLoad}
      />
    );
  }
  if (isEmpty) {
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
  if (isCameraOpen) {
    return (
      <>
        {location}
        <RunCamera
          {...runProps}
          isActive={isFocused}
          onClose={() => setIsCameraOpen(false)}
        />
      </>
    );
  }
  return (
    <Screen
      {...titleProps}
      actions={[
        {
          icon: 'arrow-collapse-up',
          label: 'Go to the first row',
          isDisabled: isAtStart,
          onPress: session.moveToFirstRow,
        },
        {
          icon: 'undo',
          label: 'Undo last entry',
          isDisabled: !hasEntries && !canUndo,
          onPress: handleUndo,
        },
      ]}
      footer={column.type === 'text' && !isAtEnd && <TextPad {...runProps} />}
    >
      {location}
      {isShortWindow ? null : <RunStatus session={session} />}
      <RunRows {...runProps} />
      {column.type === 'text' ? null : (
        <RunPad {...runProps} onOpenCamera={handleOpenCamera} />
      )}
    </Screen>
  );
};

export default ColumnRun;
