import { FLAG_SET, parseReview } from '../Fields';
import { splitNameList } from '../Photos';
import { mergeCell, mergeField, mergeMark } from './FieldMerge';
import {
  getUnseenChanges,
  hasUnrecordedValue,
  hasUnseenEdit,
  INCOMING,
  LOCAL,
} from './Histories';
import { hasSameNames, limitPhotoList, mergePhotoLists } from './PhotoMerge';
import { translatePhotoNames } from './PhotoRenaming';

// A comparison is `{ field, column, local, incoming, choice }`: one field's two
// states, and the side that applies if they conflict. Its outcome adds the
// merged `value`, and may add `isConflict`, `newPhotos` and a `rejectedValue`,
// which the history must record.

const getOtherSide = side => (side === LOCAL ? INCOMING : LOCAL);

/** A null `value` is a conflict. */
const toOutcome = (comparison, value) => {
  const { field, column, local, incoming, choice } = comparison;
  const isConflict = value === null;
  return {
    field,
    column,
    local,
    incoming,
    isConflict,
    value: isConflict ? comparison[choice].value : value,
    rejectedValue: isConflict
      ? comparison[getOtherSide(choice)].value
      : undefined,
  };
};

const resolvePhotoCell = (comparison, registry) => {
  const { local, choice } = comparison;
  const incoming = translatePhotoNames(local, comparison.incoming, registry);
  const unlimitedValue = mergePhotoLists(local, incoming);
  const names = splitNameList(unlimitedValue);
  const value = limitPhotoList(
    unlimitedValue,
    [...local.photos, ...incoming.photos],
    choice === LOCAL ? local.value : incoming.value,
  );
  const isConflict = value !== unlimitedValue;
  return {
    ...comparison,
    incoming,
    value,
    isConflict,
    rejectedValue: isConflict ? unlimitedValue : undefined,
    newPhotos: incoming.photos.filter(photo => names.includes(photo.fileName)),
  };
};

/**
 * A crew that started from a template never saw this phone's imported value.
 * It becomes the old value of the crew's next change, so the history has it.
 */
const recordImportedValue = outcome => {
  const { local, incoming, value } = outcome;
  const replacesUnseenValue =
    local.value !== value &&
    hasUnrecordedValue(local) &&
    incoming.changes.every(change => change.newValue !== local.value);
  if (!replacesUnseenValue) {
    return outcome;
  }
  const [firstChange] = getUnseenChanges(incoming.changes, local.changes);
  const changes = incoming.changes.map(change =>
    change === firstChange && change.oldValue === ''
      ? { ...change, oldValue: local.value }
      : change,
  );
  return { ...outcome, incoming: { ...incoming, changes } };
};

export const resolveCell = (comparison, mapping, registry) => {
  const { local, incoming } = comparison;
  if (!mapping.incoming) {
    return toOutcome(comparison, local.value);
  }
  const hasPhotos = local.photos.length + incoming.photos.length > 0;
  if (
    hasPhotos ||
    mapping.local?.type === 'photo' ||
    mapping.incoming.type === 'photo'
  ) {
    return resolvePhotoCell(comparison, registry);
  }
  if (!mapping.local) {
    return toOutcome(comparison, incoming.value);
  }
  const columns = [mapping.local, mapping.incoming];
  return recordImportedValue(
    toOutcome(comparison, mergeCell(local, incoming, columns)),
  );
};

export const resolveMark = comparison =>
  toOutcome(comparison, mergeMark(comparison.local, comparison.incoming));

/** Whether a change that `side` had not seen alters its value of the cell. */
const isOverridden = (outcome, side) => {
  const state = outcome[side];
  const isSameValue =
    outcome.column.type === 'photo'
      ? hasSameNames(state.value, outcome.value)
      : state.value === outcome.value;
  const otherChanges = outcome[getOtherSide(side)].changes;
  return (
    !isSameValue && getUnseenChanges(otherChanges, state.changes).length > 0
  );
};

/** An approval is withdrawn unless a side that holds it had the merged cells. */
export const resolveReview = (comparison, cellOutcomes) => {
  const outcome = resolveMark(comparison);
  const isApprovedBy = side =>
    comparison[side].value === outcome.value &&
    !cellOutcomes.some(cellOutcome => isOverridden(cellOutcome, side));
  const isStale =
    parseReview(outcome.value)?.status === 'approved' &&
    ![LOCAL, INCOMING].some(isApprovedBy);
  return isStale
    ? { ...outcome, value: '', rejectedValue: outcome.value }
    : outcome;
};

/** A deletion conflicts with any edit in `otherOutcomes` that it had not seen. */
export const resolveExistence = (comparison, otherOutcomes) => {
  const { local, incoming } = comparison;
  const value = mergeField(local, incoming);
  if (value === FLAG_SET || local.value === incoming.value) {
    return toOutcome(comparison, value);
  }
  const liveSide = local.value === FLAG_SET ? LOCAL : INCOMING;
  const editedOutcome = otherOutcomes.find(outcome =>
    hasUnseenEdit(outcome[liveSide], outcome[getOtherSide(liveSide)]),
  );
  if (editedOutcome === undefined) {
    return toOutcome(comparison, value);
  }
  // The preview names the crew and time of the edit, not of the row's addition.
  const { changes } = editedOutcome[liveSide];
  return {
    ...toOutcome(comparison, null),
    previewStates: { [liveSide]: { value: FLAG_SET, changes } },
  };
};
