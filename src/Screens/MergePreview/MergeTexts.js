import { ellipsizeEnd, formatCount, formatNames } from '../../Utils/Format';
import { describeDefinition } from './Items/ItemTexts';

const MAX_DESCRIBED_COLUMNS = 5;
const MAX_DEFINITION_LENGTH = 120;

/** The strings that differ between the two kinds of preview. */
export const TEXTS_BY_KIND = {
  merge: {
    title: 'Merge preview',
    applyLabel: 'Apply merge',
    progressTitle: 'Merging',
    doneTitle: 'Merged',
    incomingLabel: 'In the hand-over',
    incomingAllLabel: 'Take theirs',
    emptyHint: 'This phone already has everything in this hand-over.',
  },
  update: {
    title: 'Update preview',
    applyLabel: 'Apply update',
    progressTitle: 'Updating',
    doneTitle: 'Updated',
    incomingLabel: 'In the file',
    incomingAllLabel: 'Take the file’s',
    emptyHint: 'The table already has everything in this file.',
  },
};

const describeNames = (names, noun, verb) =>
  names.length > 0 &&
  `${formatCount(names.length, noun)} ${verb}: ${formatNames(names)}`;

const describeCount = (count, noun, predicate) =>
  count > 0 && `${formatCount(count, noun)} ${predicate}`;

const describeColumns = (columns, verb) =>
  describeNames(
    columns.map(column => column.columnName),
    'column',
    verb,
  );

const describeRedefinedColumns = columns =>
  columns.length > MAX_DESCRIBED_COLUMNS
    ? [describeColumns(columns, 'changed')]
    : columns.map(
        ({ columnName, newDefinition }) =>
          `Column ${columnName} becomes ${ellipsizeEnd(describeDefinition(newDefinition), MAX_DEFINITION_LENGTH)}`,
      );

/** One phrase for each effect of `preview`, apart from its conflicts. */
export const listEffects = ({
  counts,
  addedTables,
  addedColumns,
  changedColumns,
}) =>
  [
    describeNames(addedTables, 'table', 'added'),
    describeColumns(addedColumns, 'added'),
    ...describeRedefinedColumns(
      changedColumns.filter(column => column.newDefinition !== null),
    ),
    describeColumns(
      changedColumns.filter(column => column.newDefinition === null),
      'deleted',
    ),
    describeCount(counts.addedRows, 'row', 'added'),
    describeCount(counts.matchedRows, 'row', 'matched by key'),
    describeCount(counts.changedCells, 'value', 'changed'),
    describeCount(counts.deletedRows, 'row', 'deleted'),
    describeCount(counts.goneRows, 'row', 'flagged as not in the design'),
    describeCount(counts.addedPhotos, 'photo', 'added'),
    describeCount(counts.renamedPhotos, 'photo', 'given the next number'),
    describeCount(counts.restoredPhotos, 'missing photo', 'restored'),
  ].filter(Boolean);
