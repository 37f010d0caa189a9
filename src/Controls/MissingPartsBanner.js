import { formatCount, formatDateTime } from '../Utils/Format';
import Banner from './Banner';

const describePart = ({ name, crew, createdAt }) =>
  `“${name}”${crew ? ` from ${crew}` : ''}, ${formatDateTime(createdAt)}`;

/** Names the earlier hand-overs that never arrived. Draws nothing without any. */
const MissingPartsBanner = ({ missingParts }) =>
  missingParts.length > 0 ? (
    <Banner
      tone="warning"
      title={`${formatCount(missingParts.length, 'earlier hand-over is', 'earlier hand-overs are')} missing`}
      message={[
        ...missingParts.map(describePart),
        'You can carry on now. Ask the sender for what is missing, or for a hand-over of everything.',
      ].join('\n')}
    />
  ) : null;

export default MissingPartsBanner;
