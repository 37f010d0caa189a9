import { isNumber } from '../Cells';
import { toComparisonKey } from '../Text';
import {
  findNewerSide,
  getInitialValue,
  getUnseenChanges,
  hasUnrecordedValue,
  LOCAL,
  removeUndonePairs,
} from './Histories';
import { isSameNumber, isSameText } from './Spellings';

// Each function takes two field states, and returns the merged value, or null
// for a conflict.

export const mergeField = (local, incoming) => {
  if (local.value === incoming.value) {
    return local.value;
  }
  const side = findNewerSide(local, incoming);
  if (side === null) {
    return null;
  }
  return side === LOCAL ? local.value : incoming.value;
};

/** For a review or a flag: setting it prevails over a concurrent removal. */
export const mergeMark = (local, incoming) => {
  const value = mergeField(local, incoming);
  const isSetOnBothSides = local.value !== '' && incoming.value !== '';
  return value === null && !isSetOnBothSides
    ? local.value || incoming.value
    : value;
};

/**
 * A cell can be empty although nobody cleared a value: a template omitted the
 * value, or its column was deleted and restored. `other` then supplies it.
 */
const fillOmittedValue = (state, other) => {
  if (state.value !== '') {
    return state;
  }
  const changes = removeUndonePairs(state.changes);
  if (changes.length > 0 && changes.every(change => change.newValue !== '')) {
    return { ...state, value: other.value };
  }
  const value = hasUnrecordedValue(other)
    ? other.value
    : getInitialValue(other);
  return getInitialValue(state) === '' ? { ...state, value } : state;
};

const isNumberColumn = column => column.type === 'number';

const ignoresCase = column =>
  column.hierarchyLevel !== null || column.type === 'choice';

const isSameReading = (first, second, columns) =>
  isSameText(first, second) ||
  (columns.some(isNumberColumn) && isSameNumber(first, second)) ||
  (columns.some(ignoresCase) &&
    toComparisonKey(first) === toComparisonKey(second));

/** Whether the changes that `other` lacks filled an empty cell and cleared it. */
const wasTypedAndCleared = (state, other) =>
  state.value === '' &&
  removeUndonePairs(getUnseenChanges(state.changes, other.changes))[0]
    ?.oldValue === '';

/** `columns` are the cell's column as each side defines it. */
export const mergeCell = (local, incoming, columns) => {
  if (local.value === '' && local.changes.length === 0) {
    return incoming.value;
  }
  const differsOnlyInDecimalMark =
    local.value.replace(',', '.') === incoming.value.replace(',', '.') &&
    isNumber(local.value) &&
    columns.some(isNumberColumn);
  if (local.value === incoming.value || differsOnlyInDecimalMark) {
    return local.value;
  }
  const value = mergeField(
    fillOmittedValue(local, incoming),
    fillOmittedValue(incoming, local),
  );
  if (value !== null) {
    return value;
  }
  const isAgreed =
    isSameReading(local.value, incoming.value, columns) ||
    wasTypedAndCleared(local, incoming) ||
    wasTypedAndCleared(incoming, local);
  return isAgreed ? local.value || incoming.value : null;
};
