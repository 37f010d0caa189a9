// A larger buffer outlives the young generation, which raises peak memory.
const MAX_PAYLOAD_LENGTH_IN_MEMORY = 384 * 1024;
const BOUND_ITEMS = 'json_each(?)';
const STAGED_ITEMS =
  'json_each((SELECT payload FROM staged_payloads WHERE payload_key = ?))';

export const DELETE_STAGED_PAYLOADS = { sql: 'DELETE FROM staged_payloads' };

/**
 * Collects the statements of one transaction. The driver takes a transaction
 * in a single call, so large payloads are staged in the database meanwhile,
 * which keeps memory flat.
 */
export const createStatementBatch = (
  database,
  { canStage = true, maxPayloadLength = MAX_PAYLOAD_LENGTH_IN_MEMORY } = {},
) => {
  const statements = [];
  let unstagedIndexes = [];
  let unstagedLength = 0;
  let hasStagedPayloads = false;

  const exceedsMemoryLimit = () => unstagedLength > maxPayloadLength;

  const stagePayloads = async () => {
    const inserts = unstagedIndexes.map(index => {
      const { sql, params } = statements[index];
      statements[index] = {
        sql: sql.replace(BOUND_ITEMS, STAGED_ITEMS),
        params: [...params.slice(0, -1), index],
      };
      return {
        sql: 'INSERT OR REPLACE INTO staged_payloads VALUES (?, ?)',
        params: [index, params[params.length - 1]],
      };
    });
    unstagedIndexes = [];
    unstagedLength = 0;
    hasStagedPayloads = true;
    await database.batch(inserts);
  };

  return {
    exceedsMemoryLimit,

    addStatement: (sql, params = []) => {
      statements.push({ sql, params });
    },

    /** The last placeholder of `sql` is `json_each(?)`, and reads `items`. */
    addBulkStatement: async (sql, params, items) => {
      if (items.length === 0) {
        return;
      }
      if (canStage && exceedsMemoryLimit()) {
        await stagePayloads();
      }
      const payload = JSON.stringify(items);
      unstagedIndexes.push(statements.length);
      unstagedLength += payload.length;
      statements.push({ sql, params: [...params, payload] });
    },

    getStatements: () =>
      hasStagedPayloads ? [...statements, DELETE_STAGED_PAYLOADS] : statements,

    discardStagedPayloads: async () => {
      if (hasStagedPayloads) {
        await database.batch([DELETE_STAGED_PAYLOADS]);
      }
    },
  };
};
