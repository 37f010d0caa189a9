import { MAX_REPORT_NAME_LENGTH } from '../Core/Limits';
import { validateReportName } from '../Utils/NameValidation';
import useControllers from './useControllers';
import useDialogs from './useDialogs';
import useExclusiveAction from './useExclusiveAction';
import useTask from './useTask';

/** Returns `renameReport(report)`, which asks for the new name. */
const useRenameReport = () => {
  const { reports } = useControllers();
  const { promptText } = useDialogs();
  const runTask = useTask();

  const [renameReport] = useExclusiveAction(async report => {
    const name = await promptText({
      title: 'Rename report',
      label: 'Report name',
      initialValue: report.name,
      maxLength: MAX_REPORT_NAME_LENGTH,
      validate: validateReportName,
    });
    if (name !== null && name !== report.name) {
      await runTask({ title: 'Renaming', isCancellable: false }, () =>
        reports.renameReport({ reportId: report.id, name }),
      );
    }
  });
  return renameReport;
};

export default useRenameReport;
