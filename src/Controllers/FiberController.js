import {
  buildFiberCells,
  findFiberCountError,
  getCableNodeValues,
  getFiber,
  resolveFiberColumns,
} from '../Core/Fibers';
import { createRowAddition } from '../Core/Fields';
import { buildPath } from '../Core/Hierarchy';
import { createIdSequence } from '../Core/Ids';
import { allocateRowOrders } from '../Core/Rows';
import { getPageSize } from '../Storage/Stores/RowStore';
import { createProgressTracker } from './Shared/ProgressTracker';
import { createActionRecorder } from './Shared/ActionRecorder';

export const createFiberController = ({ storage, settings }) => ({
  /**
   * Adds a row for each fiber of `request.cable`, as one action. Its
   * `locationValues` maps the ids of `getLocationColumns` to their values.
   * Resolves `{ actionId }`.
   */
  addFibers: (request, task = {}) =>
    storage.runTransaction(async transaction => {
      const { tableId, cable, columnIdsByRole, locationValues } = request;
      const error =
        findFiberCountError(cable.fiberCount) ??
        findFiberCountError(cable.fibersPerTube);
      if (error !== null) {
        throw error;
      }
      const target = resolveFiberColumns(
        await storage.loadTable(tableId),
        columnIdsByRole,
        cable.schemeId,
      );
      const { table } = target;
      // An added column is blank and optional, so no stored row's index changes.
      await transaction.saveTable(table);

      const gap = await storage.loadInsertionGap(
        table,
        buildPath(getCableNodeValues(table, request)),
      );
      const orders = allocateRowOrders(gap, cable.fiberCount);
      const createRowId = createIdSequence();
      const recorder = createActionRecorder(transaction, {
        reportId: table.reportId,
        kind: 'addRows',
        changeKind: 'filled',
        crew: settings.getSettings().crewName,
      });

      const pageSize = getPageSize(table);
      const addProgress = createProgressTracker(task, orders.length);
      for (let offset = 0; offset < orders.length; offset += pageSize) {
        const edits = orders
          .slice(offset, offset + pageSize)
          .map((order, index) =>
            createRowAddition(table, {
              id: createRowId(),
              order,
              hierarchyValues: [],
              values: buildFiberCells(
                target,
                locationValues,
                getFiber(cable, offset + index),
              ),
            }),
          );
        await recorder.editRows(table, edits);
        addProgress(edits.length);
      }
      return { actionId: recorder.actionId };
    }),
});
