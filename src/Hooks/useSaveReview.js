import { formatCount } from '../Utils/Format';
import { showToast } from '../Utils/Toasts';
import useAutosave from './useAutosave';
import useControllers from './useControllers';
import useTask from './useTask';

const describeOutcome = (review, changedRowCount) => {
  const rows = formatCount(changedRowCount, 'row');
  if (changedRowCount === 0) {
    return 'The mark is unchanged';
  }
  if (review === null) {
    return `Cleared the mark of ${rows}`;
  }
  return review.status === 'approved'
    ? `Approved ${rows}`
    : `Sent ${rows} back`;
};

/**
 * Returns `saveReview(request)`, which resolves whether it succeeded. `request`
 * is that of `reviewRow` or `reviewNode`. `undoAction(actionId)` is the action
 * of its toast.
 */
const useSaveReview = undoAction => {
  const { reviews } = useControllers();
  const { requireSavedEdits } = useAutosave();
  const runTask = useTask();

  return async request => {
    const isNode = request.rowId === undefined;
    const { isDone, result } = await runTask(
      { title: 'Saving the review', isCancellable: isNode },
      async task => {
        // A queued edit that was saved later would clear the approval.
        await requireSavedEdits();
        return isNode
          ? reviews.reviewNode(request, task)
          : reviews.reviewRow(request);
      },
    );
    if (isDone) {
      showToast({
        title: describeOutcome(request.review, result.changedRowCount),
        action: result.changedRowCount > 0 && {
          label: 'Undo',
          onPress: () => undoAction(result.actionId),
        },
      });
    }
    return isDone;
  };
};

export default useSaveReview;
