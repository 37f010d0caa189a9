import { AppError } from '../AppError';
import { encodeUtf8 } from '../Bytes';
import { sumBy } from '../Sums';
import {
  DIRECTORY_RECORD_BYTES,
  END_RECORD_BYTES,
  LOCAL_HEADER_BYTES,
} from './ZipRecords';

// The largest values that the format's fields hold without ZIP64.
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
export const MAX_ARCHIVE_ENTRIES = 2 ** 16 - 1;

const UNICODE_PATH_FIELD_BYTES = 9;

/** JSZip repeats a non-ASCII `name` in a Unicode path extra field. */
const getNameBytes = name => {
  const byteCount = encodeUtf8(name).length;
  return byteCount === name.length
    ? byteCount
    : 2 * byteCount + UNICODE_PATH_FIELD_BYTES;
};

const getEntryBytes = ({ name, size }) =>
  LOCAL_HEADER_BYTES + DIRECTORY_RECORD_BYTES + 2 * getNameBytes(name) + size;

/**
 * Returns the exact size of the archive of `entries`, each `{ name, size }`.
 * Throws kind `tooManyArchiveEntries` or `archiveTooLarge` past a limit.
 */
export const measureArchive = entries => {
  if (entries.length > MAX_ARCHIVE_ENTRIES) {
    throw new AppError('tooManyArchiveEntries', {
      entryCount: entries.length,
      limit: MAX_ARCHIVE_ENTRIES,
    });
  }
  const sizeBytes = sumBy(entries, getEntryBytes) + END_RECORD_BYTES;
  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    throw new AppError('archiveTooLarge', { limit: MAX_ARCHIVE_BYTES });
  }
  return sizeBytes;
};
