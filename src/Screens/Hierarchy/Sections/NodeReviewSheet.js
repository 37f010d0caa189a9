import ReviewSheet from '../../../Controls/ReviewSheet';
import { buildPath } from '../../../Core/Hierarchy';
import useSaveReview from '../../../Hooks/useSaveReview';
import { formatScope } from '../../../Utils/ActionDescriptions';

/** Opens when it mounts. `onUndo(actionId)` is the action of its toast. */
const NodeReviewSheet = ({
  table,
  node: { hierarchyValues, totals },
  onUndo,
  onClosed,
}) => {
  const saveReview = useSaveReview(onUndo);
  const path = buildPath(hierarchyValues);

  return (
    <ReviewSheet
      subtitle={`All rows in ${formatScope(table, hierarchyValues)}`}
      totals={totals}
      onSave={choice => saveReview({ tableId: table.id, path, ...choice })}
      onClosed={onClosed}
    />
  );
};

export default NodeReviewSheet;
