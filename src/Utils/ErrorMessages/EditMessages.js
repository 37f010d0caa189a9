export default {
  nameRequired: () => ({
    title: 'A name is needed',
    message: 'Type a name, then try again.',
  }),
  tooManyTables: ({ limit }) => ({
    title: 'Too many tables',
    message: `A report holds up to ${limit} tables. Put the rest in another report.`,
  }),
  columnLocked: ({ columnName }) => ({
    title: `${columnName} is locked`,
    message: 'Unlock it in the table’s columns to change its values.',
  }),
  unsavedEdits: () => ({
    title: 'Changes are not saved yet',
    message:
      'This has to wait until they are. Free some space on this phone, then try again.',
  }),
};
