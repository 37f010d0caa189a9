import { AppError } from './AppError';
import { getCellStatus } from './Cells';

export const getFillableColumns = table =>
  table.columns.filter(column => !column.isLocked && column.type !== 'photo');

/** Returns the AppError that refuses `value` as a fill of `column`, or null. */
export const findFillError = (column, value) => {
  const details = { columnName: column.name, columnType: column.type };
  if (column.type === 'photo') {
    return new AppError('fillPhotoColumn', details);
  }
  switch (getCellStatus(column, value, [])) {
    case 'empty':
      return new AppError('fillValueRequired', details);
    case 'invalid':
      return new AppError('fillValueInvalid', details);
    default:
      return null;
  }
};
