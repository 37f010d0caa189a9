import { AppError } from '../AppError';
import {
  MAX_COLUMNS_PER_TABLE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  MAX_RECORD_BYTES,
} from '../Limits';

export const IMPORT_LIMITS = {
  maxFileBytes: MAX_IMPORT_BYTES,
  maxRecordBytes: MAX_RECORD_BYTES,
  maxRowCount: MAX_IMPORT_ROWS,
  maxColumnCount: MAX_COLUMNS_PER_TABLE,
};

/** For a file that the app wrote itself. */
export const NO_LIMITS = Object.fromEntries(
  Object.keys(IMPORT_LIMITS).map(key => [key, Infinity]),
);

export const requireFileSize = (size, { maxFileBytes } = IMPORT_LIMITS) => {
  if (size > maxFileBytes) {
    throw new AppError('csvTooLarge', { size, limit: maxFileBytes });
  }
};
