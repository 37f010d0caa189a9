import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectDiscardedEdit } from '../Redux/AutosaveSlice';
import { quoteValue } from '../Utils/ActionDescriptions';
import { showToast } from '../Utils/Toasts';

/** Reports each queued value whose cell no longer accepts it. */
const useDiscardedEditToast = () => {
  const edit = useSelector(selectDiscardedEdit);

  useEffect(() => {
    if (edit) {
      const cause = edit.errorKind === 'columnLocked' ? 'locked' : 'deleted';
      showToast({
        title: 'A change was not saved',
        message: `Its field was ${cause}. The value was ${quoteValue(edit.value)}.`,
        tone: 'danger',
      });
    }
  }, [edit]);
};

export default useDiscardedEditToast;
