import { useCallback, useMemo, useState } from 'react';

const getNames = (entries = []) => entries.map(entry => entry.name);

/** `selectedNames` is a Set, and omits any name that has left `entries`. */
const useSelection = entries => {
  const [names, setNames] = useState(() => new Set());
  const selectedNames = useMemo(
    () => new Set(getNames(entries).filter(name => names.has(name))),
    [entries, names],
  );

  const toggleEntry = useCallback(
    ({ name }) =>
      setNames(previousNames => {
        const nextNames = new Set(previousNames);
        if (!nextNames.delete(name)) {
          nextNames.add(name);
        }
        return nextNames;
      }),
    [],
  );

  return {
    selectedNames,
    toggleEntry,
    selectAll: () => setNames(new Set(getNames(entries))),
    clearSelection: () => setNames(new Set()),
  };
};

export default useSelection;
