import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { canJoinHierarchy } from '../../Core/ColumnDrafts';
import { RADIUS, SPACING } from '../../Themes/Metrics';
import Card from '../Card';
import Chip from '../Chip';
import { COLUMN_TYPE_OPTIONS } from '../ColumnTypes';
import FieldFrame from '../FieldFrame';
import Icon from '../Icon';
import ListItem from '../ListItem';
import { describeColumn, getColumnLabel, getErrorText } from './ColumnLabels';

const LOWEST_LEVEL = Infinity;

/** One column, with its type, required flag and hierarchy level one tap away. */
const ColumnCard = ({ column, fillRatio, errorKind, actions }) => {
  const label = getColumnLabel(column);
  const typeOption = COLUMN_TYPE_OPTIONS[column.type];
  const isInHierarchy = column.hierarchyLevel !== null;

  return (
    <Card
      role="group"
      aria-label={`Column ${label}`}
      tone={errorKind ? 'danger' : undefined}
      isPadded={false}
      style={styles.card}
    >
      <ListItem
        aria-label={`Edit ${label}`}
        title={column.required ? `${label} *` : label}
        subtitle={errorKind ? null : describeColumn(column, fillRatio)}
        icon={typeOption.icon}
        trailing={<Icon name="pencil-outline" tone="neutral" />}
        onPress={() => actions.openSheet(column)}
      />
      <FieldFrame error={getErrorText(errorKind)} style={styles.settings}>
        <View style={styles.chips}>
          <Chip
            aria-label={`${label} type: ${typeOption.label}`}
            label={typeOption.label}
            icon="menu-down"
            style={[styles.chip, styles.typeChip]}
            onPress={() => actions.chooseType(column)}
          />
          <Chip
            aria-label={`${label} required`}
            label="Required"
            isSelected={column.required}
            style={styles.chip}
            onPress={() =>
              actions.updateColumn(column, { required: !column.required })
            }
          />
          <Chip
            aria-label={`${label} in hierarchy`}
            label={
              isInHierarchy ? `Level ${column.hierarchyLevel + 1}` : 'Hierarchy'
            }
            isSelected={isInHierarchy}
            isDisabled={!canJoinHierarchy(column)}
            style={styles.chip}
            onPress={() =>
              actions.setHierarchyLevel(
                column,
                isInHierarchy ? null : LOWEST_LEVEL,
              )
            }
          />
        </View>
      </FieldFrame>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  settings: { padding: SPACING.sm, paddingTop: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: {
    flexGrow: 1,
    minWidth: '32%',
    gap: 0,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
  typeChip: { flexDirection: 'row-reverse', paddingRight: 0 },
});

export default memo(ColumnCard);
