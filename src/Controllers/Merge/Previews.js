import { AppError, throwIfCancelled } from '../../Core/AppError';
import { createRowLocator } from '../../Core/Labels';
import { createShortId } from '../../Core/Ids';
import {
  COLUMNS_ROW_ID,
  countRowItems,
  createPreviewCounts,
} from '../../Core/Merge/PreviewItems';
import { ignoreCleanupError } from '../../Storage/FileJournal';
import { runSilentTransaction } from '../Shared/SilentTransaction';

const EMPTY_SUMMARY = {
  addedTables: [],
  addedColumns: [],
  changedColumns: [],
  missingParts: [],
  matchOffers: [],
};

/** One group for each conflict, and one for each other list that has items. */
const groupItems = items =>
  items.length === 1
    ? [items]
    : [
        items.filter(item => item.list === 'added'),
        items.filter(item => item.list === 'changed'),
        ...items.filter(item => item.list === 'conflict').map(item => [item]),
      ].filter(group => group.length > 0);

const createItemRecorder = (writer, previewId) => {
  const counts = createPreviewCounts();
  const itemCounts = { added: 0, changed: 0, conflict: 0 };

  const toRecords = ({ row, items }, location) => {
    countRowItems(counts, items);
    return groupItems(items).map(group => {
      const { list } = group[0];
      itemCounts[list] += group.length;
      return {
        list,
        lastIndex: itemCounts[list] - 1,
        rowId: row?.id ?? COLUMNS_ROW_ID,
        location,
        items: group,
      };
    });
  };

  /** Each of `results` is `{ row, items }`, with a null `row` for columns. */
  const saveItems = (table, results) => {
    const locateRow = createRowLocator(table);
    const tableLocation = {
      tableName: table.name,
      nodeLabels: [],
      rowLabel: '',
    };
    const records = results
      .filter(result => result.items.length > 0)
      .flatMap(result =>
        toRecords(result, result.row ? locateRow(result.row) : tableLocation),
      );
    return writer.savePreviewItems(previewId, table, records);
  };

  return { previewId, counts, itemCounts, saveItems };
};

const isEmptyPreview = ({
  counts,
  addedTables,
  addedColumns,
  changedColumns,
}) =>
  Object.values(counts).every(count => count === 0) &&
  [addedTables, addedColumns, changedColumns].every(list => list.length === 0);

/**
 * Holds the open previews of merges and updates. Applying one repeats its
 * comparison with the user's choices, so its report must not have changed.
 */
export const createPreviews = storage => {
  const previewsById = new Map();

  const loadVersion = async reportId =>
    JSON.stringify([
      await storage.loadReport(reportId),
      await storage.loadUndoableAction(reportId),
    ]);

  const releasePreview = async previewId => {
    await runSilentTransaction(storage, transaction => {
      previewsById.delete(previewId);
      transaction.deletePreview(previewId);
    }).catch(ignoreCleanupError);
  };

  /**
   * `compare(recorder)` saves the items, and resolves the preview's `summary`
   * and `applyChanges(transaction, task)`, which resolves an action id or null.
   */
  const openPreview = async ({ kind, reportId }, compare) => {
    const id = createShortId();
    const writer = storage.createPreviewWriter();
    const recorder = createItemRecorder(writer, id);
    try {
      const version = await loadVersion(reportId);
      const { summary, applyChanges } = await compare(recorder);
      await writer.flushWrites();
      previewsById.set(id, { reportId, version, applyChanges });
      const { counts, itemCounts } = recorder;
      const preview = {
        id,
        kind,
        reportId,
        counts,
        itemCounts,
        ...EMPTY_SUMMARY,
        ...summary,
      };
      return { ...preview, isEmpty: isEmptyPreview(preview) };
    } catch (error) {
      await releasePreview(id);
      throw error;
    }
  };

  const applyPreview = (previewId, task = {}) =>
    storage.runTransaction(async transaction => {
      const preview = previewsById.get(previewId);
      if (
        !preview ||
        preview.version !== (await loadVersion(preview.reportId))
      ) {
        throw new AppError('previewOutdated');
      }
      const unresolvedCount = await storage.countUnresolvedConflicts(previewId);
      if (unresolvedCount > 0) {
        throw new AppError('conflictsUnresolved', { unresolvedCount });
      }
      const actionId = await preview.applyChanges(transaction, task);
      throwIfCancelled(task.signal);
      return { reportId: preview.reportId, actionId };
    });

  return { openPreview, applyPreview, releasePreview };
};
