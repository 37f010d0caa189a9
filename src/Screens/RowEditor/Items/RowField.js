import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { getCellValue } from '../../../Core/Rows';
import PhotoField from './PhotoField';
import ValueField from './ValueField';

const RowField = props =>
  props.column.type === 'photo' ? (
    <PhotoField {...props} />
  ) : (
    <ValueField {...props} />
  );

/** A field reads only these parts of `row`, so another cell's save skips it. */
const getRenderInputs = ({ row, ...props }) => ({
  ...props,
  rowId: row.id,
  value: getCellValue(row, props.column),
  photos: row.photos,
});

export default memo(RowField, (previousProps, nextProps) =>
  shallowEqual(getRenderInputs(previousProps), getRenderInputs(nextProps)),
);
