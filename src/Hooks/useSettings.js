import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, updateSettings } from '../Redux/SettingsSlice';

/** Returns `[settings, updateSettings]`. The update rejects if it can't be stored. */
const useSettings = () => {
  const dispatch = useDispatch();
  const handleUpdate = useCallback(
    changes => dispatch(updateSettings(changes)),
    [dispatch],
  );
  return [useSelector(selectSettings), handleUpdate];
};

export default useSettings;
