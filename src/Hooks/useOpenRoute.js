import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openRoute(name, params)`, which ignores the second tap of a double tap. */
const useOpenRoute = () => {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      if (navigation.isFocused()) {
        navigation.push(name, params);
      }
    },
    [navigation],
  );
};

export default useOpenRoute;
