import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import {
  editQueued,
  flushEdits,
  requireSavedEdits,
} from '../Redux/AutosaveSlice';

const useAutosave = () => {
  const dispatch = useDispatch();
  return useMemo(
    () =>
      bindActionCreators(
        { queueEdit: editQueued, flushEdits, requireSavedEdits },
        dispatch,
      ),
    [dispatch],
  );
};

export default useAutosave;
