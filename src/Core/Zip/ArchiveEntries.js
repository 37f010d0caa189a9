import { AppError } from '../AppError';
import { requireTableCapacity } from '../Reports';
import { MAX_ARCHIVE_ENTRIES } from './ZipLimits';

export const ZIP_SIGNATURE_BYTES = 4;

// A local header, an empty archive's end record, and a split archive's marker.
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08'];
const UNSAFE_PATH = /^[/\\]|^[a-z]:[/\\]|(^|[/\\])\.\.([/\\]|$)|\0/i;
const SYSTEM_FILE =
  /(^|\/)(__MACOSX\/|\._[^/]*$|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
// Excel, OpenDocument and Numbers workbooks are ZIP archives.
const WORKBOOK_PART = /^(\[Content_Types]\.xml|mimetype|Index\/Document\.iwa)$/;
const MANIFEST = /(^|\/)splicebook\/manifest\.json$/i;
const HAND_OVER_FIXED_NAMES = /^(splicebook\/.*|photos\/)/i;

export const hasZipSignature = binary =>
  ZIP_SIGNATURES.includes(binary.slice(0, ZIP_SIGNATURE_BYTES));

/** An entry's name is its path in NFC, with forward slashes. */
export const toEntryName = path =>
  path
    .normalize('NFC')
    .split(/[/\\]/)
    .filter(segment => segment !== '' && segment !== '.')
    .join('/');

/** False for a directory, and for a file that an operating system added. */
export const isContentEntry = ({ path, isDirectory }) =>
  !isDirectory && !path.endsWith('\\') && !SYSTEM_FILE.test(toEntryName(path));

export const isCsvName = name => /\.[ct]sv$/i.test(name);

const findDuplicate = names =>
  [...names].sort().find((name, index, sorted) => name === sorted[index + 1]);

const requireExtractableEntries = entries => {
  if (entries.length > MAX_ARCHIVE_ENTRIES) {
    throw new AppError('archiveHasTooManyEntries', {
      limit: MAX_ARCHIVE_ENTRIES,
    });
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new AppError('archiveEncrypted');
  }
  if (entries.some(entry => UNSAFE_PATH.test(entry.path))) {
    throw new AppError('archiveUnsafe');
  }
};

/**
 * Throws unless an archive with `entries` can be opened. Returns its `kind`,
 * 'handOver' or 'plain'. A hand-over also has `contentPrefix`: its enclosing
 * directories, with a trailing slash, or ''.
 */
export const classifyArchive = entries => {
  requireExtractableEntries(entries);
  const names = entries
    .filter(isContentEntry)
    .map(entry => toEntryName(entry.path));
  if (names.some(name => WORKBOOK_PART.test(name))) {
    throw new AppError('csvNotText');
  }
  const duplicateName = findDuplicate(names);
  if (duplicateName !== undefined) {
    throw new AppError('archiveHasDuplicateEntry', { name: duplicateName });
  }

  const manifestNames = names.filter(name => MANIFEST.test(name));
  if (manifestNames.length > 1) {
    throw new AppError('archiveHasSeveralHandOvers');
  }
  if (manifestNames.length === 1) {
    const contentPrefix = manifestNames[0].replace(MANIFEST, '$1');
    return { kind: 'handOver', contentPrefix };
  }

  const csvCount = names.filter(isCsvName).length;
  if (csvCount === 0) {
    throw new AppError('archiveHasNoCsv');
  }
  requireTableCapacity(csvCount);
  return { kind: 'plain' };
};

/** The name that the hand-over format gives the entry `name`. */
export const toHandOverName = (name, contentPrefix) =>
  name
    .slice(contentPrefix.length)
    .replace(HAND_OVER_FIXED_NAMES, fixedName => fixedName.toLowerCase());
