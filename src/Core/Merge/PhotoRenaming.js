import { NOT_APPLICABLE } from '../Cells';
import { joinPhotoNames, splitNameList } from '../Photos';

// A photo can have a different name on each phone, and each phone's history
// uses that phone's names. A photo cell's state also has the cell's `photos`.

/** Every name in a cell's value, records and history, listed names first. */
const collectNames = ({ value, photos, changes }) =>
  new Set([
    ...splitNameList(value),
    ...photos.map(photo => photo.fileName),
    ...changes.flatMap(change => splitNameList(change.oldValue)),
    ...changes.flatMap(change => splitNameList(change.newValue)),
  ]);

/** Whether `name` came from an imported file, and so is the same everywhere. */
const isImportedName = ({ changes }, name) => {
  const firstChange = changes.find(({ oldValue, newValue }) =>
    [...splitNameList(oldValue), ...splitNameList(newValue)].includes(name),
  );
  return (
    firstChange === undefined ||
    firstChange.kind === 'design' ||
    splitNameList(firstChange.oldValue).includes(name)
  );
};

/** Both copies of a shared change list the same photos in the same order. */
const pairNamesByHistory = (local, incoming) => {
  const localChanges = new Map(
    local.changes.map(change => [change.id, change]),
  );
  const localNamesByName = new Map();
  for (const { id, newValue } of incoming.changes) {
    const localNames = splitNameList(localChanges.get(id)?.newValue ?? '');
    splitNameList(newValue)
      .slice(0, localNames.length)
      .forEach((name, index) => localNamesByName.set(name, localNames[index]));
  }
  return localNamesByName;
};

const findLocalPhoto = (localPhotos, photo, pairedName) =>
  localPhotos.find(({ id }) => id === photo.id) ??
  localPhotos.find(
    ({ fileName, crc32 }) => fileName === pairedName && crc32 === photo.crc32,
  );

/**
 * Returns the `incoming` state in this phone's names. Its `photos` are only
 * those whose file is new here, each with its `incomingName`.
 */
export const translatePhotoNames = (local, incoming, registry) => {
  const pairedNames = pairNamesByHistory(local, incoming);
  const usedNames = collectNames(local);
  const listedNames = splitNameList(incoming.value);
  const newPhotos = [];

  const translateName = name => {
    const photo = incoming.photos.find(({ fileName }) => fileName === name);
    const pairedName =
      pairedNames.get(name) ?? (isImportedName(incoming, name) ? name : null);
    const localPhoto = photo && findLocalPhoto(local.photos, photo, pairedName);
    if (localPhoto) {
      return localPhoto.fileName;
    }
    const fileName =
      pairedName !== null && !(photo && registry.hasFile(pairedName))
        ? pairedName
        : registry.findFreeName(name, usedNames);
    usedNames.add(fileName);
    if (photo?.uri) {
      newPhotos.push(
        registry.registerPhoto({ ...photo, fileName, incomingName: name }),
      );
    } else if (listedNames.includes(name)) {
      registry.reserveName(fileName);
    }
    return fileName;
  };

  const translations = new Map(
    [...collectNames(incoming)]
      .filter(name => name !== NOT_APPLICABLE)
      .map(name => [name, translateName(name)])
      .filter(([name, localName]) => name !== localName),
  );
  const translateValue = value => {
    const names = splitNameList(value);
    return names.some(name => translations.has(name))
      ? joinPhotoNames(names.map(name => translations.get(name) ?? name))
      : value;
  };

  return {
    value: translateValue(incoming.value),
    photos: newPhotos,
    changes: incoming.changes.map(change => ({
      ...change,
      oldValue: translateValue(change.oldValue),
      newValue: translateValue(change.newValue),
    })),
  };
};
