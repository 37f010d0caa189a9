import { getCompletionStatus, getPercentage } from '../Core/Completion';
import { COMPLETION_TONES } from '../Themes';
import ProgressBar from './ProgressBar';

const CompletionBar = ({ totals, label = 'Completion' }) => (
  <ProgressBar
    percentage={getPercentage(totals)}
    tone={COMPLETION_TONES[getCompletionStatus(totals)]}
    label={label}
  />
);

export default CompletionBar;
