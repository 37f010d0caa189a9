import { useEffect } from 'react';
import { getRowPath } from '../../../Core/Hierarchy';
import CurrentRow from '../Items/CurrentRow';
import NeighborRow from '../Items/NeighborRow';
import RowPhotos from '../Items/RowPhotos';
import usePadLayout from '../usePadLayout';
import useRunState from '../useRunState';
import RunEnd from './RunEnd';

const MAX_FOLLOWING_ROWS = 8;

/** The current row between its neighbors. `isCompact` shows one on each side. */
const RowSequence = ({ table, column, session, isCompact, onRowChange }) => {
  const { isShortWindow } = usePadLayout();
  const snapshot = useRunState(session);
  const { row, previousRow, followingRows, rowIndex, rowCount } = snapshot;
  const laterRows = isCompact ? [] : followingRows.slice(1, MAX_FOLLOWING_ROWS);
  const neighborProps = {
    table,
    column,
    currentPath: row && getRowPath(table, row),
  };

  useEffect(() => {
    onRowChange();
  }, [onRowChange, rowIndex]);

  return (
    <>
      {isShortWindow ? null : (
        <NeighborRow
          {...neighborProps}
          row={previousRow}
          label="Previous row"
          icon="chevron-up"
          placeholder={rowIndex === 0 ? 'This is the first row' : 'Loading…'}
          onSelect={session.moveToPreviousRow}
        />
      )}
      {row ? (
        <>
          <CurrentRow
            table={table}
            column={column}
            row={row}
            isTyping={snapshot.isTyping}
            isLoading={snapshot.isLoading}
          >
            {column.type === 'photo' ? (
              <RowPhotos table={table} column={column} row={row} />
            ) : null}
          </CurrentRow>
          <NeighborRow
            {...neighborProps}
            row={followingRows[0]}
            label="Next row"
            icon="chevron-down"
            placeholder={
              rowIndex === rowCount - 1 ? 'This is the last row' : 'Loading…'
            }
            onSelect={session.moveToNextRow}
          />
          {laterRows.map(laterRow => (
            <NeighborRow
              key={laterRow.id}
              {...neighborProps}
              row={laterRow}
              label="Later row"
              icon="chevron-double-down"
              onSelect={session.moveToRow}
            />
          ))}
        </>
      ) : (
        <RunEnd snapshot={snapshot} session={session} />
      )}
    </>
  );
};

export default RowSequence;
