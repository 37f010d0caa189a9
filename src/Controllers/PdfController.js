import moment from 'moment';
import { saveOutputFiles } from './Output/OutputFiles';
import { loadProgressFigures } from './Output/ProgressFigures';
import { scaleProgress } from './Shared/ProgressTracker';

// The fraction of the progress that loading the figures takes.
const FIGURES_FRACTION = 0.4;

export const createPdfController = context => {
  const { storage } = context;

  const writeProgressReport = async (reportId, path, options) => {
    const figures = await loadProgressFigures(
      context,
      reportId,
      scaleProgress(options, 0, FIGURES_FRACTION),
    );
    const { renderProgressReport } = await import('../Pdf');
    const { base64, missingCharacters } = await renderProgressReport(
      figures,
      scaleProgress(options, FIGURES_FRACTION, 1),
    );
    const binary = atob(base64);
    await storage.requireFreeSpace(binary.length);
    await storage.writeFile(path, binary);
    return { missingCharacters };
  };

  return {
    /**
     * `options` is `{ signal, onProgress, conflictResolution }`. Resolves
     * `{ directory, files, missingCharacters }`.
     */
    exportProgressReport: ({ reportId }, options = {}) =>
      saveOutputFiles(storage, options, async () => {
        const report = await storage.loadReport(reportId);
        return {
          directory: report.directory,
          name: `${report.name}_progress_${moment().format('YYYY-MM-DD')}`,
          suffixes: ['.pdf'],
          record: { reportId, kind: 'pdf' },
          writeFiles: ({ tempPaths: [path] }) =>
            writeProgressReport(reportId, path, options),
        };
      }),
  };
};
