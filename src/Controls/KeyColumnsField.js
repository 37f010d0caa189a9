import Chip from './Chip';
import ChipGroup from './ChipGroup';
import SelectField from './SelectField';

// Further columns get a chip once they are chosen from the list.
const MAX_UNSELECTED_CHIPS = 20;

/** `value` holds the ids of the key columns among `columns`, in their order. */
const KeyColumnsField = ({ columns, value, onChange }) => {
  const isKey = column => value.includes(column.id);
  const chipColumns = columns.filter(
    (column, index) => index < MAX_UNSELECTED_CHIPS || isKey(column),
  );
  const otherColumns = columns
    .slice(MAX_UNSELECTED_CHIPS)
    .filter(column => !isKey(column));

  const toggleColumn = columnId =>
    onChange(
      columns
        .filter(column =>
          column.id === columnId ? !isKey(column) : isKey(column),
        )
        .map(column => column.id),
    );

  return (
    <>
      <ChipGroup
        label="Key columns"
        hint="Two rows are the same row when all of these are equal."
      >
        {chipColumns.map(column => (
          <Chip
            key={column.id}
            label={column.name}
            icon={isKey(column) ? 'key-variant' : 'plus'}
            isSelected={isKey(column)}
            onPress={() => toggleColumn(column.id)}
          />
        ))}
      </ChipGroup>
      {otherColumns.length > 0 ? (
        <SelectField
          label="Another key column"
          placeholder="Choose a column"
          options={otherColumns.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={null}
          onChange={toggleColumn}
        />
      ) : null}
    </>
  );
};

export default KeyColumnsField;
