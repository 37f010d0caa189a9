import { getNodeLabel, getNodeLabels } from '../Core/Labels';
import { splitPhotoNames } from '../Core/Photos';
import { isBlank, normalizeName } from '../Core/Text';
import { formatCount } from './Format';

const MAX_QUOTED_LENGTH = 60;

export const formatNodePath = hierarchyValues =>
  hierarchyValues.map(getNodeLabel).join(' › ');

/** The path of a node of `table`, or the table's name for its root. */
export const formatScope = (table, hierarchyValues) =>
  formatNodePath(getNodeLabels(table, hierarchyValues)) || table.name;

/** As `formatScope`, with only the last two levels, for a title. */
export const formatShortScope = (table, hierarchyValues) =>
  formatNodePath(getNodeLabels(table, hierarchyValues).slice(-2)) || table.name;

export const formatRowLocation = (
  { tableName, nodeLabels, rowLabel },
  { includesTable },
) =>
  formatNodePath([
    ...(includesTable ? [tableName] : []),
    ...nodeLabels,
    rowLabel,
  ]);

export const quoteValue = value => {
  const ellipsis = value.length > MAX_QUOTED_LENGTH ? '…' : '';
  return isBlank(value)
    ? 'empty'
    : `“${normalizeName(value, MAX_QUOTED_LENGTH)}${ellipsis}”`;
};

const describePhotoChange = ({ column, change }) => {
  const oldCount = splitPhotoNames(column, change.oldValue).length;
  const newCount = splitPhotoNames(column, change.newValue).length;
  return {
    name: `photo change in ${column.name}`,
    effect: `${column.name} goes from ${formatCount(newCount, 'photo')} back to ${oldCount}.`,
  };
};

const describeOtherAction = ({ column, rowCount }) => ({
  name: column ? `change to ${column.name}` : 'last change',
  effect: `The change to ${formatCount(rowCount, 'row')} is taken back.`,
});

const describeCellReversal = ({ column, change }) =>
  `${column.name} goes from ${quoteValue(change.newValue)} back to ${quoteValue(change.oldValue)}.`;

const DESCRIBERS_BY_KIND = {
  edit: action => ({
    name: `edit of ${action.column.name}`,
    effect: describeCellReversal(action),
  }),
  restoreCell: action => ({
    name: `restoring ${action.column.name}`,
    effect: describeCellReversal(action),
  }),
  fill: ({ column, change, rowCount }) => ({
    name: `fill of ${column.name}`,
    effect: `${quoteValue(change.newValue)} is taken out of ${formatCount(rowCount, 'row')}, and any earlier values come back.`,
  }),
  convert: ({ rowCount }) => ({
    name: 'date conversion',
    effect: `The dates in ${formatCount(rowCount, 'row')} go back to their earlier spelling.`,
  }),
  addRows: ({ rowCount }) => ({
    name: `adding ${formatCount(rowCount, 'row')}`,
    effect: `The added ${rowCount === 1 ? 'row is' : 'rows are'} removed.`,
  }),
  review: ({ rowCount }) => ({
    name: 'review',
    effect: `${formatCount(rowCount, 'row gets its', 'rows get their')} earlier mark back, or none.`,
  }),
  restoreRow: () => ({
    name: 'restoring a row',
    effect: 'The row is deleted again.',
  }),
  update: ({ rowCount }) => ({
    name: 'update from CSV',
    effect: `The file’s changes to ${formatCount(rowCount, 'row')} are taken back, with any columns that it added.`,
  }),
  deleteRow: () => ({
    name: 'deleting a row',
    effect: 'The row comes back with its values and photos.',
  }),
};

const appendPhotoWarning = (effect, { unrestorablePhotoCount }) =>
  unrestorablePhotoCount > 0
    ? `${effect} ${formatCount(unrestorablePhotoCount, 'photo is', 'photos are')} not on this phone, and will show “File missing”.`
    : effect;

const describeMerge = ({ crew, handOverName }) => ({
  name: 'merge',
  effect: `What came from ${crew || 'the hand-over'} is taken out, photos included. Edits made since stay, and the ZIP can be merged again.`,
  location: handOverName,
});

/** Words for `controllers.undo.loadLastAction`: `{ name, effect, location }`. */
export const describeUndo = action => {
  if (action.kind === 'merge') {
    return describeMerge(action);
  }
  const describeAction =
    DESCRIBERS_BY_KIND[action.kind] ??
    (action.column?.type === 'photo'
      ? describePhotoChange
      : describeOtherAction);
  const location = formatNodePath([
    action.tableName,
    ...action.nodeLabels,
    ...(action.rowCount === 1 ? [action.rowLabel] : []),
  ]);
  const { name, effect } = describeAction(action);
  return { name, effect: appendPhotoWarning(effect, action), location };
};
