import { getHierarchyColumns } from '../../Core/Columns';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import { describeHierarchy } from './ColumnLabels';

const HierarchyField = ({ column, columns, onChange }) => {
  const otherLevelCount = getHierarchyColumns({ columns }).filter(
    other => other.id !== column.id,
  ).length;
  const levels = Array.from(
    { length: otherLevelCount + 1 },
    (_, level) => level,
  );

  return (
    <ChipGroup
      role="radiogroup"
      label="Hierarchy level"
      hint={describeHierarchy(columns)}
    >
      {[null, ...levels].map(level => (
        <Chip
          key={String(level)}
          role="radio"
          label={level === null ? 'None' : String(level + 1)}
          isSelected={level === column.hierarchyLevel}
          onPress={() => onChange(level)}
        />
      ))}
    </ChipGroup>
  );
};

export default HierarchyField;
