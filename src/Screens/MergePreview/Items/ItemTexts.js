import { describeColumn } from '../../../Controls/ColumnEditor/ColumnLabels';
import { COLUMN_TYPE_OPTIONS } from '../../../Controls/ColumnTypes';
import { parseReview } from '../../../Core/Fields';
import { isBlank } from '../../../Core/Text';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import {
  ellipsizeEnd,
  formatCount,
  formatDateTime,
} from '../../../Utils/Format';

// User-facing strings for the items of `merges.loadItems`.

// A cell can hold a megabyte, which would stall the list's layout.
const MAX_SHOWN_LENGTH = 2000;

const describeCell = value => {
  if (isBlank(value)) {
    return '(empty)';
  }
  return ellipsizeEnd(value, MAX_SHOWN_LENGTH);
};

const describeReview = value => {
  const review = parseReview(value);
  if (review === null) {
    return 'Not reviewed';
  }
  const status = review.status === 'approved' ? 'Approved' : 'Redo';
  return review.note ? `${status}: ${review.note}` : status;
};

const describeDefinition = column =>
  [
    column.name,
    COLUMN_TYPE_OPTIONS[column.type].label,
    column.required && 'Required',
    column.hierarchyLevel !== null && `Level ${column.hierarchyLevel + 1}`,
    describeColumn(column),
    column.choices.join(', '),
  ]
    .filter(Boolean)
    .join(' · ');

const VALUE_DESCRIBERS_BY_TYPE = {
  cell: describeCell,
  photos: value =>
    isBlank(value)
      ? 'No photos'
      : formatCount(value.split('|').length, 'photo'),
  deletion: value => (value === 'deleted' ? 'Row deleted' : 'Row kept'),
  review: describeReview,
  gone: value => (value ? 'Not in the design' : 'In the design'),
  column: value =>
    value === null ? 'Column deleted' : describeDefinition(value),
};

const SUBJECTS_BY_TYPE = {
  row: 'New row',
  deletion: 'Row',
  review: 'Review',
  gone: 'Row',
};

export const describeValue = (item, side) =>
  VALUE_DESCRIBERS_BY_TYPE[item.type](item[side].value);

export const describeSubject = ({ type, columnName }) =>
  SUBJECTS_BY_TYPE[type] ?? columnName;

export const describeLocation = ({ tableName, nodeLabels, rowLabel }) =>
  formatNodePath([tableName, ...nodeLabels, ...(rowLabel ? [rowLabel] : [])]);

/** "Crew A · 8 Jan 2027, 09:12", or '' for a value that came from a file. */
export const describeAuthor = ({ crew, createdAt }) =>
  [crew, createdAt && formatDateTime(createdAt)].filter(Boolean).join(' · ');
