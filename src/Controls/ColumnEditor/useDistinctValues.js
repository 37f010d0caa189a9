import { useEffect, useState } from 'react';
import useLatestCallback from '../../Hooks/useLatestCallback';
import { showErrorToast } from '../../Utils/Toasts';

/** The values of `column`, loaded once for each column id. Empty until then. */
const useDistinctValues = (column, loadValues) => {
  const [values, setValues] = useState([]);
  const loadColumnValues = useLatestCallback(() => loadValues(column));

  useEffect(() => {
    let isCurrent = true;
    loadColumnValues().then(
      loadedValues => isCurrent && setValues(loadedValues),
      showErrorToast,
    );
    return () => {
      isCurrent = false;
    };
  }, [column.id, loadColumnValues]);

  return values;
};

export default useDistinctValues;
