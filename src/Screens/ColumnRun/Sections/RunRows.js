import { memo, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KEY_GAP } from '../usePadLayout';
import RowSequence from './RowSequence';

/** The area of the run's rows. It scrolls so that the pad never does. */
const RunRows = ({ table, column, session }) => {
  const listRef = useRef(null);
  const isScrolledRef = useRef(false);
  // The number pad leaves room for one row on each side.
  const isCompact = column.type === 'number';

  const handleScroll = event => {
    isScrolledRef.current = event.nativeEvent.contentOffset.y > 0;
  };

  const handleRowChange = useCallback(() => {
    if (isScrolledRef.current) {
      listRef.current.scrollTo({ y: 0, animated: false });
    }
  }, []);

  return (
    <ScrollView
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, isCompact && styles.stretched]}
      onScroll={handleScroll}
    >
      <RowSequence
        table={table}
        column={column}
        session={session}
        isCompact={isCompact}
        onRowChange={handleRowChange}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: KEY_GAP, paddingHorizontal: KEY_GAP },
  stretched: { flexGrow: 1 },
});

export default memo(RunRows);
