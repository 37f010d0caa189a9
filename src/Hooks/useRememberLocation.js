import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useControllers from './useControllers';
import useLatestCallback from './useLatestCallback';

// A failed write only leaves Home offering the previous location.
const ignoreWriteError = () => {};

/**
 * Stores the focused screen as the one that Home offers to continue at.
 * `params` has `reportId` and `tableId`, and may have `hierarchyValues`, `rowId`
 * and `columnId`. Nothing is stored while `label` is empty, as during loading.
 */
const useRememberLocation = (routeName, params, label) => {
  const { locations } = useControllers();
  const isFocused = useIsFocused();
  const paramsKey = JSON.stringify(params);
  const saveLocation = useLatestCallback(() =>
    locations.saveLocation({ routeName, params, label }),
  );

  useEffect(() => {
    if (isFocused && label) {
      saveLocation().catch(ignoreWriteError);
    }
  }, [isFocused, routeName, paramsKey, label, saveLocation]);
};

export default useRememberLocation;
