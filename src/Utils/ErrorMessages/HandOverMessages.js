import { formatCount, formatPartialList } from '../Format';

export default {
  handOverTooNew: () => ({
    title: 'Update Splicebook to open this',
    message:
      'This hand-over was made by a newer version of Splicebook. Nothing was changed.',
  }),
  handOverInvalid: () => ({
    title: 'This hand-over is damaged',
    message:
      'Its report details are incomplete or have been altered. Nothing was changed. Ask the sender to export it again.',
  }),
  handOverUnsafe: () => ({
    title: 'This hand-over isn’t safe to open',
    message:
      'It has names that lead outside its folder. Nothing was changed. Ask the sender to export it again.',
  }),
  reportExists: () => ({
    title: 'This report is already here',
    message: 'Open the ZIP again, and choose Merge or Keep as a copy.',
  }),
  conflictsUnresolved: ({ unresolvedCount }) => ({
    title: `${formatCount(unresolvedCount, 'conflict')} left`,
    message: 'Choose which value to keep in each conflict first.',
  }),
  previewOutdated: () => ({
    title: 'The report has changed',
    message:
      'It was edited after this preview was made, so nothing was applied. Preview it again.',
  }),
  keyColumnsRequired: () => ({
    title: 'Choose the key columns',
    message: 'Choose the columns that together identify a row.',
  }),
  duplicateKeys: ({ side, keys, keyCount }) => ({
    title: `Duplicate keys in the ${side}`,
    message: `More than one row has the same key. Add a key column, or correct the ${side}:\n\n${formatPartialList(keys, keyCount, '\n')}`,
  }),
  noSharedColumns: ({ tableName }) => ({
    title: 'This file doesn’t match the table',
    message: `It has none of the columns of ${tableName}. Check the file and its delimiter.`,
  }),
};
