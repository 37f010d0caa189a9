import { NOT_APPLICABLE } from '../Cells';
import { MAX_PHOTOS_PER_CELL } from '../Limits';
import { joinPhotoNames, splitNameList } from '../Photos';
import {
  findPrevailingSide,
  getUnseenChanges,
  INCOMING,
  LOCAL,
} from './Histories';

/** The `changes` that add or remove `name`, with its presence as their values. */
const getPresenceChanges = (changes, name) =>
  changes
    .map(({ kind, oldValue, newValue }) => ({
      kind,
      oldValue: splitNameList(oldValue).includes(name),
      newValue: splitNameList(newValue).includes(name),
    }))
    .filter(change => change.oldValue !== change.newValue);

export const hasSameNames = (firstValue, secondValue) =>
  joinPhotoNames(splitNameList(firstValue).sort()) ===
  joinPhotoNames(splitNameList(secondValue).sort());

/**
 * Returns the value that lists the photos of both states, which use the same
 * names. A photo is omitted only when the side that lacks it has removed it.
 */
export const mergePhotoLists = (local, incoming) => {
  if (hasSameNames(local.value, incoming.value)) {
    return local.value;
  }
  const localNames = splitNameList(local.value);
  const incomingNames = splitNameList(incoming.value);
  const localChanges = getUnseenChanges(local.changes, incoming.changes);
  const incomingChanges = getUnseenChanges(incoming.changes, local.changes);

  const isRemoved = name => {
    const side = findPrevailingSide(
      getPresenceChanges(localChanges, name),
      getPresenceChanges(incomingChanges, name),
    );
    return (
      (side === LOCAL && !localNames.includes(name)) ||
      (side === INCOMING && !incomingNames.includes(name))
    );
  };

  const names = [...new Set([...localNames, ...incomingNames])].filter(
    name => !isRemoved(name),
  );
  const value = joinPhotoNames(
    names.filter(name => name !== NOT_APPLICABLE || names.length === 1),
  );
  return hasSameNames(value, local.value) ? local.value : value;
};

/**
 * Returns `value` with at most the permitted number of `photos`. Those that
 * `preferredValue` lists are retained first.
 */
export const limitPhotoList = (value, photos, preferredValue) => {
  const names = splitNameList(value);
  const preferredNames = splitNameList(preferredValue);
  const attachedNames = names.filter(name =>
    photos.some(photo => photo.fileName === name),
  );
  const excessNames = [
    ...attachedNames.filter(name => preferredNames.includes(name)),
    ...attachedNames.filter(name => !preferredNames.includes(name)),
  ].slice(MAX_PHOTOS_PER_CELL);
  return excessNames.length === 0
    ? value
    : joinPhotoNames(names.filter(name => !excessNames.includes(name)));
};
