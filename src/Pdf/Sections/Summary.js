import { getPercentage } from '../../Core/Completion';
import { formatCount, formatDateTime, formatInteger } from '../../Utils/Format';
import {
  addBackground,
  createSpacer,
  layOutCompletionBar,
  layOutText,
  layOutTiles,
  padBlock,
  stackBlocks,
} from '../Layout/Blocks';
import { COLORS, PAGE_WIDTH, TEXT_STYLES } from '../Styles';

const layOutBanner = (typesetter, { name, generatedAt }) => {
  const caption = `Progress report · ${formatDateTime(generatedAt)}`;
  const texts = stackBlocks([
    layOutText(typesetter, name, TEXT_STYLES.title),
    createSpacer(5),
    layOutText(typesetter, caption, TEXT_STYLES.titleCaption),
  ]);
  return addBackground(padBlock(texts, 44, 26), {
    x: 0,
    width: PAGE_WIDTH,
    color: COLORS.primary,
  });
};

const describeCompletion = totals =>
  totals.rowCount === 0
    ? ['No rows yet', 'Nothing has been recorded in this report.']
    : [
        `${getPercentage(totals)}% complete`,
        `${formatInteger(totals.filledCount)} of ${formatCount(totals.countedCount, 'field')} filled`,
      ];

export function* layOutSummary(typesetter, figures) {
  const { totals, tables, problemCount } = figures;
  const [headline, detail] = describeCompletion(totals);

  yield layOutBanner(typesetter, figures);
  yield stackBlocks([
    createSpacer(26),
    layOutText(typesetter, headline, TEXT_STYLES.headline),
    layOutText(typesetter, detail, TEXT_STYLES.note),
    createSpacer(10),
    layOutCompletionBar(totals, { height: 10 }),
    createSpacer(16),
    layOutTiles(typesetter, [
      { value: formatInteger(tables.length), label: 'Tables' },
      { value: formatInteger(totals.rowCount), label: 'Rows' },
      { value: formatInteger(totals.approvedCount), label: 'Rows approved' },
      { value: formatInteger(problemCount), label: 'Open problems' },
    ]),
  ]);
}
