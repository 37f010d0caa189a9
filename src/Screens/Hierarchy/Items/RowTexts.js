import { isNumber } from '../../../Core/Cells';
import { getLabelColumns, getLabelValue } from '../../../Core/Labels';
import {
  getEditableCountedColumns,
  isCellMissing,
} from '../../../Core/MissingCells';

const MAX_LISTED_COLUMNS = 3;

const formatValue = (row, column) => {
  const value = getLabelValue(row, column);
  return column.unit && isNumber(value) ? `${value} ${column.unit}` : value;
};

const describeMissing = columns =>
  columns.length > MAX_LISTED_COLUMNS
    ? `Needs ${columns.length} fields`
    : `Needs ${columns.map(column => column.name).join(', ')}`;

/** The required values that the label omits, then what the row still needs. */
export const describeProgress = (table, row) => {
  const labelColumns = getLabelColumns(table, row);
  const columns = getEditableCountedColumns(table);
  const missingColumns = columns.filter(column => isCellMissing(row, column));
  const parts = columns
    .filter(
      column =>
        column.required &&
        column.hierarchyLevel === null &&
        column.type !== 'photo' &&
        !labelColumns.includes(column) &&
        !isCellMissing(row, column),
    )
    .slice(0, MAX_LISTED_COLUMNS)
    .map(column => formatValue(row, column));
  if (missingColumns.length > 0) {
    parts.push(describeMissing(missingColumns));
  }
  return parts.join(' · ');
};
