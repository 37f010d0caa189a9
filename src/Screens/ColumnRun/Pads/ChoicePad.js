import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ColorSwatch from '../../../Controls/ColorSwatch';
import { SPACING } from '../../../Themes/Metrics';
import { KEY_GAP } from '../usePadLayout';
import KeyRow, { splitIntoRows } from './KeyRow';
import PadKey from './PadKey';

const CHOICES_PER_ROW = 2;
// The half row shows that a longer list scrolls.
const MAX_VISIBLE_ROWS = 3.5;

export const hasScrollingChoices = column =>
  column.type === 'choice' &&
  Math.ceil(column.choices.length / CHOICES_PER_ROW) > MAX_VISIBLE_ROWS;

const ChoicePad = ({ column, keyHeight, onEnter }) => (
  <ScrollView
    style={{ maxHeight: MAX_VISIBLE_ROWS * (keyHeight + KEY_GAP) }}
    contentContainerStyle={styles.content}
  >
    {splitIntoRows(column.choices, CHOICES_PER_ROW).map(choices => (
      <KeyRow key={choices[0]}>
        {choices.map(choice => (
          <PadKey
            key={choice}
            label={choice}
            value={choice}
            leading={<ColorSwatch column={column} value={choice} size={24} />}
            variant="value"
            height={keyHeight}
            style={styles.key}
            onPress={onEnter}
          />
        ))}
      </KeyRow>
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { gap: KEY_GAP },
  key: { paddingHorizontal: SPACING.sm },
});

export default memo(ChoicePad);
