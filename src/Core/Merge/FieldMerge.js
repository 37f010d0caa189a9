import { isNumber } from '../Cells';
import {
  findNewerSide,
  getInitialValue,
  LOCAL,
  removeUndonePairs,
} from './Histories';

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
  return getInitialValue(state) === ''
    ? { ...state, value: getInitialValue(other) }
    : state;
};

const isSameNumber = (first, second) =>
  isNumber(first) && first.replace(',', '.') === second.replace(',', '.');

/** With `ignoresDecimalMark`, `1,5` equals `1.5`. */
export const mergeCell = (local, incoming, { ignoresDecimalMark } = {}) =>
  local.value === incoming.value ||
  (ignoresDecimalMark && isSameNumber(local.value, incoming.value))
    ? local.value
    : mergeField(
        fillOmittedValue(local, incoming),
        fillOmittedValue(incoming, local),
      );
