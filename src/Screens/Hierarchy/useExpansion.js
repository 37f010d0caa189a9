import { useCallback, useEffect, useMemo, useState } from 'react';

export const TRANSITION_DURATION_MS = 160;

const finishTransition = ({ valuesByPath, transition }) => {
  if (transition?.type !== 'collapse') {
    return { valuesByPath, transition: null };
  }
  const remaining = new Map(valuesByPath);
  remaining.delete(transition.path);
  return { valuesByPath: remaining, transition: null };
};

const startTransition = (state, { path, hierarchyValues }) => {
  const { valuesByPath } = finishTransition(state);
  return valuesByPath.has(path)
    ? { valuesByPath, transition: { type: 'collapse', path } }
    : {
        valuesByPath: new Map(valuesByPath).set(path, hierarchyValues),
        transition: { type: 'expand', path },
      };
};

/**
 * Which nodes are expanded. A collapsing node stays in `expandedNodes` while its
 * descendants fade out. An expansion lasts until `endTransition`, because the
 * descendants that fade in are still loading.
 */
const useExpansion = () => {
  const [{ valuesByPath, transition }, setState] = useState({
    valuesByPath: new Map(),
    transition: null,
  });
  const expandedNodes = useMemo(
    () => [...valuesByPath.values()],
    [valuesByPath],
  );

  const toggleNode = useCallback(
    node => setState(state => startTransition(state, node)),
    [],
  );
  const endTransition = useCallback(
    () =>
      setState(state => (state.transition ? finishTransition(state) : state)),
    [],
  );

  useEffect(() => {
    if (transition?.type !== 'collapse') {
      return undefined;
    }
    const timer = setTimeout(endTransition, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [transition, endTransition]);

  return {
    expandedNodes,
    toggleNode,
    endTransition,
    isExpanded: path =>
      valuesByPath.has(path) &&
      !(transition?.type === 'collapse' && transition.path === path),
    /** 'expand' or 'collapse' for an item under the toggled node, or null. */
    getTransitionType: ({ parentPath }) =>
      transition && parentPath.startsWith(transition.path)
        ? transition.type
        : null,
  };
};

export default useExpansion;
