import { PAGE_SIZE } from './RowSource';

const PREFETCH_MARGIN = PAGE_SIZE / 2;
const MAX_ROWS_PER_SIDE = 2 * PAGE_SIZE;

/**
 * Consecutive `rows` of a run, from index `firstIndex`, around the current
 * `rowIndex`. At the end of the run, `rowIndex` equals `rowCount`.
 */
const createRowWindow = (source, { rows, firstIndex, rowIndex, rowCount }) => {
  let isPrefetching = false;

  const getOffset = () => rowIndex - firstIndex;
  const hasLastRow = () => firstIndex + rows.length >= rowCount;

  const trimRows = () => {
    const startOffset = Math.max(0, getOffset() - MAX_ROWS_PER_SIDE);
    rows = rows.slice(startOffset, getOffset() + MAX_ROWS_PER_SIDE);
    firstIndex += startOffset;
  };

  const appendPage = async () => {
    const page = await source.loadPage({ cursor: rows[rows.length - 1] });
    rows = [...rows, ...page];
  };

  const prependPage = async () => {
    const page = await source.loadPage({ cursor: rows[0], isReversed: true });
    rows = [...page.reverse(), ...rows];
    firstIndex -= page.length;
  };

  return {
    hasLastRow,
    getRowIndex: () => rowIndex,
    /** The row `distance` after the current one, if it is loaded. */
    getRow: (distance = 0) => rows[getOffset() + distance],
    getFollowingRows: () => rows.slice(getOffset() + 1),

    /** Moves to `rowId`, or to the end for null. Returns false if not loaded. */
    seekRow: rowId => {
      const offset =
        rowId === null && hasLastRow()
          ? rows.length
          : rows.findIndex(row => row.id === rowId);
      if (offset !== -1) {
        rowIndex = firstIndex + offset;
      }
      return offset !== -1;
    },

    replaceRow: newRow => {
      rows = rows.map(row => (row.id === newRow.id ? newRow : row));
    },

    /** Loads a page when the current row nears an edge. Resolves whether it did. */
    prefetchPage: async () => {
      const isNearEnd =
        !hasLastRow() && rows.length - getOffset() <= PREFETCH_MARGIN;
      const isNearStart = firstIndex > 0 && getOffset() < PREFETCH_MARGIN;
      if (isPrefetching || !(isNearEnd || isNearStart)) {
        return false;
      }
      isPrefetching = true;
      try {
        await (isNearEnd ? appendPage() : prependPage());
        trimRows();
        return true;
      } finally {
        isPrefetching = false;
      }
    },
  };
};

/** Loads the window at `rowId`, or at the end if that is null or has left the run. */
export const loadRowWindow = async (source, { rowId, rowCount }) => {
  const location = rowId === null ? null : await source.locateRow(rowId);
  const { row, rowIndex = rowCount } = location ?? {};
  const precedingRows = await source.loadPage({
    cursor: row,
    isReversed: true,
  });
  const remainingRows = row
    ? [row, ...(await source.loadPage({ cursor: row }))]
    : [];
  return createRowWindow(source, {
    rows: [...precedingRows.reverse(), ...remainingRows],
    firstIndex: rowIndex - precedingRows.length,
    rowIndex,
    rowCount,
  });
};
