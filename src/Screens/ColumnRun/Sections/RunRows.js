import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getRowPath } from '../../../Core/Hierarchy';
import CurrentRow from '../Items/CurrentRow';
import NeighborRow from '../Items/NeighborRow';
import RowPhotos from '../Items/RowPhotos';
import { KEY_GAP } from '../usePadLayout';
import RunEnd from './RunEnd';
import useRunState from '../useRunState';

const MAX_FOLLOWING_ROWS = 8;

/** The current row between its neighbors. It scrolls so that the pad never does. */
const RunRows = ({ table, column, session }) => {
  const snapshot = useRunState(session);
  const { row, previousRow, followingRows, rowIndex, rowCount } = snapshot;
  const listRef = useRef(null);
  const isScrolledRef = useRef(false);
  // The number pad leaves room for one row on each side.
  const isCompact = column.type === 'number';
  const laterRows = isCompact ? [] : followingRows.slice(1, MAX_FOLLOWING_ROWS);
  const neighborProps = {
    table,
    column,
    currentPath: row && getRowPath(table, row),
  };

  const handleScroll = event => {
    isScrolledRef.current = event.nativeEvent.contentOffset.y > 0;
  };

  useEffect(() => {
    if (isScrolledRef.current) {
      listRef.current.scrollTo({ y: 0, animated: false });
    }
  }, [rowIndex]);

  return (
    <ScrollView
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, isCompact && styles.stretched]}
      onScroll={handleScroll}
    >
      <NeighborRow
        {...neighborProps}
        row={previousRow}
        label="Previous row"
        icon="chevron-up"
        placeholder={rowIndex === 0 ? 'This is the first row' : 'Loading…'}
        onSelect={session.moveToPreviousRow}
      />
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
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: KEY_GAP },
  stretched: { flexGrow: 1 },
});

export default memo(RunRows);
