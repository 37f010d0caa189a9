import {
  getAttachedPhotos,
  getCellStatus,
  isNotApplicable,
} from '../../Core/Cells';
import { getHierarchyColumns } from '../../Core/Columns';
import {
  getLabelColumns,
  getLabelValue,
  getLevelLabel,
} from '../../Core/Labels';
import { getCellValue } from '../../Core/Rows';
import { formatNodePath } from '../../Utils/ActionDescriptions';
import { formatCount, formatInteger } from '../../Utils/Format';

export const getPathLabels = (table, row) =>
  getHierarchyColumns(table).map(column =>
    getLevelLabel(column, getLabelValue(row, column)),
  );

/** Excludes the run's `column`, so that a row's title is stable while typing. */
export const getRunTitleColumns = (table, column, row) =>
  getLabelColumns(table, row, column.id);

/** A row without other values takes the name of its node. */
export const formatRowTitle = (table, column, row) =>
  getRunTitleColumns(table, column, row)
    .map(titleColumn => getLabelValue(row, titleColumn))
    .join(' · ') ||
  formatNodePath(getPathLabels(table, row).slice(-1)) ||
  'Row';

export const formatPosition = ({ rowIndex, rowCount }) =>
  `${formatInteger(Math.min(rowIndex + 1, rowCount))} of ${formatInteger(rowCount)}`;

/** Returns the cell's `{ text, status }`; `text` is '' for an empty cell. */
export const describeCell = (column, row) => {
  const value = getCellValue(row, column);
  const status = getCellStatus(column, value, row.photos);
  if (status === 'empty') {
    return { status, text: '' };
  }
  const text =
    column.type === 'photo' && !isNotApplicable(column, value)
      ? formatCount(getAttachedPhotos(column, row.photos).length, 'photo')
      : getLabelValue(row, column);
  return { status, text };
};
