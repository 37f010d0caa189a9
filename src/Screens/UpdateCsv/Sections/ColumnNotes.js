import Banner from '../../../Controls/Banner';
import { formatNames } from '../../../Utils/Format';

/** `description` is the result of `describeUpdate`. */
const ColumnNotes = ({
  description: { newColumnNames, absentColumnNames },
}) => (
  <Banner
    message={[
      newColumnNames.length > 0 &&
        `New in the file, and added: ${formatNames(newColumnNames)}.`,
      absentColumnNames.length > 0 &&
        `Not in the file, and kept: ${formatNames(absentColumnNames)}.`,
      'An empty cell never clears field work, and no row is deleted.',
    ]
      .filter(Boolean)
      .join('\n')}
  />
);

export default ColumnNotes;
