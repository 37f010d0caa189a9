import { CHANGE_MEMBERS, selectChanges } from './ChangeStore';
import { TABLE_KEY, TABLE_KEYS_OF_REPORT } from './SqlFragments';

const CONDITIONS_BY_ORIGIN = {
  all: 'true',
  typed: "c.kind = 'typed'",
  filled: "c.kind = 'filled'",
  merged: "(c.is_merged OR c.kind = 'merged')",
};

const buildTargetFilter = ({ reportId, tableId, rowId }) =>
  rowId
    ? {
        sql: `changes c WHERE c.table_key = ${TABLE_KEY} AND c.row_id = ?`,
        params: [tableId, rowId],
      }
    : {
        sql: `changes c INDEXED BY changes_by_time
          WHERE c.table_key IN ${TABLE_KEYS_OF_REPORT}`,
        params: [reportId],
      };

/** A `target` is `{ reportId }`, with `tableId` and `rowId` for one row. */
export const createReader = database => {
  const queryChanges = (target, { origin, limit }, cursorSql, cursorParams) => {
    const filter = buildTargetFilter(target);
    return selectChanges(
      database,
      `SELECT json_object(${CHANGE_MEMBERS}, 'changeKey', c.change_key,
         'tableId', (SELECT id FROM report_tables WHERE table_key = c.table_key)
       ) AS changeJson
       FROM ${filter.sql} AND ${CONDITIONS_BY_ORIGIN[origin]} AND ${cursorSql}
       ORDER BY c.created_at DESC, c.change_key DESC LIMIT ?`,
      [...filter.params, ...cursorParams, limit],
    );
  };

  return {
    /** Up to `limit` changes that follow the change `after`, newest first. */
    loadHistoryChanges: async (target, { origin = 'all', after, limit }) => {
      if (!after) {
        return queryChanges(target, { origin, limit }, 'true', []);
      }
      // One fill gives many changes the same time. A row-value comparison would
      // not seek on the key, so the ties take a query of their own.
      const tiedChanges = await queryChanges(
        target,
        { origin, limit },
        'c.created_at = ? AND c.change_key < ?',
        [after.createdAt, after.changeKey],
      );
      const olderChanges = await queryChanges(
        target,
        { origin, limit: limit - tiedChanges.length },
        'c.created_at < ?',
        [after.createdAt],
      );
      return [...tiedChanges, ...olderChanges];
    },

    measureHistory: async target => {
      const filter = buildTargetFilter(target);
      const [size] = await database.query(
        `SELECT count(*) AS changeCount,
           total(octet_length(old_value) + octet_length(new_value)) AS valueBytes
         FROM ${filter.sql}`,
        filter.params,
      );
      return size;
    },
  };
};
