import SummaryCard, { createCountTile } from '../../../Controls/SummaryCard';
import { formatInteger } from '../../../Utils/Format';
import { listEffects } from '../MergeTexts';

const PreviewSummary = ({ preview }) => (
  <SummaryCard
    title="What will change"
    subtitle={listEffects(preview).join('\n')}
    tiles={[
      { value: formatInteger(preview.itemCounts.added), label: 'added' },
      { value: formatInteger(preview.itemCounts.changed), label: 'changed' },
      createCountTile(preview.itemCounts.conflict, 'conflict'),
    ]}
  />
);

export default PreviewSummary;
