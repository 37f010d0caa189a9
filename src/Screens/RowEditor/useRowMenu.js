import { getRowLabel } from '../../Core/Labels';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useOpenRoute from '../../Hooks/useOpenRoute';
import useRowDeletion from './useRowDeletion';

/** Returns `openRowMenu({ table, row })`. */
const useRowMenu = ({ onApprove, onRedo, onEditReview, undoAction }) => {
  const { chooseOption } = useDialogs();
  const openRoute = useOpenRoute();
  const deleteRow = useRowDeletion(undoAction);

  const [openRowMenu] = useExclusiveAction(async ({ table, row }) => {
    const status = row.review?.status;
    const options = [
      status !== 'approved' && {
        label: 'Approve',
        icon: 'check-decagram',
        value: onApprove,
      },
      status !== 'redo' && {
        label: 'Redo',
        hint: 'Send it back with a note',
        icon: 'replay',
        value: onRedo,
      },
      status && {
        label: 'Change the mark',
        hint: 'Edit its note, or clear it',
        icon: 'comment-edit-outline',
        value: onEditReview,
      },
      {
        label: 'History',
        hint: 'See and restore earlier values',
        icon: 'history',
        value: () =>
          openRoute('History', {
            reportId: table.reportId,
            tableId: table.id,
            rowId: row.id,
          }),
      },
      {
        label: 'Delete row',
        icon: 'delete-outline',
        isDestructive: true,
        value: () => deleteRow({ table, row }),
      },
    ];
    const runAction = await chooseOption({
      title: getRowLabel(table, row),
      options: options.filter(Boolean),
    });
    await runAction?.();
  });
  return openRowMenu;
};

export default useRowMenu;
