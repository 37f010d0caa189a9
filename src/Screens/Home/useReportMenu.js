import useAutosave from '../../Hooks/useAutosave';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useExclusiveAction from '../../Hooks/useExclusiveAction';
import useRenameReport from '../../Hooks/useRenameReport';
import useTask from '../../Hooks/useTask';
import { formatContents } from '../../Utils/Format';
import { showToast } from '../../Utils/Toasts';

/** Returns `openReportMenu(report)`, where `report` is a summary. */
const useReportMenu = () => {
  const { reports } = useControllers();
  const { chooseOption, confirmAction } = useDialogs();
  const { requireSavedEdits } = useAutosave();
  const renameReport = useRenameReport();
  const runTask = useTask();

  const duplicateReport = async report => {
    const { isDone, result: copy } = await runTask(
      { title: 'Duplicating report' },
      async task => {
        await requireSavedEdits();
        return reports.duplicateReport(report.id, task);
      },
    );
    if (isDone) {
      showToast({ title: 'Report duplicated', message: copy.name });
    }
  };

  const confirmDeletion = async report => {
    const { isDone, result: photoCount } = await runTask(
      { title: 'Counting photos', isCancellable: false },
      () => reports.countPhotos(report.id),
    );
    const { rowCount } = report.totals;
    return (
      isDone &&
      confirmAction({
        title: `Delete ${report.name}?`,
        message: `This deletes ${formatContents({ rowCount, photoCount })} for good. Files that you exported stay in the file browser.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    );
  };

  // Unsaved edits must not block this: deleting is how a full phone gets space.
  const deleteReport = async report => {
    if (!(await confirmDeletion(report))) {
      return;
    }
    const { isDone } = await runTask(
      { title: 'Deleting report', isCancellable: false },
      () => reports.deleteReport(report.id),
    );
    if (isDone) {
      showToast({ title: 'Report deleted' });
    }
  };

  const [openReportMenu] = useExclusiveAction(async report => {
    const runAction = await chooseOption({
      title: report.name,
      options: [
        { value: renameReport, label: 'Rename', icon: 'pencil-outline' },
        { value: duplicateReport, label: 'Duplicate', icon: 'content-copy' },
        {
          value: deleteReport,
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
        },
      ],
    });
    await runAction?.(report);
  });
  return openReportMenu;
};

export default useReportMenu;
