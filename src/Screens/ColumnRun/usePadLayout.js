import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QUICK_KEY_COUNT } from '../../Core/QuickKeys';
import { SIZES, SPACING } from '../../Themes/Metrics';

export const KEY_GAP = SPACING.xs;

const DIGIT_ROW_COUNT = 4;
const MAX_KEY_HEIGHT = 72;
// The status bar of the run, the current row and its two neighbors.
const ROWS_SECTION_HEIGHT = 300;
// Below this, as in a split screen, the whole pad would cover the current row.
const MIN_FULL_LAYOUT_HEIGHT = 545;

/**
 * Returns `{ keyHeight, quickKeysPerRow, isShortWindow }`. They depend on the
 * window alone, so no key moves under a finger when the autosave banner takes
 * the top inset.
 */
const usePadLayout = () => {
  const { height } = useWindowDimensions();
  const [insets] = useState(useSafeAreaInsets());

  return useMemo(() => {
    const safeHeight = height - insets.top - insets.bottom;
    const padHeight = safeHeight - SIZES.topBar - ROWS_SECTION_HEIGHT;
    const getKeyHeight = quickKeysPerRow => {
      const rowCount = DIGIT_ROW_COUNT + QUICK_KEY_COUNT / quickKeysPerRow;
      return Math.min(
        MAX_KEY_HEIGHT,
        Math.floor(padHeight / rowCount) - KEY_GAP,
      );
    };
    const quickKeysPerRow = getKeyHeight(4) >= SIZES.touchTarget ? 4 : 6;
    return {
      quickKeysPerRow,
      isShortWindow: safeHeight < MIN_FULL_LAYOUT_HEIGHT,
      keyHeight: Math.max(SIZES.touchTarget, getKeyHeight(quickKeysPerRow)),
    };
  }, [height, insets]);
};

export default usePadLayout;
