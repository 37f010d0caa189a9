import { useNavigation } from '@react-navigation/native';

const STEP_ROUTE_NAMES = ['MergePreview', 'UpdateCsv'];
export const MERGE_FLOW_ROUTE_NAMES = ['HandOver', ...STEP_ROUTE_NAMES];

const omitRoutes = (routes, names) =>
  routes.filter(route => !names.includes(route.name));

// The HandOver route stays, because it owns the archive that holds the file.
const getUpdateRoutes = (routes, pendingUpdates) => [
  ...omitRoutes(routes, STEP_ROUTE_NAMES).map(route =>
    route.name === 'HandOver'
      ? { ...route, params: { ...route.params, pendingUpdates } }
      : route,
  ),
  {
    name: 'UpdateCsv',
    params: { ...pendingUpdates[0], pendingUpdates: pendingUpdates.slice(1) },
  },
];

const getFinalRoutes = (routes, reportId) => {
  const keptRoutes = omitRoutes(routes, MERGE_FLOW_ROUTE_NAMES);
  const { name, params } = keptRoutes[keptRoutes.length - 1];
  return name === 'Report' && params.reportId === reportId
    ? keptRoutes
    : [...keptRoutes, { name: 'Report', params: { reportId } }];
};

/**
 * Returns `finishStep({ reportId, pendingUpdates })`, to call after a restore, a
 * merge or an update. It opens the first of `pendingUpdates`, which are params
 * of UpdateCsv, or else the report. The screens below the flow keep their state.
 */
const useMergeFlow = () => {
  const navigation = useNavigation();

  return ({ reportId, pendingUpdates = [] }) => {
    // Ignores a second tap during the transition.
    if (!navigation.isFocused()) {
      return;
    }
    const currentRoutes = navigation.getState().routes;
    const routes =
      pendingUpdates.length > 0
        ? getUpdateRoutes(currentRoutes, pendingUpdates)
        : getFinalRoutes(currentRoutes, reportId);
    navigation.reset({ index: routes.length - 1, routes });
  };
};

export default useMergeFlow;
