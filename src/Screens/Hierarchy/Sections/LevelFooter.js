import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../../Controls/Button';
import IconButton from '../../../Controls/IconButton';
import { SIZES, SPACING } from '../../../Themes/Metrics';

const MIN_WIDTH_FOR_ICONS = 410;

const LevelFooter = ({ hasRows, onNextMissing, onColumnRun, onAddRow }) => {
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <View style={styles.row}>
      <Button
        label="Next missing"
        icon={showsIcons ? 'skip-next' : undefined}
        variant="outlined"
        isDisabled={!hasRows}
        style={styles.button}
        onPress={onNextMissing}
      />
      <Button
        label="Column run"
        icon={showsIcons ? 'dialpad' : undefined}
        isDisabled={!hasRows}
        style={styles.button}
        onPress={onColumnRun}
      />
      <IconButton
        icon="plus"
        label="Add row"
        variant="filled"
        style={styles.addRow}
        onPress={onAddRow}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  addRow: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: SIZES.control / 2,
  },
});

export default memo(LevelFooter);
