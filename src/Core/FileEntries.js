import { getPhotosDirectory } from './Paths';
import { mapInBlocks } from './Scheduling';
import { foldForSearch, toComparisonKey } from './Text';

const FILE_KINDS_BY_EXTENSION = new Map([
  ['csv', 'csv'],
  ['zip', 'zip'],
  ['pdf', 'pdf'],
  ['jpg', 'photo'],
  ['jpeg', 'photo'],
]);
const MIME_TYPES_BY_KIND = {
  csv: 'text/csv',
  zip: 'application/zip',
  pdf: 'application/pdf',
  photo: 'image/jpeg',
  other: 'application/octet-stream',
};
const SORTED_NUMBER_WIDTH = 12;

/** Returns 'directory', 'csv', 'zip', 'pdf', 'photo' or 'other'. */
export const getEntryKind = ({ name, isDirectory }) => {
  if (isDirectory) {
    return 'directory';
  }
  const extension = name.slice(name.lastIndexOf('.') + 1).toLowerCase();
  return FILE_KINDS_BY_EXTENSION.get(extension) ?? 'other';
};

export const getMimeType = file => MIME_TYPES_BY_KIND[getEntryKind(file)];

const getSortKey = ({ name, isDirectory }) =>
  (isDirectory ? '0' : '1') +
  foldForSearch(name).replace(/\d+/g, digits =>
    digits.padStart(SORTED_NUMBER_WIDTH, '0'),
  );

/** Directories first, then by name, with `day2` before `day10`. */
export const sortEntries = async entries => {
  const keyedEntries = await mapInBlocks(entries, entry => ({
    entry,
    key: getSortKey(entry),
  }));
  return keyedEntries
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ entry }) => entry);
};

// Paths are compared in NFC, because iOS may list a stored name in NFD.
export const isSamePath = (first, second) =>
  toComparisonKey(first) === toComparisonKey(second);

/** Whether `path` is `directory` or one of its descendants. */
export const isWithinDirectory = (path, directory) =>
  toComparisonKey(`${path}/`).startsWith(toComparisonKey(`${directory}/`));

/** The one of `reports` whose photos directory is or contains `path`. */
export const findPhotoOwner = (reports, path) =>
  reports.find(report =>
    isWithinDirectory(path, getPhotosDirectory(report.directory)),
  );
