import { AppError } from '../Core/AppError';
import { addFileColumns, matchFileColumns } from '../Core/Merge/DesignColumns';
import { toRowValues } from '../Core/Merge/DesignRows';
import { suggestUpdateKeyIds } from '../Core/Merge/KeySuggestion';
import { canBeKeyColumn, selectKeyColumns } from '../Core/Merge/RowKeys';
import { openHandOver } from './HandOver/HandOverReader';
import { stageDesign } from './Merge/DesignStaging';
import { forEachUpdatePage, writeUpdate } from './Merge/DesignUpdates';
import { splitProgress } from './Shared/ProgressTracker';
import { readCsvFile, SCAN_CHUNK_BYTES } from './Shared/CsvReading';

/**
 * Update from CSV. A request is `{ tableId, source, handOver }`: `source` is a
 * result of `imports.previewFile`, and `handOver` is `{ directory, tableIndex }`
 * when the file is a hand-over's edited CSV.
 */
export const createUpdateController = ({ storage, settings, previews }) => {
  const loadDesign = async ({ tableId, source, handOver }) => {
    const table = await storage.loadTable(tableId);
    const origin = handOver
      ? {
          handOver: await openHandOver(storage, handOver.directory),
          tableIndex: handOver.tableIndex,
        }
      : null;
    const namedColumns = origin?.handOver.tables[origin.tableIndex].columns;
    return {
      storage,
      table,
      source,
      origin,
      ...matchFileColumns(table, source, namedColumns),
    };
  };

  const sampleFile = async ({ source, fileColumns }, { signal }) => {
    const rows = [];
    const { file, options } = source;
    await readCsvFile(
      storage,
      { path: file.path, options, signal, chunkBytes: SCAN_CHUNK_BYTES },
      (fieldLists, { stopReading }) => {
        rows.push(
          ...fieldLists.map(fields => ({
            values: toRowValues(fileColumns, fields),
          })),
        );
        stopReading();
      },
    );
    return rows;
  };

  return {
    /** Compares the file's header with the table, and suggests the key columns. */
    describeUpdate: async (request, task = {}) => {
      const design = await loadDesign(request);
      const { table, fileColumns, newFields } = design;
      const isInFile = ({ id }) => fileColumns.some(column => column.id === id);
      const sharedColumns = table.columns
        .filter(isInFile)
        .filter(canBeKeyColumn);
      return {
        sharedColumns,
        newColumnNames: newFields.map(field => field.name),
        absentColumnNames: table.columns
          .filter(column => !isInFile(column))
          .map(column => column.name),
        suggestedKeyColumnIds: suggestUpdateKeyIds(sharedColumns, {
          storedRows: await storage.loadRows(table),
          fileRows: await sampleFile(design, task),
        }),
      };
    },

    /** `request` also has `keyColumnIds`. `merges` resolves and applies the preview. */
    previewUpdate: async (request, task = {}) => {
      const baseDesign = await loadDesign(request);
      const { table } = baseDesign;
      const keyColumns = selectKeyColumns(
        baseDesign.fileColumns,
        request.keyColumnIds,
      );
      if (keyColumns.length === 0) {
        throw new AppError('keyColumnsRequired');
      }
      const [stagingTask, comparisonTask] = splitProgress(task, 2);

      return previews.openPreview(
        { kind: 'update', reportId: table.reportId },
        async recorder => {
          const staging = { previewId: recorder.previewId, tableId: table.id };
          const { source, addSpellings } = await stageDesign(
            { ...baseDesign, staging, keyColumns },
            stagingTask,
          );
          // The whole file can show columns that the source's sample did not.
          const { fileColumns, newFields } = await loadDesign({
            ...request,
            source,
          });
          const { table: updatedTable, addedColumns } = addFileColumns(
            table,
            source,
            newFields,
          );
          const design = {
            ...baseDesign,
            staging,
            table: updatedTable,
            fileColumns: [...fileColumns, ...addedColumns].map(addSpellings),
            addedColumnIds: addedColumns.map(column => column.id),
            positions: await storage.listFilePositions(staging),
            hasConflicts: false,
          };
          const positions = await forEachUpdatePage(
            design,
            comparisonTask,
            updates => recorder.saveItems(updatedTable, updates),
          );
          const hasConflicts = recorder.counts.conflicts > 0;
          return {
            summary: {
              tableIds: [table.id],
              addedColumns: addedColumns.map(({ name }) => ({
                tableName: table.name,
                columnName: name,
              })),
            },
            applyChanges: (transaction, applyTask) =>
              writeUpdate(
                { ...design, positions, hasConflicts },
                { transaction, crew: settings.getSettings().crewName },
                applyTask,
              ),
          };
        },
      );
    },
  };
};
