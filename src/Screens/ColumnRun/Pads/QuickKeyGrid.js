import { View } from 'react-native';
import AppText from '../../../Controls/AppText';
import { getCellStatus } from '../../../Core/Cells';
import { QUICK_KEY_COUNT } from '../../../Core/QuickKeys';
import useStyles from '../../../Hooks/useStyles';
import { KEY_GAP } from '../usePadLayout';
import useRunState from '../useRunState';
import KeyRow, { splitIntoRows } from './KeyRow';
import PadKey from './PadKey';

const KEY_INDEXES = Array.from(
  { length: QUICK_KEY_COUNT },
  (_, index) => index,
);
// The characters that fit across a row of keys, 320 wide, in each text variant.
const TEXT_VARIANTS = [
  { name: 'heading', maxRowLength: 24 },
  { name: 'label', maxRowLength: 36 },
  { name: 'small', maxRowLength: Infinity },
];

const QuickKeyGrid = ({ column, layout, session }) => {
  const styles = useStyles(createStyles);
  const values = useRunState(session, state => state.quickKeyValues);
  const { keyHeight, quickKeysPerRow } = layout;

  const renderKey = keyIndex => {
    if (keyIndex >= values.length) {
      return (
        <View key={keyIndex} style={[styles.freeKey, { height: keyHeight }]} />
      );
    }
    const value = values[keyIndex];
    const isOutOfRange = getCellStatus(column, value, []) === 'outOfRange';
    const textVariant = TEXT_VARIANTS.find(
      ({ maxRowLength }) => value.length * quickKeysPerRow <= maxRowLength,
    );
    return (
      <PadKey
        key={keyIndex}
        aria-label={`Enter ${value}`}
        accessibilityHint={isOutOfRange ? 'Out of range' : undefined}
        label={value}
        value={value}
        variant={isOutOfRange ? 'warning' : 'value'}
        textVariant={textVariant.name}
        height={keyHeight}
        onPress={session.enterValue}
      />
    );
  };

  return (
    <View role="group" aria-label="Quick keys" style={styles.grid}>
      {splitIntoRows(KEY_INDEXES, quickKeysPerRow).map(keyIndexes => (
        <KeyRow key={keyIndexes[0]}>{keyIndexes.map(renderKey)}</KeyRow>
      ))}
      {values.length === 0 ? (
        <View style={[styles.freeKey, styles.hintLayer]}>
          <AppText variant="caption" style={styles.hint}>
            Values you type become quick keys: one tap enters and moves on.
          </AppText>
        </View>
      ) : null}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }) => ({
  grid: { gap: KEY_GAP },
  freeKey: {
    flex: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  hintLayer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  hint: {
    maxWidth: 270,
    padding: spacing.sm,
    textAlign: 'center',
  },
});

export default QuickKeyGrid;
