import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useControllers from './useControllers';

// A failed write only leaves Home offering the previous location.
const ignoreWriteError = () => {};

/**
 * Stores the focused screen as the one that Home offers to continue at.
 * `params` has `reportId` and `tableId`, and may have `hierarchyValues`, `rowId`
 * and `columnId`. Nothing is stored while `label` is empty, as during loading.
 */
const useRememberLocation = (routeName, params, label) => {
  const { locations } = useControllers();
  // Callers pass a new `params` object at each render.
  const paramsJson = JSON.stringify(params);

  useFocusEffect(
    useCallback(() => {
      if (label) {
        locations
          .saveLocation({ routeName, params: JSON.parse(paramsJson), label })
          .catch(ignoreWriteError);
      }
    }, [locations, routeName, paramsJson, label]),
  );
};

export default useRememberLocation;
