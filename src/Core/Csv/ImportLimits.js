import { AppError } from '../AppError';
import {
  MAX_COLUMNS_PER_TABLE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  MAX_RECORD_BYTES,
} from '../Limits';

export const IMPORT_LIMITS = {
  maxRecordBytes: MAX_RECORD_BYTES,
  // Not a refusal: a longer record is parsed in fragments.
  maxPendingBytes: 4 * 1024,
  maxRowCount: MAX_IMPORT_ROWS,
  maxColumnCount: MAX_COLUMNS_PER_TABLE,
};

export const requireFileSize = size => {
  if (size > MAX_IMPORT_BYTES) {
    throw new AppError('csvTooLarge', { size, limit: MAX_IMPORT_BYTES });
  }
};
