import { useNavigation } from '@react-navigation/native';
import { COLUMN_TYPE_OPTIONS } from '../../Controls/ColumnTypes';
import { getRunnableColumns } from '../../Core/RunColumns';
import { formatScope } from '../../Utils/ActionDescriptions';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';

/** Returns a function that asks for a column, then opens its run under the node. */
const useOpenColumnRun = (table, hierarchyValues) => {
  const navigation = useNavigation();
  const { chooseOption, showMessage } = useDialogs();

  const [openColumnRun] = useExclusiveAction(async () => {
    const columns = getRunnableColumns(table);
    if (columns.length === 0) {
      await showMessage({
        title: 'No column to enter',
        message:
          'Every column is locked or part of the hierarchy. Add or unlock one in Columns.',
      });
      return;
    }
    const columnId = await chooseOption({
      title: 'Column run',
      message: `Enter one column, row after row, in ${formatScope(table, hierarchyValues)}.`,
      options: columns.map(column => ({
        value: column.id,
        label: column.name,
        icon: COLUMN_TYPE_OPTIONS[column.type].icon,
      })),
    });
    if (columnId !== null) {
      navigation.navigate('ColumnRun', {
        reportId: table.reportId,
        tableId: table.id,
        hierarchyValues,
        columnId,
      });
    }
  });

  return openColumnRun;
};

export default useOpenColumnRun;
