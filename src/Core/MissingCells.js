import { getCellStatus, isFilledStatus } from './Cells';
import { getCountedColumns } from './Columns';
import { getCellValue } from './Rows';

/** The counted columns that a user can enter values in. */
export const getEditableCountedColumns = table =>
  getCountedColumns(table).filter(column => !column.isLocked);

/** Whether the cell is empty or invalid. */
export const isCellMissing = (row, column) =>
  !isFilledStatus(getCellStatus(column, getCellValue(row, column), row.photos));

export const findMissingColumn = (columns, row) =>
  columns.find(column => isCellMissing(row, column));
