import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../Controls/AppText';
import Chip from '../../../Controls/Chip';
import {
  getCellStatus,
  isFilledStatus,
  NOT_APPLICABLE,
} from '../../../Core/Cells';
import { normalizeName } from '../../../Core/Text';
import useStyles from '../../../Hooks/useStyles';
import { selectCellValue } from '../../../Redux/AutosaveSlice';

const MAX_PREVIEW_LENGTH = 80;

/** A field's one-tap values: the previous row's, and N/A. */
const FieldShortcuts = ({ table, column, previousRow, onChoose }) => {
  const styles = useStyles(createStyles);
  const previousValue = useSelector(state =>
    previousRow === null
      ? ''
      : selectCellValue(state, { table, row: previousRow, column }),
  );
  const canCopy = isFilledStatus(getCellStatus(column, previousValue, []));
  const preview = normalizeName(previousValue, MAX_PREVIEW_LENGTH);

  if (!canCopy && !column.allowsNotApplicable) {
    return null;
  }
  return (
    <View style={styles.shortcuts}>
      {canCopy ? (
        <Chip
          aria-label={`Same as previous: ${preview}`}
          leading={
            <AppText variant="caption" style={styles.caption}>
              Same as previous
            </AppText>
          }
          label={preview}
          onPress={() => onChoose(previousValue)}
        />
      ) : null}
      {column.allowsNotApplicable ? (
        <Chip label={NOT_APPLICABLE} onPress={() => onChoose(NOT_APPLICABLE)} />
      ) : null}
    </View>
  );
};

const createStyles = ({ spacing }) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  caption: { flexShrink: 0 },
});

export default FieldShortcuts;
