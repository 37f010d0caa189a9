import { MAX_COLUMN_NAME_LENGTH } from '../Limits';
import { createNameAllocator, normalizeName, toComparisonKey } from '../Text';

/** Returns a valid, unique column name for each of `headerFields`. */
export const createColumnNames = headerFields => {
  const writtenNames = headerFields.map(field =>
    normalizeName(field, MAX_COLUMN_NAME_LENGTH),
  );
  const keys = writtenNames.map(toComparisonKey);
  // A generated name never displaces one that the header spells out.
  const allocateName = createNameAllocator(
    writtenNames,
    MAX_COLUMN_NAME_LENGTH,
  );

  return writtenNames.map((writtenName, index) =>
    writtenName !== '' && keys.indexOf(keys[index]) === index
      ? writtenName
      : allocateName(writtenName || `Column ${index + 1}`),
  );
};
