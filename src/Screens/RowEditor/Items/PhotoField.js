import { StyleSheet } from 'react-native';
import Chip from '../../../Controls/Chip';
import PhotoInput from '../../../Controls/Photos/PhotoInput';
import {
  getCellStatus,
  isNotApplicable,
  NOT_APPLICABLE,
} from '../../../Core/Cells';
import { splitPhotoNames } from '../../../Core/Photos';
import useDoubleTapGuard from '../../../Hooks/useDoubleTapGuard';
import useFieldValue from '../useFieldValue';
import FieldCard from './FieldCard';

const PhotoField = ({ table, row, column, isHighlighted }) => {
  const { value, chooseValue } = useFieldValue({ table, row, column });
  const hasNotApplicable = isNotApplicable(column, value);
  // N/A replaces the cell's value, so it would remove the listed photos.
  const offersNotApplicable =
    column.allowsNotApplicable && splitPhotoNames(column, value).length === 0;

  const handleToggleNotApplicable = useDoubleTapGuard(() =>
    chooseValue(hasNotApplicable ? '' : NOT_APPLICABLE),
  );

  return (
    <FieldCard
      column={column}
      value={value}
      status={getCellStatus(column, value, row.photos)}
      isHighlighted={isHighlighted}
    >
      <PhotoInput
        table={table}
        row={row}
        column={column}
        isDisabled={column.isLocked}
      />
      {offersNotApplicable ? (
        <Chip
          label={NOT_APPLICABLE}
          isSelected={hasNotApplicable}
          isDisabled={column.isLocked}
          style={styles.chip}
          onPress={handleToggleNotApplicable}
        />
      ) : null}
    </FieldCard>
  );
};

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });

export default PhotoField;
