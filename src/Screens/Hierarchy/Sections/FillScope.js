import AppText from '../../../Controls/AppText';
import SwitchRow from '../../../Controls/SwitchRow';
import { formatCount, formatInteger } from '../../../Utils/Format';

/** Says how many cells are empty, and offers to replace the others. */
const FillScope = ({
  counts: { rowCount, blankCount },
  overwrites,
  onOverwritesChange,
}) => (
  <>
    <AppText tone="neutral">
      {`Empty in ${formatInteger(blankCount)} of ${formatCount(rowCount, 'row')}.`}
    </AppText>
    {blankCount < rowCount ? (
      <SwitchRow
        label={`Also replace ${formatCount(rowCount - blankCount, 'existing value')}`}
        value={overwrites}
        onChange={onOverwritesChange}
      />
    ) : null}
  </>
);

export default FillScope;
