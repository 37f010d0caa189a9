import {
  EXISTS_FIELD,
  FLAG_SET,
  GONE_FROM_DESIGN_FIELD,
  parseReview,
  REVIEW_FIELD,
} from '../Core/Fields';

const LABELS_BY_CHANGE_KIND = new Map([
  ['typed', 'Typed'],
  ['filled', 'Filled'],
  ['merged', 'Merged'],
  ['undone', 'Undone'],
  ['restored', 'Restored'],
  ['converted', 'Converted'],
  ['design', 'Design update'],
  ['kept', 'Kept over the design'],
]);

const REVIEW_LABELS = { approved: 'Approved', redo: 'Redo' };

const formatReview = value => {
  const review = parseReview(value);
  return review === null
    ? 'No mark'
    : [REVIEW_LABELS[review.status], review.note].filter(Boolean).join(': ');
};

const FORMATTERS_BY_FIELD = new Map([
  [
    EXISTS_FIELD,
    value => (value === FLAG_SET ? 'In the table' : 'Not in the table'),
  ],
  [REVIEW_FIELD, formatReview],
  [
    GONE_FROM_DESIGN_FIELD,
    value => (value === FLAG_SET ? 'Not in design' : 'In design'),
  ],
]);

const getTitle = ({ field, column, kind, newValue, rowCount }) => {
  const subject = rowCount > 1 ? 'Rows' : 'Row';
  switch (field) {
    case EXISTS_FIELD:
      if (newValue !== FLAG_SET) {
        return `${subject} deleted`;
      }
      if (kind === 'merged') {
        return `${subject} kept`;
      }
      return ['undone', 'restored'].includes(kind)
        ? `${subject} restored`
        : `${subject} added`;
    case REVIEW_FIELD:
      return 'Review';
    case GONE_FROM_DESIGN_FIELD:
      return 'Design';
    default:
      return column?.name ?? 'Deleted column';
  }
};

const getMethod = ({ kind, isMerged }) => {
  const label = LABELS_BY_CHANGE_KIND.get(kind) ?? 'Changed';
  return isMerged && kind !== 'merged' ? `${label}, merged` : label;
};

/** Words for a history entry: `{ title, oldText, newText, method }`. */
export const describeHistoryEntry = entry => {
  const formatValue = FORMATTERS_BY_FIELD.get(entry.field) ?? String;
  return {
    title: getTitle(entry),
    oldText: formatValue(entry.oldValue),
    newText: formatValue(entry.newValue),
    method: getMethod(entry),
  };
};
