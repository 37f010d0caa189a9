import { useMemo } from 'react';
import { findConvertibleDates } from '../../Core/DateConversion';
import Banner from '../Banner';
import { DATE_ORDER_LABELS } from './ColumnLabels';
import useDistinctValues from './useDistinctValues';

/** Draws nothing unless the column has dates that can be converted. */
const DateSettings = ({ column, actions }) => {
  const values = useDistinctValues(column, actions.loadValues);
  const hasConvertibleValues = useMemo(
    () => findConvertibleDates(values).length > 0,
    [values],
  );
  if (!hasConvertibleValues) {
    return null;
  }
  const onPress = () => actions.offerDateConversion(column);

  return column.dateOrder ? (
    <Banner
      message={`Other spellings will be read ${DATE_ORDER_LABELS[column.dateOrder].toLowerCase()} and converted when you save.`}
      action={{ label: 'Change', onPress }}
    />
  ) : (
    <Banner
      tone="warning"
      message="Some dates are not written as YYYY-MM-DD, so they count as unfilled."
      action={{ label: 'Convert dates', onPress }}
    />
  );
};

export default DateSettings;
