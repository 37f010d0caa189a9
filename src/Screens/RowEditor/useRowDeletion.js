import { useNavigation } from '@react-navigation/native';
import { getRowLabel } from '../../Core/Labels';
import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import { goBackIfFocused } from '../../Utils/Navigation';
import { showToast } from '../../Utils/Toasts';

/** Returns `deleteRow({ table, row })`, which asks first and leaves the editor. */
const useRowDeletion = undoAction => {
  const navigation = useNavigation();
  const { edits } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const { confirmAction } = useDialogs();

  const [deleteRow] = useExclusiveAction(async ({ table, row }) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this row?',
      message: `“${getRowLabel(table, row)}” leaves the table with its values and photos.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await requireSavedEdits();
    const actionId = await edits.deleteRow({
      tableId: table.id,
      rowId: row.id,
    });
    showToast({
      title: 'Row deleted',
      action: { label: 'Undo', onPress: () => undoAction(actionId) },
    });
    goBackIfFocused(navigation);
  });

  return deleteRow;
};

export default useRowDeletion;
