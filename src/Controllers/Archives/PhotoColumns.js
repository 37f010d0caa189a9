import { setColumnType } from '../../Core/ColumnDrafts';
import { isReadingError } from '../../Core/Csv/CsvErrors';
import { hasSource } from '../../Core/Csv/ImportColumns';
import {
  createPhotoFinder,
  isImageName,
  isPhotoFile,
  splitPhotoReferences,
} from '../../Core/Zip/ArchivePhotos';
import { readCsvFile, SCAN_CHUNK_BYTES } from '../Shared/CsvReading';

// A photo column may hold a few placeholders such as "n/a" or "none". With more
// distinct values than this that name no image, a column is free text.
const MAX_PLACEHOLDER_COUNT = 10;

const mayNamePhotos = column =>
  hasSource(column) &&
  column.type !== 'photo' &&
  (column.type === 'text' || column.fillRatio === 0);

const isFreeText = tally => tally.placeholders.size > MAX_PLACEHOLDER_COUNT;

const namesPhotos = tally =>
  tally.matchCount > 0 && tally.matchCount >= tally.placeholders.size;

/** Reads the whole file, because a column's first photo may be in its last row. */
const findPhotoColumns = async (storage, files, { file, options, columns }) => {
  const findPhotoFiles = createPhotoFinder(files);
  const isInArchive = reference =>
    findPhotoFiles(reference, file.name).length > 0;
  let tallies = columns
    .filter(mayNamePhotos)
    .map(column => ({ column, matchCount: 0, placeholders: new Set() }));

  const tallyValue = (tally, value) => {
    if (!value || isFreeText(tally) || tally.placeholders.has(value)) {
      return;
    }
    const references = splitPhotoReferences(tally.column, value);
    if (references.some(isInArchive)) {
      tally.matchCount++;
    } else if (!references.every(isImageName)) {
      tally.placeholders.add(value);
    }
  };

  const tallyRows = (rows, { stopReading }) => {
    for (const tally of tallies) {
      rows.forEach(fields =>
        tallyValue(tally, fields[tally.column.sourceIndex]),
      );
    }
    tallies = tallies.filter(tally => !isFreeText(tally));
    if (tallies.length === 0) {
      stopReading();
    }
  };

  await readCsvFile(
    storage,
    { path: file.path, options, chunkBytes: SCAN_CHUNK_BYTES },
    tallyRows,
  );
  return tallies.filter(namesPhotos).map(tally => tally.column);
};

/** Returns `preview` with the photo type on each column that names one of `files`. */
export const suggestPhotoColumns = async (storage, files, preview) => {
  if (preview.error !== null || !files.some(isPhotoFile)) {
    return preview;
  }
  try {
    const photoColumns = await findPhotoColumns(storage, files, preview);
    const columns = photoColumns.reduce(
      (drafts, column) => setColumnType(drafts, column.id, 'photo'),
      preview.columns,
    );
    return { ...preview, columns };
  } catch (error) {
    if (!isReadingError(error)) {
      throw error;
    }
    return { ...preview, error };
  }
};
