import { isCsvError } from '../../Core/Csv/CsvErrors';
import useControllers from '../../Hooks/useControllers';
import useDialogs from '../../Hooks/useDialogs';
import useTask from '../../Hooks/useTask';
import { showToast } from '../../Utils/Toasts';
import { describeAttachment, listArchiveNotes } from './ArchiveSummary';

const announceRevisedTypes = (sources, report) => {
  const storedTypesById = new Map(
    report.tables
      .flatMap(table => table.columns)
      .map(column => [column.id, column.type]),
  );
  const revisedNames = sources
    .flatMap(source => source.columns)
    .filter(column => column.type !== storedTypesById.get(column.id))
    .map(column => column.name);
  if (revisedNames.length > 0) {
    showToast({
      tone: 'warning',
      title: `Imported as text: ${revisedNames.slice(0, 3).join(', ')}`,
      message: 'Later rows hold codes, or write their numbers another way.',
    });
  }
};

/**
 * Returns `saveImport(request)`, which resolves `{ report }` or `{ error }`.
 * The caller shows an error in a CSV's content; any other is shown here.
 */
const useSaveImport = () => {
  const { archives, imports } = useControllers();
  const { showMessage } = useDialogs();
  const runTask = useTask();

  const announceArchive = summary => {
    const title = describeAttachment(summary);
    const notes = listArchiveNotes(summary);
    if (notes.length > 0) {
      showMessage({ title, message: notes.join('\n\n') });
    } else if (summary.attachedCount > 0) {
      showToast({ title });
    }
  };

  const importArchive = async (request, task) => {
    const { report, summary } = await archives.importArchive(request, task);
    announceArchive(summary);
    return report;
  };

  const importFiles = async (request, task) => {
    try {
      const report = request.archive
        ? await importArchive(request, task)
        : await imports.importFiles(request, task);
      announceRevisedTypes(request.sources, report);
      return { report };
    } catch (error) {
      if (!isCsvError(error)) {
        throw error;
      }
      return { error };
    }
  };

  return async request => {
    const { result, error } = await runTask({ title: 'Importing' }, task =>
      importFiles(request, task),
    );
    return result ?? { error };
  };
};

export default useSaveImport;
