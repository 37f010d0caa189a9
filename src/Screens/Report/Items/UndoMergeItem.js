import { useCallback } from 'react';
import Divider from '../../../Controls/Divider';
import ListItem from '../../../Controls/ListItem';
import useControllers from '../../../Hooks/useControllers';
import useStoredData from '../../../Hooks/useStoredData';
import useUndo from '../../../Hooks/useUndo';
import { formatRelativeTime } from '../../../Utils/Format';

/** Reaches the last merge when later actions precede it in the undo order. */
const UndoMergeItem = ({ reportId }) => {
  const { undo } = useControllers();
  const { undoLastMerge } = useUndo(reportId);
  const { data: merge } = useStoredData(
    useCallback(() => undo.loadLastMerge(reportId), [undo, reportId]),
  );

  return merge ? (
    <>
      <Divider />
      <ListItem
        title="Take out last merge"
        subtitle={`From ${merge.crew || merge.handOverName}, ${formatRelativeTime(merge.createdAt)}`}
        icon="call-split"
        onPress={undoLastMerge}
      />
    </>
  ) : null;
};

export default UndoMergeItem;
