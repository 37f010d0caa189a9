import { isNumber } from '../Cells';
import { isBlank } from '../Text';

// Each function takes non-blank records, as HeaderDetection describes them.

// In nanometers. A loss table names its columns after them.
const WAVELENGTH = /^\s*(850|1300|1310|1383|1490|1550|1577|1625|1650)\s*$/;

const getFieldKind = field => {
  if (WAVELENGTH.test(field) || !/\d/.test(field)) {
    return 'text';
  }
  return isNumber(field) ? 'number' : 'code';
};

/** `CAB-01` and `CAB-12` have the same pattern. */
const getPattern = field => field.trim().replace(/\d+/g, '0');

/** `[field, otherField]` for each column in which both records have a value. */
const pairFilledFields = (record, other) =>
  record.fields
    .map((field, index) => [field, other.fields[index] ?? ''])
    .filter(pair => !pair.some(isBlank));

export const hasSameFieldKinds = (record, other) =>
  pairFilledFields(record, other).every(
    ([field, otherField]) => getFieldKind(field) === getFieldKind(otherField),
  );

const hasSamePatterns = (record, other) => {
  const pairs = pairFilledFields(record, other).filter(
    ([field]) => !isNumber(field),
  );
  const matchCount = pairs.filter(
    ([field, otherField]) => getPattern(field) === getPattern(otherField),
  ).length;
  return matchCount > 0 && matchCount * 2 >= pairs.length;
};

const hasSameNumericColumns = (record, other) =>
  hasSameFieldKinds(record, other) &&
  pairFilledFields(record, other).some(
    ([field]) => getFieldKind(field) !== 'text',
  );

export const resemblesDataRow = (record, nextRecord) => {
  const kinds = record.fields
    .filter(field => !isBlank(field))
    .map(getFieldKind);
  if (kinds[0] === 'number') {
    return true;
  }
  // Below a blank line, a header may name its columns after years.
  const hasNumericValues =
    !record.followsBlankLine &&
    (nextRecord === undefined
      ? kinds[0] === 'code' || kinds.includes('number')
      : hasSameNumericColumns(record, nextRecord));
  return (
    hasNumericValues ||
    (nextRecord !== undefined && hasSamePatterns(record, nextRecord))
  );
};

/** Whether two consecutive `records` start with identifiers such as `C1` and `C2`. */
export const hasIdentifierSequence = records =>
  records
    .map(record => getPattern(record.fields[0]))
    .some(
      (pattern, index, patterns) =>
        pattern === patterns[index + 1] &&
        /\d/.test(pattern) &&
        !/\s/.test(pattern),
    );

/** Whether a space follows each delimiter, as it follows a comma in a sentence. */
export const isProse = record =>
  record.fields.slice(1, record.usedWidth).every(field => field[0] === ' ');
