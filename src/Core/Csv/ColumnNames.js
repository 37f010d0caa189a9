import { MAX_COLUMN_NAME_LENGTH } from '../Limits';
import { findUniqueName, normalizeName, toComparisonKey } from '../Text';

/** Returns a valid, unique column name for each of `headerFields`. */
export const createColumnNames = headerFields => {
  const writtenNames = headerFields.map(field =>
    normalizeName(field, MAX_COLUMN_NAME_LENGTH),
  );
  const keys = writtenNames.map(toComparisonKey);
  // A generated name never displaces one that the header spells out.
  const takenNames = [...new Set(writtenNames)];

  return writtenNames.map((writtenName, index) => {
    if (writtenName !== '' && keys.indexOf(keys[index]) === index) {
      return writtenName;
    }
    const name = findUniqueName(
      writtenName || `Column ${index + 1}`,
      takenNames,
      MAX_COLUMN_NAME_LENGTH,
    );
    takenNames.push(name);
    return name;
  });
};
