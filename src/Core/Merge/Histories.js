// Compares the histories of one field on two phones, by change ids alone. A
// field state is `{ value, changes }`, with `changes` in recording order.

export const LOCAL = 'local';
export const INCOMING = 'incoming';

// Between concurrent changes the higher priority wins, and equal ones conflict.
const PRIORITY = { none: 0, redundant: 1, decision: 2, edit: 3 };
const PRIORITIES_BY_KIND = new Map([
  ['converted', PRIORITY.redundant],
  ['undone', PRIORITY.decision],
  ['merged', PRIORITY.decision],
  ['kept', PRIORITY.decision],
]);

export const groupChangesByField = changes => {
  const changesByField = new Map();
  for (const change of changes) {
    if (!changesByField.has(change.field)) {
      changesByField.set(change.field, []);
    }
    changesByField.get(change.field).push(change);
  }
  return changesByField;
};

export const getUnseenChanges = (changes, otherChanges) => {
  if (changes.length === 0 || otherChanges.length === 0) {
    return changes;
  }
  const seenIds = new Set(otherChanges.map(change => change.id));
  return changes.filter(change => !seenIds.has(change.id));
};

/** Returns one field's `changes` without each undone change and its undo. */
export const removeUndonePairs = changes => {
  const remainingChanges = [];
  for (const change of changes) {
    const undoneIndex =
      change.kind === 'undone'
        ? remainingChanges.findLastIndex(
            ({ oldValue, newValue }) =>
              oldValue === change.newValue && newValue === change.oldValue,
          )
        : -1;
    if (undoneIndex === -1) {
      remainingChanges.push(change);
    } else {
      remainingChanges.splice(undoneIndex, 1);
    }
  }
  return remainingChanges;
};

/** The field's value before its first change. */
export const getInitialValue = ({ value, changes }) =>
  removeUndonePairs(changes)[0]?.oldValue ?? value;

/**
 * Whether no change mentions the field's value. It was imported, and any changes
 * are those of a crew whose template omitted it, and who left the cell empty.
 */
export const hasUnrecordedValue = ({ value, changes }) =>
  value !== '' &&
  (changes[changes.length - 1]?.newValue ?? '') === '' &&
  changes.every(
    change => change.oldValue !== value && change.newValue !== value,
  );

/** Whether `changes` applied or declined `value` from a revised design. */
const hasSeenDesignValue = (changes, value) =>
  removeUndonePairs(changes).some(
    ({ kind, oldValue, newValue }) =>
      (kind === 'design' && newValue === value) ||
      (kind === 'kept' && oldValue === value),
  );

const getPriority = (changes, otherChanges = []) =>
  removeUndonePairs(changes).reduce(
    (priority, { kind, newValue }) =>
      Math.max(
        priority,
        kind === 'design' && hasSeenDesignValue(otherChanges, newValue)
          ? PRIORITY.redundant
          : (PRIORITIES_BY_KIND.get(kind) ?? PRIORITY.edit),
      ),
    PRIORITY.none,
  );

/**
 * A template carries a value without its history. Returns the number of leading
 * changes of `state` that produced the value that `other` started from.
 */
const countInheritedChanges = (state, other) => {
  const initialValue = getInitialValue(other);
  if (initialValue === '' || initialValue === getInitialValue(state)) {
    return 0;
  }
  const { changes } = state;
  const count =
    changes.findIndex(change => change.newValue === initialValue) + 1;
  const isLinear = changes
    .slice(1, count)
    .every((change, index) => change.oldValue === changes[index].newValue);
  return isLinear ? count : 0;
};

const getUnseenPriority = (state, other) =>
  getPriority(
    getUnseenChanges(
      state.changes.slice(countInheritedChanges(state, other)),
      other.changes,
    ),
    other.changes,
  );

const findGreaterSide = (localAmount, incomingAmount) => {
  if (localAmount === incomingAmount) {
    return null;
  }
  return localAmount > incomingAmount ? LOCAL : INCOMING;
};

/** Whether one field's `changes` include an edit that was not undone. */
export const hasEdit = changes => getPriority(changes) === PRIORITY.edit;

export const hasUnseenEdit = (state, other) =>
  state.value !== other.value &&
  getUnseenPriority(state, other) === PRIORITY.edit;

/** The side whose concurrent changes have the higher priority, or null. */
export const findPrevailingSide = (localChanges, incomingChanges) =>
  findGreaterSide(getPriority(localChanges), getPriority(incomingChanges));

/** The side whose state supersedes the other's, or null when neither does. */
export const findNewerSide = (local, incoming) => {
  const localCount = getUnseenChanges(local.changes, incoming.changes).length;
  const incomingCount = getUnseenChanges(
    incoming.changes,
    local.changes,
  ).length;
  return localCount === 0 || incomingCount === 0
    ? findGreaterSide(localCount, incomingCount)
    : findGreaterSide(
        getUnseenPriority(local, incoming),
        getUnseenPriority(incoming, local),
      );
};
