import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectAutosaveError, selectSavedCount } from '../Redux/AutosaveSlice';
import { hideToast, showErrorToast, showSavedToast } from '../Utils/Toasts';

/** Confirms each autosave, and reports a failure once, not at every retry. */
const useSaveToasts = () => {
  const savedCount = useSelector(selectSavedCount);
  const error = useSelector(selectAutosaveError);
  const reportedRef = useRef({ savedCount, error });

  useEffect(() => {
    if (savedCount > reportedRef.current.savedCount) {
      showSavedToast();
    }
    if (error !== null && reportedRef.current.error === null) {
      showErrorToast(error);
    }
    if (error === null && reportedRef.current.error !== null) {
      hideToast();
    }
    reportedRef.current = { savedCount, error };
  }, [savedCount, error]);
};

export default useSaveToasts;
