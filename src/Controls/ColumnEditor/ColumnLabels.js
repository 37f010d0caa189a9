import { hasRange } from '../../Core/Cells';
import { getHierarchyColumns } from '../../Core/Columns';
import { describeError } from '../../Utils/ErrorMessages';
import { formatCount, formatRange } from '../../Utils/Format';

export const DATE_ORDER_LABELS = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
};

export const getColumnLabel = column => column.name.trim() || 'Unnamed column';

export const getErrorText = kind =>
  kind ? describeError({ kind, details: {} }).message : null;

export const describeFillRatio = ratio => {
  if (ratio === 0) {
    return 'Empty';
  }
  // The epsilon keeps 0.29 * 100 from rounding down to 28.
  const percentage = Math.floor(ratio * 100 + 1e-9);
  return percentage === 0 ? 'Under 1% filled' : `${percentage}% filled`;
};

/** Lists the settings that a column's card has no toggle for. */
export const describeColumn = (column, fillRatio) =>
  [
    typeof fillRatio === 'number' && describeFillRatio(fillRatio),
    column.type === 'choice' && formatCount(column.choices.length, 'choice'),
    column.type === 'date' && DATE_ORDER_LABELS[column.dateOrder],
    column.type === 'number' &&
      (hasRange(column) ? formatRange(column) : column.unit),
    column.allowsNotApplicable && 'N/A allowed',
    column.isLocked && 'Locked',
  ]
    .filter(Boolean)
    .join(' · ');

export const describeHierarchy = columns => {
  const labels = getHierarchyColumns({ columns }).map(getColumnLabel);
  return labels.length === 0
    ? 'No hierarchy: rows show as one list.'
    : `Hierarchy: ${labels.join(' › ')}`;
};
