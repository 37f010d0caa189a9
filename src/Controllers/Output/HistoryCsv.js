import moment from 'moment';
import { formatNodePath } from '../../Utils/ActionDescriptions';
import { describeHistoryEntry } from '../../Utils/HistoryTexts';
import { createCsvFile } from './CsvWriter';

const COLUMNS = [
  'Time',
  'Crew',
  'Table',
  'Location',
  'Row',
  'Field',
  'Old value',
  'New value',
  'How',
].map((name, slot) => ({ name, slot, type: 'text' }));

// Formatting a time is slow on an interpreter, and one action's entries share it.
const formatDistinctTimes = entries =>
  new Map(
    [...new Set(entries.map(entry => entry.createdAt))].map(createdAt => [
      createdAt,
      moment(createdAt).format('YYYY-MM-DD HH:mm:ssZ'),
    ]),
  );

const toValueLists = entries => {
  const timesByTimestamp = formatDistinctTimes(entries);
  return entries.map(entry => {
    const { title, oldText, newText, method } = describeHistoryEntry(entry);
    return [
      timesByTimestamp.get(entry.createdAt),
      entry.crew,
      entry.tableName,
      formatNodePath(entry.nodeLabels),
      entry.rowLabel,
      title,
      oldText,
      newText,
      method,
    ];
  });
};

/** Creates the history's CSV file at `path`, and resolves its writer. */
export const createHistoryFile = async (storage, path, delimiter) => {
  const file = await createCsvFile(storage, path, COLUMNS, { delimiter });
  return {
    appendEntries: entries => file.appendRows(toValueLists(entries)),
    getGuardedCellCount: file.getGuardedCellCount,
  };
};
