import { StyleSheet, View } from 'react-native';
import Button from '../../../Controls/Button';
import IconButton from '../../../Controls/IconButton';
import useDoubleTapGuard from '../../../Hooks/useDoubleTapGuard';
import { RADIUS, SIZES, SPACING } from '../../../Themes/Metrics';

const RowFooter = ({ previousRowId, nextRowId, onOpenRow, onNextMissing }) => {
  const handlePrevious = useDoubleTapGuard(() => onOpenRow(previousRowId));
  const handleNext = useDoubleTapGuard(() => onOpenRow(nextRowId));
  const handleNextMissing = useDoubleTapGuard(onNextMissing);

  return (
    <View style={styles.footer}>
      <IconButton
        icon="arrow-left"
        label="Previous row"
        variant="tonal"
        isDisabled={!previousRowId}
        style={styles.arrow}
        onPress={handlePrevious}
      />
      <Button
        label="Next missing"
        variant="outlined"
        style={styles.nextMissing}
        onPress={handleNextMissing}
      />
      <IconButton
        icon="arrow-right"
        label="Next row"
        variant="filled"
        isDisabled={!nextRowId}
        style={styles.arrow}
        onPress={handleNext}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  arrow: { width: 68, height: SIZES.control, borderRadius: RADIUS.control },
  nextMissing: { flex: 1 },
});

export default RowFooter;
