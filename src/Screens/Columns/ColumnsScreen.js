import { useState } from 'react';
import Button from '../../Controls/Button';
import ColumnEditor from '../../Controls/ColumnEditor/ColumnEditor';
import LoadingScreen from '../../Controls/LoadingScreen';
import Screen from '../../Controls/Screen';
import { hasColumnChanges } from '../../Core/ColumnChanges';
import useControllers from '../../Hooks/useControllers';
import useDiscardGuard from '../../Hooks/useDiscardGuard';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useTable from '../../Hooks/useTable';
import useSaveColumns from './useSaveColumns';

const ColumnsScreen = ({ navigation, route }) => {
  const { tableId } = route.params;
  const { tables } = useControllers();
  const { table, error, reload } = useTable(route.params);
  const [drafts, setDrafts] = useState(null);
  const isDirty =
    table !== undefined && drafts !== null && hasColumnChanges(table, drafts);
  const allowLeave = useDiscardGuard(isDirty);
  const saveColumns = useSaveColumns(tableId);

  const [handleSave] = useExclusiveAction(async () => {
    if (navigation.isFocused() && (!isDirty || (await saveColumns(drafts)))) {
      allowLeave();
      navigation.goBack();
    }
  });

  if (table === undefined) {
    return <LoadingScreen title="Columns" error={error} onRetry={reload} />;
  }

  return (
    <Screen
      title="Columns"
      subtitle={table.name}
      footer={<Button label="Save" onPress={handleSave} />}
    >
      <ColumnEditor
        columns={drafts ?? table.columns}
        onChange={setDrafts}
        loadDistinctValues={column =>
          tables.loadDistinctValues({ tableId, columnId: column.id })
        }
      />
    </Screen>
  );
};

export default ColumnsScreen;
