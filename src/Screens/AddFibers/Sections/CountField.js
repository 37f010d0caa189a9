import { StyleSheet, View } from 'react-native';
import Chip from '../../../Controls/Chip';
import ChipGroup from '../../../Controls/ChipGroup';
import TextField from '../../../Controls/TextField';
import { findFiberCountError, parseFiberCount } from '../../../Core/Fibers';
import { SPACING } from '../../../Themes/Metrics';
import { describeError } from '../../../Utils/ErrorMessages';

const CountField = ({ label, commonCounts, text, onChangeText }) => {
  const count = parseFiberCount(text);
  const error = findFiberCountError(count);

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        error={error ? describeError(error).message : undefined}
        onChangeText={onChangeText}
      />
      <ChipGroup
        role="radiogroup"
        label={`${label}, common values`}
        isLabelHidden
      >
        {commonCounts.map(commonCount => (
          <Chip
            key={commonCount}
            role="radio"
            label={String(commonCount)}
            isSelected={commonCount === count}
            style={styles.chip}
            onPress={() => onChangeText(String(commonCount))}
          />
        ))}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  // Four chips to a line.
  chip: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0 },
});

export default CountField;
