import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../../Controls/Button';
import IconButton from '../../../Controls/IconButton';
import { SIZES, SPACING } from '../../../Themes/Metrics';

const LevelFooter = ({ hasRows, onNextMissing, onAddRow }) => {
  // A second tap, while the editor slides in, must not add a second row.
  const isFocused = useIsFocused();

  return (
    <View style={styles.row}>
      <Button
        label="Next missing"
        icon="skip-next"
        variant="outlined"
        isDisabled={!hasRows}
        style={styles.nextMissing}
        onPress={onNextMissing}
      />
      <IconButton
        icon="plus"
        label="Add row"
        variant="filled"
        style={styles.addRow}
        onPress={() => isFocused && onAddRow()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nextMissing: { flex: 1 },
  addRow: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: SIZES.control / 2,
  },
});

export default LevelFooter;
