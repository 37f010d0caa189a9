import { formatBytes, formatInteger } from '../Format';

export default {
  archiveUnreadable: () => ({
    title: 'This ZIP is damaged',
    message:
      'It is incomplete, or not a ZIP at all. Nothing was changed. Download it again, or ask the sender for a new copy.',
  }),
  archiveEncrypted: () => ({
    title: 'This ZIP has a password',
    message:
      'Splicebook can’t open an encrypted ZIP. Nothing was changed. Ask the sender for one without a password.',
  }),
  archiveUnsafe: () => ({
    title: 'This ZIP isn’t safe to open',
    message:
      'A file name in it leads outside its own folder. Nothing was changed. Ask the sender for a new copy.',
  }),
  archiveExceedsFreeSpace: ({ requiredBytes, freeBytes }) => ({
    title: 'Not enough storage for this ZIP',
    message: `It unpacks to ${formatBytes(requiredBytes)}, and this phone has only ${formatBytes(freeBytes)} free. Nothing was changed. Free some space, then open it again.`,
  }),
  archiveHasTooManyEntries: ({ limit }) => ({
    title: 'Too many files in this ZIP',
    message: `Splicebook opens a ZIP of up to ${formatInteger(limit)} files and folders. Ask the sender for several smaller ones.`,
  }),
  archiveHasDuplicateEntry: ({ name }) => ({
    title: 'Two files in this ZIP have one name',
    message: `One “${name}” would overwrite the other. Nothing was changed. Ask the sender to rename one of them.`,
  }),
  archiveHasSeveralHandOvers: () => ({
    title: 'This ZIP holds several hand-overs',
    message:
      'Splicebook opens them one at a time. Ask the sender for each hand-over ZIP as it was exported.',
  }),
  archiveHasNoCsv: () => ({
    title: 'No CSV in this ZIP',
    message:
      'A report needs at least one CSV file. If the ZIP holds a workbook, save that as CSV UTF-8. If it holds other ZIPs, unpack it and open each one.',
  }),
};
