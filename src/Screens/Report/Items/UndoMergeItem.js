import { useCallback } from 'react';
import Divider from '../../../Controls/Divider';
import ListItem from '../../../Controls/ListItem';
import useControllers from '../../../Hooks/useControllers';
import useRelativeTime from '../../../Hooks/useRelativeTime';
import useStoredData from '../../../Hooks/useStoredData';
import useUndo from '../../../Hooks/useUndo';

const MergeItem = ({ merge, onPress }) => {
  const mergeTime = useRelativeTime(merge.createdAt);

  return (
    <ListItem
      title="Take out last merge"
      subtitle={`From ${merge.crew || merge.handOverName}, ${mergeTime}`}
      icon="call-split"
      onPress={onPress}
    />
  );
};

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
      <MergeItem merge={merge} onPress={undoLastMerge} />
    </>
  ) : null;
};

export default UndoMergeItem;
