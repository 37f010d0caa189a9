import { AppError } from './AppError';
import { encodeUtf8 } from './Bytes';
import { toSafeFileName, truncateToBytes } from './FileNames';
import { requireName } from './Reports';
import { toComparisonKey } from './Text';

// An output is one or more files that share a name. Each file's name is that
// name followed by the file's suffix, such as `.zip` or `_Splices.csv`.

export const MAX_OUTPUT_NAME_LENGTH = 120;

// File systems allow 255 bytes. The remainder is for the number of "Keep both".
const MAX_FILE_NAME_BYTES = 245;

const removeTypedExtension = (name, suffix) => {
  const extension = suffix.slice(suffix.lastIndexOf('.'));
  return name.toLowerCase().endsWith(extension)
    ? name.slice(0, -extension.length)
    : name;
};

/** Returns a legal file name for each of `suffixes`. */
export const getOutputFileNames = ({ name, suffixes }, copyNumber = 1) => {
  const typedName = requireName(name, MAX_OUTPUT_NAME_LENGTH);
  const suffixBytes = Math.max(
    ...suffixes.map(suffix => encodeUtf8(suffix).length),
  );
  const baseName = truncateToBytes(
    toSafeFileName(removeTypedExtension(typedName, suffixes[0])),
    MAX_FILE_NAME_BYTES - suffixBytes,
  );
  const numberedName = copyNumber > 1 ? `${baseName}_${copyNumber}` : baseName;
  return suffixes.map(suffix => numberedName + suffix);
};

/**
 * Returns the `fileNames` of `output` in a directory that holds `entries`, and
 * the `replacedEntries`. Names are compared without case. When a name is taken,
 * `conflictResolution` must be 'replace' or 'keepBoth'; otherwise this throws
 * kind `outputNameTaken`. A directory is never replaced.
 */
export const resolveOutputNames = (output, entries, conflictResolution) => {
  const findConflicts = fileNames => {
    const keys = fileNames.map(toComparisonKey);
    return entries.filter(entry => keys.includes(toComparisonKey(entry.name)));
  };

  let fileNames = getOutputFileNames(output);
  if (conflictResolution === 'keepBoth') {
    for (let number = 2; findConflicts(fileNames).length > 0; number++) {
      fileNames = getOutputFileNames(output, number);
    }
  }

  const conflicts = findConflicts(fileNames);
  const canReplace = conflicts.every(entry => !entry.isDirectory);
  const isReplacing = canReplace && conflictResolution === 'replace';
  if (conflicts.length > 0 && !isReplacing) {
    throw new AppError('outputNameTaken', {
      fileNames: conflicts.map(entry => entry.name),
      canReplace,
    });
  }
  return { fileNames, replacedEntries: conflicts };
};
