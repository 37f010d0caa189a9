export const MAX_REPORT_NAME_LENGTH = 80;
export const MAX_TABLE_NAME_LENGTH = 60;
export const MAX_COLUMN_NAME_LENGTH = 60;
export const MAX_TABLES_PER_REPORT = 20;
export const MAX_COLUMNS_PER_TABLE = 500;
export const MAX_PHOTOS_PER_CELL = 10;
// Of a column's values, as offered for its choices.
export const MAX_DISTINCT_VALUES = 1000;
export const MAX_DISTINCT_VALUE_LENGTH = 120;
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50000;
export const MAX_RECORD_BYTES = 1024 * 1024;
export const REMOVED_PHOTO_RETENTION_DAYS = 30;
export const MAX_REVIEW_NOTE_LENGTH = 1000;
export const MAX_FIBERS_PER_CABLE = 6912;
