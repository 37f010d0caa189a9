import { formatDate } from '../../Utils/Format';
import { SUBSTITUTE_CHARACTER } from '../../Utils/MissingCharacters';
import { createRule, layOutText, offsetShapes } from '../Layout/Blocks';
import { CONTENT_BOTTOM, CONTENT_WIDTH, TEXT_STYLES } from '../Styles';

const RULE_Y = CONTENT_BOTTOM + 18;
const TEXT_Y = RULE_Y + 6;
const NAME_FRAME = { width: CONTENT_WIDTH - 150, maxLines: 1 };

/** Must follow every other block. */
export function* layOutSubstituteNote(typesetter) {
  if (typesetter.listMissingCharacters().length > 0) {
    const text = `${SUBSTITUTE_CHARACTER} stands for a character that this document’s font lacks.`;
    yield {
      ...layOutText(typesetter, text, TEXT_STYLES.caption),
      marginTop: 20,
    };
  }
}

/** Returns shapes in page coordinates. */
export const layOutFooter = (typesetter, figures, pageNumber, pageCount) => {
  const pageLabel = `${formatDate(figures.generatedAt)} · Page ${pageNumber} of ${pageCount}`;
  const texts = [
    layOutText(typesetter, figures.name, TEXT_STYLES.caption, NAME_FRAME),
    layOutText(typesetter, pageLabel, TEXT_STYLES.caption, { align: 'right' }),
  ];
  return [
    createRule(RULE_Y),
    ...texts.flatMap(block => offsetShapes(block.shapes, TEXT_Y)),
  ];
};
