import { EXISTS_FIELD } from '../../Core/Fields';
import { CHANGE_MEMBERS, selectChanges } from './ChangeStore';
import { TABLE_KEY, TABLE_KEYS_OF_REPORT } from './SqlFragments';

const CONDITIONS_BY_ORIGIN = {
  all: 'true',
  typed: "c.kind = 'typed'",
  filled: "c.kind = 'filled'",
  merged: "(c.is_merged OR c.kind = 'merged')",
};

const HISTORY_MEMBERS = `${CHANGE_MEMBERS}, 'changeKey', c.change_key,
  'tableId', (SELECT id FROM report_tables WHERE table_key = c.table_key)`;

// A group is one action's changes to one field. They share a timestamp, which a
// hand-over preserves, unlike `action_id`. Added and deleted rows are separate.
const GROUP_COLUMNS = `c.created_at, c.table_key, c.crew, c.kind, c.is_merged,
  c.field, iif(c.field = '${EXISTS_FIELD}', c.new_value, '')`;

const buildTargetFilter = ({ reportId, tableId, rowId, groupChangeKey }) => {
  if (rowId) {
    return {
      sql: `changes c WHERE c.table_key = ${TABLE_KEY} AND c.row_id = ?`,
      params: [tableId, rowId],
    };
  }
  if (groupChangeKey) {
    return {
      sql: `changes c INDEXED BY changes_by_time WHERE (${GROUP_COLUMNS}) =
        (SELECT ${GROUP_COLUMNS} FROM changes c WHERE c.change_key = ?)`,
      params: [groupChangeKey],
    };
  }
  return {
    sql: `changes c INDEXED BY changes_by_time
      WHERE c.table_key IN ${TABLE_KEYS_OF_REPORT}`,
    params: [reportId],
  };
};

/**
 * A `target` is `{ reportId }`, with `tableId` and `rowId` for one row, or with
 * `groupChangeKey` for the group of that change.
 */
export const createReader = database => {
  const queryChanges = (target, { origin, limit }, cursorSql, cursorParams) => {
    const filter = buildTargetFilter(target);
    return selectChanges(
      database,
      `SELECT json_object(${HISTORY_MEMBERS}) AS changeJson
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

    /**
     * Up to `limit` groups that follow the group `after`, newest first. Each is
     * its last change, with `rowCount`, `firstRowId`, `hasMixedOldValues` and
     * `hasMixedNewValues`.
     */
    loadChangeGroups: (reportId, { origin = 'all', after, limit }) => {
      const filter = buildTargetFilter({ reportId });
      const source = `${filter.sql} AND ${CONDITIONS_BY_ORIGIN[origin]}
        AND ${after ? 'c.created_at <= ?' : 'true'}`;
      const sourceParams = after
        ? [...filter.params, after.createdAt]
        : filter.params;
      // Only the page's timestamps are grouped. That of `after` may add no group.
      return selectChanges(
        database,
        `WITH page_times AS (
           SELECT DISTINCT c.created_at FROM ${source}
           ORDER BY c.created_at DESC LIMIT ?
         ), change_groups AS (
           SELECT min(c.change_key) AS first_key, max(c.change_key) AS last_key,
             count(*) AS row_count,
             min(c.old_value) <> max(c.old_value) AS has_mixed_old_values,
             min(c.new_value) <> max(c.new_value) AS has_mixed_new_values
           FROM ${source} AND c.created_at >= (SELECT min(created_at) FROM page_times)
           GROUP BY ${GROUP_COLUMNS}
         )
         SELECT json_object(${HISTORY_MEMBERS}, 'rowCount', row_count,
           'hasMixedOldValues', has_mixed_old_values,
           'hasMixedNewValues', has_mixed_new_values,
           'firstRowId', (SELECT row_id FROM changes WHERE change_key = first_key)
         ) AS changeJson
         FROM change_groups CROSS JOIN changes c ON c.change_key = last_key
         WHERE ${after ? '(c.created_at, c.change_key) < (?, ?)' : 'true'}
         ORDER BY c.created_at DESC, c.change_key DESC LIMIT ?`,
        [
          ...sourceParams,
          limit + 1,
          ...sourceParams,
          ...(after ? [after.createdAt, after.changeKey] : []),
          limit,
        ],
      );
    },

    /** `{ minPath, maxPath }` of the rows in the group of `groupChangeKey`. */
    loadGroupPathRange: async groupChangeKey => {
      const filter = buildTargetFilter({ groupChangeKey });
      const [range] = await database.query(
        `SELECT min(r.path) AS minPath, max(r.path) AS maxPath
         FROM (SELECT c.table_key, c.row_id FROM ${filter.sql}) member
         CROSS JOIN table_rows r
           ON r.table_key = member.table_key AND r.id = member.row_id`,
        filter.params,
      );
      return range;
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
