import { getPhotoColumns } from '../../Core/Columns';
import { getPathRange } from '../../Core/Hierarchy';
import { forEachPage } from '../../Core/Paging';
import { forEachColumnPage } from './ColumnStore';
import { buildRowFilter, getPageSize } from './RowStore';
import { ATTACHED_PHOTOS_UNDER_NODE, IS_UNDER_NODE } from './SqlFragments';

const MAX_PAGE_BYTES = 128 * 1024;
const PAGES_PER_QUERY = 4;
const PHOTOS_PER_PAGE = 500;

const emitValuePages = async (pages, onPage) => {
  for (const page of pages) {
    await onPage(JSON.parse(page.valueLists));
  }
};

export const createReader = database => {
  /**
   * Resolves several pages, bounded in bytes as well, because one row may hold a
   * megabyte. Beside `max`, SQLite takes `order` and `id` from a page's last row.
   */
  const loadCellPages = (table, options) => {
    const filter = buildRowFilter(table, options);
    const pageSize = getPageSize(table);
    return database.query(
      `SELECT max(rowIndex), r.position AS "order", r.id,
         '[' || group_concat(r.cells ORDER BY rowIndex) || ']' AS valueLists
       FROM (
         SELECT row_key, row_number() OVER earlierRows - 1 AS rowIndex,
           sum(byteCount) OVER earlierRows - byteCount AS startOffset
         FROM (
           SELECT row_key, position, id, octet_length(cells) AS byteCount
           FROM ${filter.sql} ORDER BY position, id LIMIT ?)
         WINDOW earlierRows AS (ORDER BY position, id ROWS UNBOUNDED PRECEDING))
       CROSS JOIN table_rows r USING (row_key)
       WHERE startOffset < ? GROUP BY rowIndex / CAST(? AS INTEGER) ORDER BY 1`,
      [
        ...filter.params,
        PAGES_PER_QUERY * pageSize,
        PAGES_PER_QUERY * MAX_PAGE_BYTES,
        pageSize,
      ],
    );
  };

  return {
    /** The count of the rows under `path`, and about their size as CSV. */
    measureRows: async (table, path) => {
      const [size] = await database.query(
        `SELECT count(*) AS rowCount, total(octet_length(cells)) AS byteCount
         FROM live_rows WHERE ${IS_UNDER_NODE}`,
        [table.id, ...getPathRange(path)],
      );
      return size;
    },

    /**
     * Awaits `onPage(valueLists)` for the rows under `path`, in file order. The
     * next query runs meanwhile, so `onPage` must yield to the event loop.
     */
    forEachValuePage: async (table, path, onPage) => {
      let records = await loadCellPages(table, { path });
      while (records.length > 0) {
        const after = records[records.length - 1];
        [records] = await Promise.all([
          loadCellPages(table, { path, after }),
          emitValuePages(records, onPage),
        ]);
      }
    },

    /** Calls `onCell(column, value)` for each non-empty photo cell under `path`. */
    forEachPhotoCell: async (table, path, onCell) => {
      for (const column of getPhotoColumns(table)) {
        await forEachColumnPage(database, table, { column, path }, values =>
          values.forEach(value => onCell(column, value)),
        );
      }
    },

    /** The count and recorded size of the attached photos under `path`. */
    measurePhotos: async (table, path) => {
      const [size] = await database.query(
        `SELECT count(*) AS photoCount, total(p.size_bytes) AS byteCount
         FROM ${ATTACHED_PHOTOS_UNDER_NODE}`,
        [table.id, ...getPathRange(path)],
      );
      return size;
    },

    /** The file details of the attached photos of the rows under `path`. */
    loadPhotoFiles: async (table, path) => {
      const photos = [];
      const loadPage = after =>
        database.query(
          `SELECT p.id, p.file_name AS fileName, p.uri, p.taken_at AS takenAt,
             p.size_bytes AS sizeBytes, p.crc32
           FROM ${ATTACHED_PHOTOS_UNDER_NODE} AND p.id > ?
           ORDER BY p.id LIMIT ?`,
          [table.id, ...getPathRange(path), after?.id ?? '', PHOTOS_PER_PAGE],
        );
      await forEachPage(loadPage, page => photos.push(...page));
      return photos;
    },
  };
};
