import SummaryCard, { createCountTile } from '../../../Controls/SummaryCard';
import { formatNodePath } from '../../../Utils/ActionDescriptions';
import { formatDateTime } from '../../../Utils/Format';

const LABELS_BY_CONTENT = {
  everything: 'Hand-over',
  changes: 'Latest changes',
  template: 'Template',
  emptyTemplate: 'Template',
};

const describeOrigin = ({ content, crew, createdAt, part }) =>
  [
    `${LABELS_BY_CONTENT[content]}${crew ? ` from ${crew}` : ''}`,
    formatDateTime(createdAt),
    ...(part
      ? [`Only ${formatNodePath([part.tableName, ...part.nodeLabels])}`]
      : []),
  ].join('\n');

const HandOverSummary = ({ handOver }) => (
  <SummaryCard
    title={handOver.reportName}
    subtitle={describeOrigin(handOver)}
    tiles={[
      createCountTile(handOver.tables.length, 'table'),
      createCountTile(handOver.rowCount, 'row'),
      createCountTile(handOver.photoCount, 'photo'),
    ]}
  />
);

export default HandOverSummary;
