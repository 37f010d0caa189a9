import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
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
  const navigation = useNavigation();
  const wasCoveredRef = useRef(!navigation.isFocused());
  // Callers pass a new `params` object at each render.
  const paramsJson = JSON.stringify(params);

  useFocusEffect(
    useCallback(() => {
      if (label) {
        locations
          .saveLocation(
            { routeName, params: JSON.parse(paramsJson), label },
            { isReturn: wasCoveredRef.current },
          )
          .catch(ignoreWriteError);
      }
      return () => {
        wasCoveredRef.current = !navigation.isFocused();
      };
    }, [locations, navigation, routeName, paramsJson, label]),
  );
};

export default useRememberLocation;
