import { useNavigation } from '@react-navigation/native';
import { MAX_TABLE_NAME_LENGTH } from '../../Core/Limits';
import useControllers from '../../Hooks/useControllers';
import useCsvUpdate from '../../Hooks/useCsvUpdate';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useTask from '../../Hooks/useTask';
import { formatContents } from '../../Utils/Format';
import { validateTableName } from '../../Utils/NameValidation';
import { showToast } from '../../Utils/Toasts';

/** Returns `openTableMenu(table)` for the tables of the summary `report`. */
const useTableMenu = report => {
  const navigation = useNavigation();
  const { tables } = useControllers();
  const { chooseOption, confirmAction, promptText } = useDialogs();
  const runTask = useTask();
  const startUpdate = useCsvUpdate();

  const openColumns = table =>
    navigation.navigate('Columns', { reportId: report.id, tableId: table.id });

  const renameTable = async table => {
    const name = await promptText({
      title: 'Rename table',
      label: 'Table name',
      initialValue: table.name,
      maxLength: MAX_TABLE_NAME_LENGTH,
      validate: text =>
        validateTableName({ id: table.id, name: text }, report.tables),
    });
    if (name !== null && name !== table.name) {
      await runTask({ title: 'Renaming', isCancellable: false }, () =>
        tables.renameTable({ tableId: table.id, name }),
      );
    }
  };

  const confirmDeletion = async table => {
    const { isDone, result: counts } = await runTask(
      { title: 'Counting values', isCancellable: false },
      () => tables.previewTableDeletion(table.id),
    );
    const { rowCount } = table.totals;
    return (
      isDone &&
      confirmAction({
        title: `Delete ${table.name}?`,
        message: `This deletes ${formatContents({ rowCount, ...counts })} for good.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    );
  };

  const deleteTable = async table => {
    if (!(await confirmDeletion(table))) {
      return;
    }
    const { isDone } = await runTask(
      { title: 'Deleting table', isCancellable: false },
      () => tables.deleteTable(table.id),
    );
    if (isDone) {
      showToast({ title: 'Table deleted' });
    }
  };

  const [openTableMenu] = useExclusiveAction(async table => {
    const runAction = await chooseOption({
      title: table.name,
      options: [
        {
          value: openColumns,
          label: 'Columns',
          hint: 'Types, required fields and hierarchy',
          icon: 'table-cog',
        },
        {
          value: ({ id }) => startUpdate({ reportId: report.id, tableId: id }),
          label: 'Update from CSV',
          hint: 'A revised design or a corrected sheet',
          icon: 'table-refresh',
        },
        { value: renameTable, label: 'Rename', icon: 'pencil-outline' },
        {
          value: deleteTable,
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
        },
      ],
    });
    await runAction?.(table);
  });
  return openTableMenu;
};

export default useTableMenu;
