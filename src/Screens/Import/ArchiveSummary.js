import { MAX_PHOTOS_PER_CELL } from '../../Core/Limits';
import { formatCount, formatNames } from '../../Utils/Format';

// User-facing strings for the `summary` that `archives.importArchive` resolves.

export const describeAttachment = ({ attachedCount }) =>
  attachedCount === 0
    ? 'Opened without photos'
    : `${formatCount(attachedCount, 'photo')} attached`;

/** One sentence for each thing that the user would not expect. */
export const listArchiveNotes = ({
  absentCount,
  absentNames,
  renamedCount,
  unnamedCount,
  skippedCount,
  otherFileCount,
  keptDirectory,
}) =>
  [
    absentCount > 0 &&
      `${formatCount(absentCount, 'named photo is', 'named photos are')} not in the ZIP: ${formatNames(absentNames, absentCount)}.`,
    renamedCount > 0 &&
      `${formatCount(renamedCount, 'photo')} got a new name, because the old one was used twice or isn’t allowed on every phone.`,
    unnamedCount > 0 &&
      `${formatCount(unnamedCount, 'photo is', 'photos are')} named in no photo field.`,
    skippedCount > 0 &&
      `${formatCount(skippedCount, 'photo')} couldn’t be attached: several folders have a photo of that name, or the field already has ${MAX_PHOTOS_PER_CELL}.`,
    otherFileCount > 0 &&
      `${formatCount(otherFileCount, 'other file')} came with the ZIP.`,
    keptDirectory !== null &&
      `What wasn’t attached is kept in the file browser, under ${keptDirectory.split('/').join(' › ')}.`,
  ].filter(Boolean);
