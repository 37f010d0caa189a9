import { createStorage } from '../Storage';
import { createArchiveController } from './ArchiveController';
import { createEditController } from './EditController';
import { createExportController } from './ExportController';
import { createFiberController } from './FiberController';
import { createFilesController } from './FilesController';
import { createFillController } from './FillController';
import { createHandOverController } from './HandOverController';
import { createHistoryController } from './HistoryController';
import { createImportController } from './ImportController';
import { createLaunchController } from './LaunchController';
import { createLocationController } from './LocationController';
import { createPreviews } from './Merge/Previews';
import { createMergeController } from './MergeController';
import { createPdfController } from './PdfController';
import { createPhotoController } from './PhotoController';
import { createPhotoListController } from './PhotoListController';
import { createProblemController } from './ProblemController';
import { createProgressController } from './ProgressController';
import { createRecoveryController } from './RecoveryController';
import { createReportController } from './ReportController';
import { createReviewController } from './ReviewController';
import { createRouteController } from './RouteController';
import { createRunController } from './RunController';
import { createSettingsController } from './SettingsController';
import { createSiblingController } from './SiblingController';
import { createSummaryController } from './SummaryController';
import { createTableController } from './TableController';
import { createTreeController } from './TreeController';
import { createUndoController } from './UndoController';
import { createUpdateController } from './UpdateController';
import { createUsageController } from './UsageController';

/** Everything that the app can do, without its screens. */
export const createControllers = (device, storage = createStorage(device)) => {
  const settings = createSettingsController({ device });
  const context = {
    device,
    storage,
    settings,
    previews: createPreviews(storage),
  };

  return {
    ...createLaunchController(context),
    subscribeToCommits: storage.subscribeToCommits,

    archives: createArchiveController(context),
    edits: createEditController(context),
    exports: createExportController(context),
    fibers: createFiberController(context),
    files: createFilesController(context),
    history: createHistoryController(context),
    imports: createImportController(context),
    fills: createFillController(context),
    handOvers: createHandOverController(context),
    route: createRouteController(context),
    runs: createRunController(context),
    locations: createLocationController(context),
    merges: createMergeController(context),
    recovery: createRecoveryController(context),
    reports: createReportController(context),
    pdf: createPdfController(context),
    photos: createPhotoController(context),
    photoLists: createPhotoListController(context),
    problems: createProblemController(context),
    progress: createProgressController(context),
    reviews: createReviewController(context),
    settings,
    siblings: createSiblingController(context),
    summaries: createSummaryController(context),
    tables: createTableController(context),
    tree: createTreeController(context),
    undo: createUndoController(context),
    updates: createUpdateController(context),
    usage: createUsageController(context),
  };
};
