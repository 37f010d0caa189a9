import { memo } from 'react';
import { getCellColorHex } from '../Core/FiberColors';
import ColorDot from './ColorDot';

/** Draws nothing unless the cell's `value` is a fiber color. */
const ColorSwatch = ({ column, value, ...dotProps }) => {
  const hex = getCellColorHex(column, value);
  return hex ? <ColorDot hex={hex} {...dotProps} /> : null;
};

export default memo(ColorSwatch);
