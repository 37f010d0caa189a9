import { getRowLabel } from '../Core/Labels';
import { getRowTotals } from '../Core/RowIndex';
import useSaveReview from '../Hooks/useSaveReview';
import ReviewSheet from './ReviewSheet';

/** A ReviewSheet for one row. `onUndo(actionId)` is the action of its toast. */
const RowReviewSheet = ({ table, row, onUndo, ...sheetProps }) => {
  const saveReview = useSaveReview(onUndo);

  return (
    <ReviewSheet
      subtitle={getRowLabel(table, row)}
      totals={getRowTotals(table, row)}
      initialReview={row.review}
      onSave={({ review }) =>
        saveReview({ tableId: table.id, rowId: row.id, review })
      }
      {...sheetProps}
    />
  );
};

export default RowReviewSheet;
