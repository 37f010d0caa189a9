import { getCellStatus, isFilledStatus } from './Cells';
import { getCountedColumns } from './Columns';
import { getCellValue } from './Rows';

/** The counted columns that a user can enter values in. */
export const getEditableCountedColumns = table =>
  getCountedColumns(table).filter(column => !column.isLocked);

/** The first of `columns` whose cell in `row` is empty or invalid, if any. */
export const findMissingColumn = (columns, row) =>
  columns.find(
    column =>
      !isFilledStatus(
        getCellStatus(column, getCellValue(row, column), row.photos),
      ),
  );
