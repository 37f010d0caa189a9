import { isBlank, toComparisonKey } from '../Core/Text';

// Each returns the message for the name's field, or null when it is valid.

export const validateReportName = name =>
  isBlank(name) ? 'Type a name for the report.' : null;

export const validateTableName = ({ id, name }, tables) => {
  if (isBlank(name)) {
    return 'Type a name for the table.';
  }
  const isTaken = tables.some(
    other =>
      other.id !== id && toComparisonKey(other.name) === toComparisonKey(name),
  );
  return isTaken ? 'Another table in this report has that name.' : null;
};
