import { isCellMissing } from '../../../Core/MissingCells';
import { getCellValue } from '../../../Core/Rows';
import { isBlank } from '../../../Core/Text';
import { loadRowWindow } from './RowWindow';

// A move beyond the window loads its own rows, and reports that failure.
const ignorePrefetchError = () => {};

/**
 * The position of a run. Its async functions must not overlap. They read
 * storage, through `waitForLoad`, only for rows outside the window.
 */
export const createRowCursor = ({
  source,
  column,
  waitForLoad,
  onPrefetch,
}) => {
  let rowWindow = null;
  let counts = { rowCount: 0, blankCount: 0 };
  // The row that the last move advanced from. After a skip it is not adjacent.
  let originRow;

  const getRow = () => rowWindow?.getRow();
  const getPreviousRow = () => originRow ?? rowWindow?.getRow(-1);
  const countBlank = row => (isBlank(getCellValue(row, column)) ? 1 : 0);

  const loadWindow = async rowId => {
    rowWindow = await waitForLoad(() =>
      loadRowWindow(source, { rowId, rowCount: counts.rowCount }),
    );
  };

  /** Without `rowId`, moves to the end of the run. */
  const moveToRow = async (rowId = null) => {
    if (!rowWindow?.seekRow(rowId)) {
      await loadWindow(rowId);
    }
    originRow = undefined;
    rowWindow
      .prefetchPage()
      .then(hasLoaded => hasLoaded && onPrefetch(), ignorePrefetchError);
  };

  const findNextRow = async skipsFilled => {
    const loadedRow = rowWindow
      .getFollowingRows()
      .find(row => !skipsFilled || isCellMissing(row, column));
    if (loadedRow || rowWindow.hasLastRow()) {
      return loadedRow;
    }
    return waitForLoad(() =>
      skipsFilled
        ? source.findMissingRow(getRow())
        : source.findAdjacentRow({ cursor: getRow() }),
    );
  };

  const moveToFirstRow = async () => {
    const row = await waitForLoad(source.findAdjacentRow);
    await moveToRow(row?.id);
  };

  return {
    getRow,
    getPreviousRow,
    moveToRow,
    moveToFirstRow,

    getPosition: () => ({
      ...counts,
      rowIndex: rowWindow?.getRowIndex(),
      row: getRow(),
      previousRow: getPreviousRow(),
      followingRows: rowWindow?.getFollowingRows(),
    }),

    moveForward: async ({ skipsFilled }) => {
      const row = getRow();
      const nextRow = await findNextRow(skipsFilled);
      await moveToRow(nextRow?.id);
      originRow = row;
    },

    moveBack: async () => {
      if (rowWindow.getRowIndex() > 0) {
        const row =
          getPreviousRow() ??
          (await waitForLoad(() =>
            source.findAdjacentRow({ cursor: getRow(), isReversed: true }),
          ));
        await moveToRow(row.id);
      }
    },

    /** Moves to the first row when no cell is unfilled. */
    moveToFirstMissingRow: async () => {
      const row = await waitForLoad(source.findMissingRow);
      await (row ? moveToRow(row.id) : moveToFirstRow());
    },

    replaceRow: (oldRow, newRow) => {
      const blankDelta = countBlank(newRow) - countBlank(oldRow);
      counts = { ...counts, blankCount: counts.blankCount + blankDelta };
      rowWindow.replaceRow(newRow);
      if (originRow?.id === newRow.id) {
        originRow = newRow;
      }
    },

    loadCounts: async () => {
      counts = await waitForLoad(source.countCells);
    },

    reloadWindow: async () => {
      await loadWindow(getRow()?.id ?? null);
      originRow = undefined;
    },
  };
};
