import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useTask from '../../Hooks/useTask';
import { formatContents } from '../../Utils/Format';
import { showToast } from '../../Utils/Toasts';

/** Returns `saveColumns(columns)`, which resolves whether they were saved. */
const useSaveColumns = tableId => {
  const { tables } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const { confirmAction } = useDialogs();
  const runTask = useTask();

  const confirmLosses = ({ removedColumns, valueCount, photoCount }) => {
    const names = removedColumns.map(column => column.name).join(', ');
    return confirmAction({
      title: `Delete ${formatContents({ valueCount, photoCount })}?`,
      message: `Everything in ${names} is deleted for good.`,
      confirmLabel: 'Delete and save',
      isDestructive: true,
    });
  };

  return async columns => {
    const { result: losses } = await runTask(
      { title: 'Checking columns', isCancellable: false },
      async () => {
        await requireSavedEdits();
        return tables.previewColumnChange({ tableId, columns });
      },
    );
    if (
      losses === undefined ||
      (losses.valueCount > 0 && !(await confirmLosses(losses)))
    ) {
      return false;
    }
    const { isDone } = await runTask({ title: 'Saving columns' }, task =>
      tables.changeColumns({ tableId, columns }, task),
    );
    if (isDone) {
      showToast({ title: 'Columns saved' });
    }
    return isDone;
  };
};

export default useSaveColumns;
