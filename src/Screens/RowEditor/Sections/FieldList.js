import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppList from '../../../Controls/AppList';
import FormScrollView from '../../../Controls/FormScrollView';
import SectionTitle from '../../../Controls/SectionTitle';
import { getHierarchyColumns } from '../../../Core/Columns';
import useLatestCallback from '../../../Hooks/useLatestCallback';
import { SPACING } from '../../../Themes/Metrics';
import RowField from '../Items/RowField';
import RowNotices from './RowNotices';

// About half a screen of fields is mounted on each side of the visible ones.
const DRAW_DISTANCE = 400;

/** Filled hierarchy columns come last, because the header shows their values. */
const arrangeColumns = (table, hierarchyValues) => {
  const locationColumns = getHierarchyColumns(table).filter(
    (_column, level) => hierarchyValues[level] !== '',
  );
  const dataColumns = table.columns.filter(
    column => !locationColumns.includes(column),
  );
  return {
    columns: [...dataColumns, ...locationColumns],
    firstLocationColumn: locationColumns[0],
  };
};

/**
 * `target` is the route's params. Whenever they change and name a column of
 * this row, the list scrolls to its field and focuses it.
 */
const FieldList = ({ openRow, target, onVisit, onRedoDone }) => {
  const { table, row, previousRow, siblingGroup } = openRow;
  const listRef = useRef(null);
  const [inputsByColumnId] = useState(() => new Map());
  const [isLoaded, setIsLoaded] = useState(false);
  const { columns, firstLocationColumn } = useMemo(
    () => arrangeColumns(table, siblingGroup.hierarchyValues),
    [table, siblingGroup.hierarchyValues],
  );
  const targetColumnId = target.rowId === row.id ? target.columnId : undefined;

  const handleInputRef = useCallback(
    (columnId, input) => {
      inputsByColumnId.set(columnId, input);
    },
    [inputsByColumnId],
  );

  const revealField = useLatestCallback(async columnId => {
    const index = columns.findIndex(column => column.id === columnId);
    if (index === -1) {
      return;
    }
    await listRef.current.scrollToIndex({ index, animated: false });
    const input = inputsByColumnId.get(columnId);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
    }
  });

  useEffect(() => {
    if (isLoaded) {
      revealField(targetColumnId);
    }
  }, [isLoaded, target, targetColumnId, revealField]);

  // A new `renderItem` would render every mounted item.
  const renderField = useCallback(
    ({ item: column }) => (
      <View style={styles.item}>
        {column === firstLocationColumn ? (
          <SectionTitle title="Location" hint="Changing these moves the row." />
        ) : null}
        <RowField
          // A recycled input would carry its focus over to another column.
          key={column.id}
          table={table}
          row={row}
          previousRow={previousRow}
          column={column}
          isHighlighted={column.id === targetColumnId}
          onInputRef={handleInputRef}
          onVisit={onVisit}
        />
      </View>
    ),
    [
      table,
      row,
      previousRow,
      firstLocationColumn,
      targetColumnId,
      handleInputRef,
      onVisit,
    ],
  );

  return (
    <AppList
      ref={listRef}
      testID="row-fields"
      data={columns}
      keyExtractor={column => column.id}
      renderItem={renderField}
      renderScrollComponent={FormScrollView}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <RowNotices row={row} style={styles.notice} onRedoDone={onRedoDone} />
      }
      onLoad={() => setIsLoaded(true)}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 0, padding: 0 },
  item: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  notice: { marginTop: SPACING.md, marginHorizontal: SPACING.md },
});

export default FieldList;
