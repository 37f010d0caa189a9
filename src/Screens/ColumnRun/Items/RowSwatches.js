import ColorSwatch from '../../../Controls/ColorSwatch';
import { getLabelValue } from '../../../Core/Labels';

/** A swatch for each of `columns` in which `row` has a fiber color. */
const RowSwatches = ({ columns, row, size }) =>
  columns.map(column => (
    <ColorSwatch
      key={column.id}
      column={column}
      value={getLabelValue(row, column)}
      size={size}
    />
  ));

export default RowSwatches;
