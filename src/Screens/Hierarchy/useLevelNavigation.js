import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { getHierarchyColumns } from '../../Core/Columns';
import { buildPath } from '../../Core/Hierarchy';
import useOpenRoute from '../../Hooks/useOpenRoute';

const getNodeValues = route => route.params.hierarchyValues ?? [];

const isAncestorRoute = (candidate, route) =>
  candidate?.name === route.name &&
  candidate.params.tableId === route.params.tableId &&
  getNodeValues(candidate).length < getNodeValues(route).length &&
  buildPath(getNodeValues(route)).startsWith(
    buildPath(getNodeValues(candidate)),
  );

/** The levels between `previousRoute`, if it is an ancestor, and `route`. */
const createMissingRoutes = (previousRoute, route) => {
  const values = getNodeValues(route);
  const firstDepth = isAncestorRoute(previousRoute, route)
    ? getNodeValues(previousRoute).length + 1
    : 0;
  return values.slice(firstDepth).map((_, index) => ({
    name: route.name,
    params: {
      ...route.params,
      hierarchyValues: values.slice(0, firstDepth + index),
    },
  }));
};

/**
 * Keeps one route in the stack for each level above this one, however it was
 * opened. Every way of going back then goes up one level, and each level keeps
 * its own scroll position and expansion.
 */
const useLevelNavigation = table => {
  const navigation = useNavigation();
  const route = useRoute();
  const openRoute = useOpenRoute();
  const depth = getNodeValues(route).length;
  const hierarchyKey = getHierarchyColumns(table)
    .map(column => column.id)
    .join();
  const [initialHierarchyKey] = useState(hierarchyKey);
  const isNodeObsolete = depth > 0 && hierarchyKey !== initialHierarchyKey;

  useEffect(() => {
    const state = navigation.getState();
    const routes = [...state.routes];
    const index = routes.findIndex(({ key }) => key === route.key);
    const missingRoutes = createMissingRoutes(routes[index - 1], route);
    if (index !== -1 && missingRoutes.length > 0) {
      routes.splice(index, 0, ...missingRoutes);
      navigation.dispatch(
        CommonActions.reset({ routes, index: routes.length - 1 }),
      );
    }
  }, [navigation, route]);

  useFocusEffect(
    useCallback(() => {
      if (isNodeObsolete) {
        navigation.pop(depth);
      }
    }, [navigation, isNodeObsolete, depth]),
  );

  return {
    openRoute: (name, params) =>
      openRoute(name, {
        reportId: table.reportId,
        tableId: table.id,
        ...params,
      }),
    goUp: levelCount => {
      // The focus check ignores the second tap of a double tap.
      if (navigation.isFocused()) {
        navigation.pop(levelCount);
      }
    },
  };
};

export default useLevelNavigation;
