import { encodeUtf8 } from '../Bytes';
import { hasLegalCharacters } from '../FileNames';
import { getBaseName, getParentPath, getPhotosDirectory } from '../Paths';
import { findFreePhotoNames, MAX_PHOTO_NAME_BYTES } from '../PhotoNames';
import { splitPhotoNames } from '../Photos';
import { toComparisonKey } from '../Text';
import { toEntryName } from './ArchiveEntries';

// How the cells of a plain ZIP's CSV files refer to its photos. A reference is
// a file name or a path, and a file is `{ name, size }` with its entry name.

const IMAGE_EXTENSION = /\.(jpe?g|png|heic|webp)$/i;
const OTHER_SEPARATORS = /\s*[,;\n]\s*/;

export const isImageName = name => IMAGE_EXTENSION.test(name);

export const isPhotoFile = file => isImageName(file.name) && file.size > 0;

/** Also accepts the commas, semicolons and line breaks that people type. */
export const splitPhotoReferences = (column, value) =>
  splitPhotoNames(column, value).flatMap(text => {
    const parts = text.split(OTHER_SEPARATORS);
    return parts.every(isImageName) ? parts : [text];
  });

const getNameKey = name => toComparisonKey(getBaseName(name));

/** The path from the archive's root, with a leading slash. */
const getPathKey = name => `/${toComparisonKey(name)}`;

/**
 * Returns `findPhotoFiles(reference, csvName)`, which gives the best matches
 * among `files`: none, one, or several that nothing tells apart.
 */
export const createPhotoFinder = files => {
  const filesByNameKey = new Map();
  for (const file of files.filter(isPhotoFile)) {
    const key = getNameKey(file.name);
    filesByNameKey.set(key, [...(filesByNameKey.get(key) ?? []), file]);
  }

  return (reference, csvName) => {
    const name = toEntryName(reference);
    const candidates = filesByNameKey.get(getNameKey(name)) ?? [];
    if (candidates.length < 2) {
      return candidates;
    }
    const csvDirectory = getParentPath(getPathKey(csvName));
    const tieBreakers = [
      file => getPathKey(file.name).endsWith(getPathKey(name)),
      file => getPathKey(file.name).startsWith(`${csvDirectory}/`),
      file =>
        getParentPath(getPathKey(file.name)) ===
        getPhotosDirectory(csvDirectory),
      file => getBaseName(file.name) === getBaseName(name),
    ];
    return tieBreakers.reduce(
      (matches, isPreferred) =>
        matches.some(isPreferred) ? matches.filter(isPreferred) : matches,
      candidates,
    );
  };
};

const isUsableName = name =>
  hasLegalCharacters(name) && encodeUtf8(name).length <= MAX_PHOTO_NAME_BYTES;

/**
 * Returns `allocateName(reference, getStem)`. A photo keeps the name that its
 * cell gives it. When that is illegal or already allocated, it gets the app's
 * own next name for `getStem()`, which is none of `reservedNames`.
 */
export const createPhotoNameAllocator = reservedNames => {
  const reservedKeys = new Set(reservedNames.map(getNameKey));
  const allocatedKeys = new Set();
  const lastSequenceByStem = new Map();

  const generateName = (stem, extension) => {
    let name;
    do {
      const firstSequence = (lastSequenceByStem.get(stem) ?? 0) + 1;
      lastSequenceByStem.set(stem, firstSequence);
      const [jpegName] = findFreePhotoNames(stem, [], { firstSequence });
      name = jpegName.replace(IMAGE_EXTENSION, extension.toLowerCase());
    } while (
      reservedKeys.has(getNameKey(name)) ||
      allocatedKeys.has(getNameKey(name))
    );
    return name;
  };

  return (reference, getStem) => {
    const ownName = getBaseName(toEntryName(reference));
    const name =
      isUsableName(ownName) && !allocatedKeys.has(getNameKey(ownName))
        ? ownName
        : generateName(getStem(), IMAGE_EXTENSION.exec(ownName)[0]);
    allocatedKeys.add(getNameKey(name));
    return name;
  };
};
