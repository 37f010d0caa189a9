import Chip from '../../../Controls/Chip';
import ChipGroup from '../../../Controls/ChipGroup';
import SelectField from '../../../Controls/SelectField';
import { getFillableColumns } from '../../../Core/Fill';

const MAX_SHORTCUT_COUNT = 6;

/** A list of every fillable column and, until one is chosen, the likely ones as chips. */
const FillColumnField = ({ table, columnId, onChange }) => {
  const columns = getFillableColumns(table);
  const shortcutColumns = columns
    .filter(
      column =>
        column.hierarchyLevel === null &&
        (column.required || column.type !== 'text'),
    )
    .slice(0, MAX_SHORTCUT_COUNT);

  return (
    <>
      <SelectField
        label="Column"
        options={columns.map(({ id, name }) => ({ value: id, label: name }))}
        value={columnId}
        onChange={onChange}
      />
      {columnId === null && shortcutColumns.length > 0 ? (
        <ChipGroup label="Likely columns" isLabelHidden>
          {shortcutColumns.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => onChange(id)} />
          ))}
        </ChipGroup>
      ) : null}
    </>
  );
};

export default FillColumnField;
