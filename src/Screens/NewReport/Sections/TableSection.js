import Chip from '../../../Controls/Chip';
import ChipGroup from '../../../Controls/ChipGroup';
import IconButton from '../../../Controls/IconButton';
import TextField from '../../../Controls/TextField';
import {
  MAX_TABLE_NAME_LENGTH,
  MAX_TABLES_PER_REPORT,
} from '../../../Core/Limits';
import useDialogs from '../../../Hooks/useDialogs';
import useExclusiveAction from '../../../Hooks/useExclusiveAction';
import { TEMPLATE_OPTIONS } from '../TemplateOptions';

const LIMIT_HINT = `A report holds up to ${MAX_TABLES_PER_REPORT} tables.`;

const getTableLabel = table => table.name.trim() || 'Unnamed table';

/** Switches between the `drafts` of useTableDrafts, and names the selected one. */
const TableSection = ({ drafts }) => {
  const { tables, selectedTable, canAddTable } = drafts;
  const { chooseOption, confirmAction } = useDialogs();

  const [handleAdd] = useExclusiveAction(async () => {
    const template = await chooseOption({
      title: 'Add another table',
      options: TEMPLATE_OPTIONS,
    });
    if (template !== null) {
      drafts.addTable(template);
    }
  });

  const [handleRemove] = useExclusiveAction(async () => {
    const isConfirmed =
      selectedTable.columns.length === 0 ||
      (await confirmAction({
        title: `Remove ${getTableLabel(selectedTable)}?`,
        message: 'Its columns and their settings are discarded.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      drafts.removeSelectedTable();
    }
  });

  return (
    <>
      <ChipGroup label="Tables" hint={canAddTable ? null : LIMIT_HINT}>
        {tables.map(table => (
          <Chip
            key={table.id}
            role="radio"
            label={getTableLabel(table)}
            isSelected={table === selectedTable}
            onPress={() => drafts.selectTable(table.id)}
          />
        ))}
        <Chip
          label="Another table"
          icon="plus"
          isDisabled={!canAddTable}
          onPress={handleAdd}
        />
      </ChipGroup>
      <TextField
        label="Table name"
        value={selectedTable.name}
        error={drafts.getNameError(selectedTable)}
        maxLength={MAX_TABLE_NAME_LENGTH}
        isRequired
        enterKeyHint="done"
        onChangeText={name => drafts.updateSelectedTable({ name })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label="Remove table"
            onPress={handleRemove}
          />
        }
      />
    </>
  );
};

export default TableSection;
