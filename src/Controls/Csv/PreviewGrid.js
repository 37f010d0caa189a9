import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { normalizeName } from '../../Core/Text';
import useStyles from '../../Hooks/useStyles';
import AppText from '../AppText';

const MAX_CELL_LENGTH = 60;
// Keeps an empty cell as high as the others.
const NO_BREAK_SPACE = '\u00a0';

/** A header and a few `rows`, scrolling sideways one column at a time. */
const PreviewGrid = ({ columnNames, rows }) => {
  const styles = useStyles(createStyles);

  const renderColumn = ({ item: name, index }) => (
    <View style={[styles.column, index > 0 && styles.dividedColumn]}>
      <View style={[styles.cell, styles.headerCell]}>
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
      </View>
      {rows.map((values, rowIndex) => (
        <View key={rowIndex} style={[styles.cell, styles.valueCell]}>
          <AppText numberOfLines={1}>
            {normalizeName(values[index], MAX_CELL_LENGTH) || NO_BREAK_SPACE}
          </AppText>
        </View>
      ))}
    </View>
  );

  return (
    <FlatList
      horizontal
      role="group"
      aria-label="First rows"
      tabIndex={0}
      data={columnNames}
      keyExtractor={name => name}
      renderItem={renderColumn}
      windowSize={5}
      style={styles.grid}
    />
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  grid: {
    flexGrow: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  column: { minWidth: 56, maxWidth: 200 },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  headerCell: { paddingVertical: spacing.sm, backgroundColor: colors.surface },
  valueCell: { borderTopWidth: 1, borderTopColor: colors.divider },
});

export default memo(PreviewGrid);
