import { useNavigation } from '@react-navigation/native';
import { EXISTS_FIELD } from '../../Core/Fields';
import { splitPhotoNames } from '../../Core/Photos';
import { isBlank } from '../../Core/Text';
import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useOpenRoute from '../../Hooks/useOpenRoute';
import useTask from '../../Hooks/useTask';
import useUndo from '../../Hooks/useUndo';
import { formatRowLocation, quoteValue } from '../../Utils/ActionDescriptions';
import { describeError } from '../../Utils/ErrorMessages';
import { formatCount } from '../../Utils/Format';
import { describeHistoryEntry } from '../../Utils/HistoryTexts';
import { showToast } from '../../Utils/Toasts';

const describeRestore = ({ field, column, oldValue }, value) => {
  if (field === EXISTS_FIELD) {
    return { label: 'Restore the row', hint: 'It comes back with its values' };
  }
  const hint = `As ${value === oldValue ? 'before' : 'after'} this change`;
  const label = isBlank(value)
    ? 'Restore to empty'
    : `Restore ${quoteValue(value)}`;
  if (column.type !== 'photo') {
    return { label, hint };
  }
  const photoCount = splitPhotoNames(column, value).length;
  return {
    label:
      photoCount > 0 ? `Restore ${formatCount(photoCount, 'photo')}` : label,
    hint: `${hint}. Later photos are removed.`,
  };
};

/** Returns `openEntryMenu(entry)`, which offers the entry's values and its row. */
const useEntryMenu = target => {
  const { reportId } = target;
  const navigation = useNavigation();
  const { history } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const { chooseOption } = useDialogs();
  const { undoAction } = useUndo(reportId);
  const openRoute = useOpenRoute();
  const runTask = useTask();

  const restoreValue = async ({ tableId, rowId, field, column }, value) => {
    const { isDone, result: actionId } = await runTask(
      { title: 'Restoring', isCancellable: false },
      async () => {
        await requireSavedEdits();
        return history.restoreValue({ tableId, rowId, field, value });
      },
    );
    if (isDone) {
      showToast({
        title: `Restored ${column?.name ?? 'the row'}`,
        action: { label: 'Undo', onPress: () => undoAction(actionId) },
      });
    }
  };

  // A row's history is opened from its editor, which is still in the stack.
  const openRow = ({ tableId, rowId, column }) =>
    target.rowId
      ? navigation.goBack()
      : openRoute('RowEditor', {
          reportId,
          tableId,
          rowId,
          columnId: column?.id,
        });

  const [openEntryMenu] = useExclusiveAction(async entry => {
    const { values, error, isRowDeleted } =
      await history.loadRestoreOptions(entry);
    const options = values.map(value => ({
      ...describeRestore(entry, value),
      icon: 'backup-restore',
      value: () => restoreValue(entry, value),
    }));
    if (!isRowDeleted) {
      options.push({
        label: 'Go to row',
        icon: 'table-row',
        value: () => openRow(entry),
      });
    }
    const refusal = error && describeError(error);
    const runAction = await chooseOption({
      title: describeHistoryEntry(entry).title,
      message: refusal
        ? `${refusal.title}. ${refusal.message}`
        : formatRowLocation(entry, { includesTable: true }),
      options,
    });
    await runAction?.();
  });
  return openEntryMenu;
};

export default useEntryMenu;
