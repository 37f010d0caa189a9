import { describeColumn } from '../../../Controls/ColumnEditor/ColumnLabels';
import { COLUMN_TYPE_OPTIONS } from '../../../Controls/ColumnTypes';
import { NOT_APPLICABLE } from '../../../Core/Cells';
import { parseReview } from '../../../Core/Fields';
import { MAX_PHOTOS_PER_CELL } from '../../../Core/Limits';
import { splitNameList } from '../../../Core/Photos';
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

const describePhotos = value => {
  if (isBlank(value)) {
    return 'No photos';
  }
  return value === NOT_APPLICABLE
    ? value
    : formatCount(splitNameList(value).length, 'photo');
};

const describeReview = value => {
  const review = parseReview(value);
  if (review === null) {
    return 'Not reviewed';
  }
  const status = review.status === 'approved' ? 'Approved' : 'Redo';
  return review.note ? `${status}: ${review.note}` : status;
};

export const describeDefinition = column =>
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
  photos: describePhotos,
  deletion: value => (value === 'deleted' ? 'Row deleted' : 'In the table'),
  review: describeReview,
  gone: value => (value ? 'Not in the design' : 'In the design'),
  column: describeDefinition,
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

const describeColumnConflict = item => {
  const subject = `Column ${item.columnName}`;
  if (item.local.value !== null && item.incoming.value !== null) {
    return {
      subject,
      explanation:
        'Its settings were changed on both phones. The values stay whichever you choose.',
      describeChoice: side => describeValue(item, side),
    };
  }
  return {
    subject,
    explanation:
      'It was deleted on one phone and filled in or changed on the other.',
    describeChoice: side =>
      item[side].value === null
        ? 'Delete the column and its values'
        : 'Keep the column and its values',
  };
};

/** Returns `{ subject, explanation, describeChoice(side) }`. A value needs no explanation. */
export const describeConflict = item => {
  switch (item.type) {
    case 'column':
      return describeColumnConflict(item);
    case 'deletion':
      return {
        subject: 'Deleted row',
        explanation: 'It was deleted on one side and edited on the other.',
        describeChoice: side =>
          item[side].value === 'deleted'
            ? 'Delete the row'
            : 'Keep the edited row',
      };
    case 'photos':
      return {
        subject: item.columnName,
        explanation: `Together there are more than the ${MAX_PHOTOS_PER_CELL} photos that a field holds. Choose whose come first. The others fill the room left, and the rest are removed.`,
        describeChoice: side => `${describeValue(item, side)} first`,
      };
    default:
      return {
        subject: describeSubject(item),
        explanation: null,
        describeChoice: side => describeValue(item, side),
      };
  }
};

export const describeLocation = ({ tableName, nodeLabels, rowLabel }) =>
  formatNodePath([tableName, ...nodeLabels, ...(rowLabel ? [rowLabel] : [])]);

/** "Crew A · 8 Jan 2027, 09:12", or '' for a value that came from a file. */
export const describeAuthor = ({ crew, createdAt }) =>
  [crew, createdAt && formatDateTime(createdAt)].filter(Boolean).join(' · ');
