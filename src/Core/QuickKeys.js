export const QUICK_KEY_COUNT = 12;
/** The number of entries that a key must go unused before it is reassigned. */
export const MIN_IDLE_ENTRY_COUNT = 48;

/** Each of `keys` is `{ value, lastUsedAt }`, where time is `entryCount`. */
export const EMPTY_QUICK_KEYS = { keys: [], entryCount: 0 };

/** The key that has `value`, else a free key, else the longest idle key, or -1. */
const findKeyIndex = ({ keys, entryCount }, value) => {
  const assignedIndex = keys.findIndex(key => key.value === value);
  if (assignedIndex !== -1) {
    return assignedIndex;
  }
  if (keys.length < QUICK_KEY_COUNT) {
    return keys.length;
  }
  const idleCounts = keys.map(key => entryCount - key.lastUsedAt);
  const maxIdleCount = Math.max(...idleCounts);
  return maxIdleCount >= MIN_IDLE_ENTRY_COUNT
    ? idleCounts.indexOf(maxIdleCount)
    : -1;
};

/** Returns `quickKeys` after one entry of `value`, typed or tapped. */
export const recordQuickKeyEntry = (quickKeys, value) => {
  const keyIndex = findKeyIndex(quickKeys, value);
  const entryCount = quickKeys.entryCount + 1;
  const keys = [...quickKeys.keys];
  if (keyIndex !== -1) {
    keys[keyIndex] = { value, lastUsedAt: entryCount };
  }
  return { keys, entryCount };
};
