import { AppError } from './AppError';
import { compactHierarchy } from './ColumnDrafts';
import { MAX_COLUMN_NAME_LENGTH, MAX_COLUMNS_PER_TABLE } from './Limits';
import { normalizeName, toComparisonKey } from './Text';

const NO_NUMBER_SETTINGS = { unit: '', rangeMin: null, rangeMax: null };

const normalizeColumnName = column =>
  normalizeName(column.name, MAX_COLUMN_NAME_LENGTH);

const isValidBound = bound => bound === null || Number.isFinite(bound);

const findNameError = (nameKey, countsByNameKey) => {
  if (nameKey === '') {
    return 'columnNameRequired';
  }
  return countsByNameKey.get(nameKey) > 1 ? 'columnNameTaken' : null;
};

const findRangeError = ({ rangeMin, rangeMax }) => {
  if (!isValidBound(rangeMin) || !isValidBound(rangeMax)) {
    return 'rangeInvalid';
  }
  return (rangeMin ?? -Infinity) > (rangeMax ?? Infinity)
    ? 'rangeReversed'
    : null;
};

const findSettingsError = column => {
  if (column.type === 'choice' && column.choices.length === 0) {
    return 'choicesRequired';
  }
  return column.type === 'number' ? findRangeError(column) : null;
};

/**
 * Maps the id of each invalid draft to `{ nameError, settingsError }`, each an
 * error kind or null.
 */
export const findColumnErrors = columns => {
  const nameKeys = columns.map(normalizeColumnName).map(toComparisonKey);
  const countsByNameKey = new Map();
  for (const key of nameKeys) {
    countsByNameKey.set(key, (countsByNameKey.get(key) ?? 0) + 1);
  }

  const errorsById = new Map();
  columns.forEach((column, index) => {
    const nameError = findNameError(nameKeys[index], countsByNameKey);
    const settingsError = findSettingsError(column);
    if (nameError !== null || settingsError !== null) {
      errorsById.set(column.id, { nameError, settingsError });
    }
  });
  return errorsById;
};

const normalizeColumn = column => ({
  ...column,
  name: normalizeColumnName(column),
  choices: column.type === 'choice' ? column.choices : [],
  ...(column.type === 'number'
    ? { unit: column.unit.trim() }
    : NO_NUMBER_SETTINGS),
});

/**
 * Throws the first error in the draft `columns`. Returns them as they must be
 * stored: names normalized, and without the settings of other types.
 */
export const requireValidColumns = columns => {
  if (columns.length === 0) {
    throw new AppError('columnsRequired');
  }
  if (columns.length > MAX_COLUMNS_PER_TABLE) {
    throw new AppError('columnLimitReached', { limit: MAX_COLUMNS_PER_TABLE });
  }
  const errorsById = findColumnErrors(columns);
  const index = columns.findIndex(column => errorsById.has(column.id));
  if (index !== -1) {
    const { nameError, settingsError } = errorsById.get(columns[index].id);
    throw new AppError(nameError ?? settingsError, {
      columnName: normalizeColumnName(columns[index]),
      columnNumber: index + 1,
    });
  }
  return compactHierarchy(columns).map(normalizeColumn);
};
