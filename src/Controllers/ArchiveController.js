import { getEntryKind } from '../Core/FileEntries';
import { removeExtension } from '../Core/FileNames';
import { MAX_REPORT_NAME_LENGTH } from '../Core/Limits';
import { getBaseName } from '../Core/Paths';
import { normalizeName } from '../Core/Text';
import {
  hasZipSignature,
  isCsvName,
  ZIP_SIGNATURE_BYTES,
} from '../Core/Zip/ArchiveEntries';
import { importArchive } from './Archives/ArchiveImport';
import { extractArchive, releaseArchive } from './Archives/Extraction';
import { suggestPhotoColumns } from './Archives/PhotoColumns';
import { previewCsvFile } from './Shared/CsvPreview';
import { releaseFile, stageFile } from './Shared/PickedFiles';

/** A `file` is a picked `{ uri, name }` or a stored `{ storedPath, name }`. */
export const createArchiveController = context => {
  const { storage } = context;

  return {
    /**
     * Copies the `file` that another app sent, whose `uri` can expire. Resolves
     * a temporary stored file with its `format`, 'zip' or 'csv'. Opening or
     * importing that file releases it.
     */
    receiveFile: async file => {
      const { path } = await stageFile(context, file);
      // A failed download named ".zip" is a damaged archive, not a CSV.
      const isZip =
        hasZipSignature(await storage.readFile(path, ZIP_SIGNATURE_BYTES)) ||
        getEntryKind({ name: file.name ?? '' }) === 'zip';
      return {
        storedPath: path,
        name: file.name,
        isTemporary: true,
        format: isZip ? 'zip' : 'csv',
      };
    },

    /** Resolves as `extractArchive` does, with the ZIP's `fileName` or null. */
    openArchive: async (file, task = {}) => {
      const stagedFile = await stageFile(context, file);
      try {
        const archive = await extractArchive(context, stagedFile.path, task);
        return { ...archive, fileName: file.name };
      } finally {
        await releaseFile(storage, stagedFile);
      }
    },

    releaseArchive: archive => releaseArchive(storage, archive),

    /** Synchronous. The CSV files of a plain `archive`, as stored files. */
    listCsvFiles: archive =>
      archive.files
        .filter(file => isCsvName(file.name))
        .map(({ path, name, size }) => ({
          storedPath: path,
          name: getBaseName(name),
          size,
        })),

    /** As `imports.previewFile`, for a CSV of the plain `archive`. */
    previewFile: async (archive, stagedFile, choices) => {
      const preview = await previewCsvFile(storage, stagedFile, choices);
      const archiveName = normalizeName(
        removeExtension(archive.fileName ?? ''),
        MAX_REPORT_NAME_LENGTH,
      );
      return {
        ...(await suggestPhotoColumns(storage, archive.files, preview)),
        reportName: archiveName || preview.reportName,
      };
    },

    importArchive: (request, task = {}) =>
      importArchive(storage, request, task),
  };
};
