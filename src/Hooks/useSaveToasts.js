import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectAutosaveError, selectSavedCount } from '../Redux/AutosaveSlice';
import { hideToast, showErrorToast, showSavedToast } from '../Utils/Toasts';

const reportChange = (previousState, state) => {
  const previousError = selectAutosaveError(previousState);
  const error = selectAutosaveError(state);
  if (selectSavedCount(state) > selectSavedCount(previousState)) {
    showSavedToast();
  }
  if (error !== null && previousError === null) {
    showErrorToast(error);
  }
  if (error === null && previousError !== null) {
    hideToast();
  }
};

/**
 * Confirms each autosave, and reports a failure once, not at every retry. It
 * subscribes to the store directly, so that a save does not render the screen.
 */
const useSaveToasts = () => {
  const store = useStore();

  useEffect(() => {
    let previousState = store.getState();
    return store.subscribe(() => {
      reportChange(previousState, store.getState());
      previousState = store.getState();
    });
  }, [store]);
};

export default useSaveToasts;
