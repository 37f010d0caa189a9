import Banner from '../../../Controls/Banner';
import { formatCount, formatNames } from '../../../Utils/Format';

/** Says how the ZIP was altered after its export. Draws nothing if it wasn't. */
const FileWarnings = ({
  handOver: { editedTables, addedFileNames, missingPhotoCount },
}) => (
  <>
    {missingPhotoCount > 0 ? (
      <Banner
        tone="warning"
        icon="image-off-outline"
        title={`${formatCount(missingPhotoCount, 'photo was', 'photos were')} taken out of this ZIP`}
        message="You can carry on now, and merge the original ZIP later to get the rest."
      />
    ) : null}
    {editedTables.length > 0 ? (
      <Banner
        tone="warning"
        icon="file-edit-outline"
        title="Edited after export"
        message={`Someone changed ${formatNames(editedTables.map(({ file }) => file.name))}. The hand-over comes in as it was exported, and then you check those edits.`}
      />
    ) : null}
    {addedFileNames.length > 0 ? (
      <Banner
        tone="warning"
        icon="file-plus-outline"
        title="Added after export"
        message={`${formatNames(addedFileNames)} won’t be opened. To bring in a corrected sheet, use Update from CSV in the table’s menu.`}
      />
    ) : null}
  </>
);

export default FileWarnings;
