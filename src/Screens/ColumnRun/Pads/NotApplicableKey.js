import { NOT_APPLICABLE } from '../../../Core/Cells';
import PadKey from './PadKey';

/** Draws nothing unless `column` allows N/A. */
const NotApplicableKey = ({ column, session, ...keyProps }) =>
  column.allowsNotApplicable ? (
    <PadKey
      label={NOT_APPLICABLE}
      value={NOT_APPLICABLE}
      variant="value"
      onPress={session.enterValue}
      {...keyProps}
    />
  ) : null;

export default NotApplicableKey;
