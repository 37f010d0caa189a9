import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import EmptyState from '../../Controls/EmptyState';
import LoadingScreen from '../../Controls/LoadingScreen';
import RowReviewSheet from '../../Controls/RowReviewSheet';
import Screen from '../../Controls/Screen';
import { getRowLabel } from '../../Core/Labels';
import useAutosave from '../../Hooks/useAutosave';
import useNextMissing from '../../Hooks/useNextMissing';
import useRememberLocation from '../../Hooks/useRememberLocation';
import useSaveReview from '../../Hooks/useSaveReview';
import useSaveToasts from '../../Hooks/useSaveToasts';
import useUndo from '../../Hooks/useUndo';
import { formatInteger } from '../../Utils/Format';
import FieldList from './Sections/FieldList';
import RowFooter from './Sections/RowFooter';
import RowHeader from './Sections/RowHeader';
import useOpenRow from './useOpenRow';
import useRowMenu from './useRowMenu';

const formatPosition = ({ rowIndex, siblingCount }) =>
  `Row ${formatInteger(rowIndex + 1)} of ${formatInteger(siblingCount)}`;

const RowEditorScreen = ({ navigation, route }) => {
  const { reportId, tableId, rowId } = route.params;
  const { openRow, error, reload } = useOpenRow({ reportId, tableId, rowId });
  const { flushEdits } = useAutosave();
  const { findNextMissing } = useNextMissing();
  const { canUndo, undoLastAction, undoAction } = useUndo(reportId);
  const saveReview = useSaveReview(undoAction);
  // The status that the open review sheet started with.
  const [sheetStatus, setSheetStatus] = useState(null);
  // The `{ rowId, columnId }` after which Next missing searches.
  const cursorRef = useRef(null);
  const label = openRow && getRowLabel(openRow.table, openRow.row);

  const handleVisit = useCallback(cursor => {
    cursorRef.current = cursor;
  }, []);

  const handleOpenRow = siblingId =>
    navigation.setParams({
      tableId: openRow.table.id,
      rowId: siblingId,
      columnId: undefined,
    });

  const handleNextMissing = async () => {
    const after = cursorRef.current;
    const cellIds = await findNextMissing({ reportId, tableId, after });
    if (cellIds !== null) {
      navigation.setParams(cellIds);
    }
  };

  const markRow = review =>
    saveReview({ tableId: openRow.table.id, rowId: openRow.row.id, review });

  const openRowMenu = useRowMenu({
    onApprove: () => markRow({ status: 'approved', note: '' }),
    onRedo: () => setSheetStatus('redo'),
    onEditReview: () => setSheetStatus(openRow.row.review.status),
    undoAction,
  });

  useSaveToasts();
  useRememberLocation('RowEditor', { reportId, tableId, rowId }, label);
  useFocusEffect(useCallback(() => () => flushEdits(), [flushEdits]));
  useEffect(() => {
    cursorRef.current = route.params;
    flushEdits();
  }, [route.params, flushEdits]);

  if (error || openRow === null) {
    return <LoadingScreen title="Row" error={error} onRetry={reload} />;
  }
  if (openRow.row.isDeleted) {
    return (
      <Screen title={label}>
        <EmptyState
          icon="table-row-remove"
          title="This row is no longer in the table"
          hint="Go back and choose another."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={label}
      subtitle={formatPosition(openRow)}
      actions={[
        {
          icon: 'undo',
          label: 'Undo last change',
          isDisabled: !canUndo,
          onPress: undoLastAction,
        },
        {
          icon: 'dots-vertical',
          label: 'Row actions',
          onPress: () => openRowMenu(openRow),
        },
      ]}
      footer={
        <RowFooter
          previousRowId={openRow.previousRow?.id}
          nextRowId={openRow.nextRowId}
          onOpenRow={handleOpenRow}
          onNextMissing={handleNextMissing}
        />
      }
    >
      <RowHeader table={openRow.table} row={openRow.row} />
      <FieldList
        key={openRow.table.id}
        openRow={openRow}
        target={route.params}
        onVisit={handleVisit}
        onRedoDone={() => markRow(null)}
      />
      {sheetStatus ? (
        <RowReviewSheet
          table={openRow.table}
          row={openRow.row}
          initialStatus={sheetStatus}
          onUndo={undoAction}
          onClosed={() => setSheetStatus(null)}
        />
      ) : null}
    </Screen>
  );
};

export default RowEditorScreen;
