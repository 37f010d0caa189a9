// The column editor shows each `message` alone, under the field at fault.
export default {
  columnsRequired: () => ({
    title: 'A table needs a column',
    message: 'Add at least one column.',
  }),
  columnLimitReached: ({ limit }) => ({
    title: 'Too many columns',
    message: `A table holds up to ${limit} columns.`,
  }),
  columnNameRequired: ({ columnNumber }) => ({
    title: `Column ${columnNumber} has no name`,
    message: 'Type a name for this column.',
  }),
  columnNameTaken: ({ columnName }) => ({
    title: `Two columns are named ${columnName}`,
    message: 'Give each column its own name.',
  }),
  choicesRequired: ({ columnName }) => ({
    title: `${columnName} has no choices`,
    message: 'Add at least one choice.',
  }),
  rangeInvalid: ({ columnName }) => ({
    title: `Check the pass range of ${columnName}`,
    message: 'Each limit must be a number, or empty.',
  }),
  rangeReversed: ({ columnName }) => ({
    title: `Check the pass range of ${columnName}`,
    message: 'The lowest value is above the highest.',
  }),
};
