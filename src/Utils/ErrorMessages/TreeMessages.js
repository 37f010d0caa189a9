import { formatInteger } from '../Format';

const EXPECTED_VALUES_BY_TYPE = {
  number: 'a number, such as 0.05',
  date: 'a date',
  choice: 'one of its choices',
};

export default {
  undoOutdated: () => ({
    title: 'Not undone',
    message: 'That is no longer the last change in this report.',
  }),
  fillValueRequired: () => ({
    title: 'A value is needed',
    message: 'Enter the value to fill in.',
  }),
  fillValueInvalid: ({ columnName, columnType }) => ({
    title: 'That value doesn’t fit',
    message: `${columnName} needs ${EXPECTED_VALUES_BY_TYPE[columnType]}.`,
  }),
  fillPhotoColumn: ({ columnName }) => ({
    title: `${columnName} can’t be filled`,
    message: 'Photos are added one row at a time.',
  }),
  fiberCountInvalid: ({ limit }) => ({
    title: 'Check the number of fibers',
    message: `Enter a whole number from 1 to ${formatInteger(limit)}.`,
  }),
  fiberColumnUnsuitable: ({ columnName }) => ({
    title: `${columnName} can’t hold these values`,
    message: 'Choose another column, or add a new one.',
  }),
  fiberColumnLimit: ({ limit }) => ({
    title: 'No room for more columns',
    message: `A table holds up to ${limit} columns. Choose existing ones.`,
  }),
};
