import {
  formatBytes,
  formatCount,
  formatInteger,
  formatPartialList,
} from '../Format';

export default {
  nothingToExport: () => ({
    title: 'Nothing to export',
    message: 'Add a table to this report first.',
  }),
  outputNameTaken: ({ fileNames }) => ({
    title: 'That name is taken',
    message: `The folder already has ${formatPartialList([`“${fileNames[0]}”`], fileNames.length, ' ')}.`,
  }),
  photosMissing: ({ missingPhotoCount, fileNames }) => ({
    title: `${formatCount(missingPhotoCount, 'photo is', 'photos are')} missing`,
    message: `Named in the report, but not on this phone:\n\n${formatPartialList(
      fileNames,
      missingPhotoCount,
      '\n',
    )}`,
  }),
  archiveTooLarge: ({ limit }) => ({
    title: 'Too large for one ZIP',
    message: `A ZIP holds up to ${formatBytes(limit)}. Make several smaller ones, each with one table, one part of the tree or fewer files.`,
  }),
  tooManyArchiveEntries: ({ entryCount, limit }) => ({
    title: 'Too many files for one ZIP',
    message: `A ZIP holds up to ${formatInteger(limit)} files and folders, and this one would have ${formatInteger(entryCount)}. Make several smaller ones.`,
  }),
  photosInUse: ({ reportName }) => ({
    title: 'These photos belong to a report',
    message: `To remove a photo, open it from its row in “${reportName}”. To remove them all, delete the report on the home screen.`,
  }),
  directoryInUse: ({ reportName }) => ({
    title: 'This folder belongs to a report',
    message: `“${reportName}” keeps its photos here. Delete the report on the home screen first, or open the folder to delete its exports.`,
  }),
  nothingToShare: () => ({
    title: 'Nothing to share',
    message: 'There are no files in the selection.',
  }),
  tooManySharedFiles: ({ limit }) => ({
    title: 'Too many files to share',
    message: `Select up to ${limit} files, or create a ZIP and share that.`,
  }),
};
