import { createStatementBatch } from './StatementBatch';
import * as designStore from './Stores/DesignStore';
import * as previewStore from './Stores/PreviewStore';
import * as rowMatchStore from './Stores/RowMatchStore';

const BATCH_OPTIONS = { canStage: false, maxPayloadLength: 256 * 1024 };

/**
 * Returns the write functions of the preview tables, which need no transaction
 * because a failed preview is deleted. Each commit waits for the disk, so writes
 * are buffered, and queries see all of them only after `flushWrites`.
 */
export const createPreviewWriter = database => {
  const createBatch = () => createStatementBatch(database, BATCH_OPTIONS);
  let batch = createBatch();

  const flushWrites = async () => {
    const statements = batch.getStatements();
    batch = createBatch();
    if (statements.length > 0) {
      await database.batch(statements);
    }
  };

  const buffer = {
    addStatement: (sql, params) => batch.addStatement(sql, params),
    addBulkStatement: async (sql, params, items) => {
      await batch.addBulkStatement(sql, params, items);
      if (batch.exceedsMemoryLimit()) {
        await flushWrites();
      }
    },
  };

  return {
    ...designStore.createWriter(buffer),
    ...previewStore.createWriter(buffer),
    ...rowMatchStore.createWriter(buffer),
    flushWrites,
  };
};
