// Stored paths are relative to the documents directory, whose absolute path
// can change between iOS app versions.

/** The file browser's root. */
export const REPORTS_DIRECTORY = 'Reports';
/** Unfinished files. Emptied at launch. */
export const TEMP_DIRECTORY = 'Temp';
/** Removed photos that undo can still restore. */
export const TRASH_DIRECTORY = 'Trash';
/** Holds disk space for deletions. See Storage/SpaceReserve. */
export const RESERVE_FILE_PATH = 'Reserve/space';
/** In the reports directory, because Android shares files only from there. */
export const RECOVERY_ARCHIVE_NAME = 'Splicebook-recovered-files.zip';

export const PHOTOS_DIRECTORY_NAME = 'photos';

export const getPhotosDirectory = reportDirectory =>
  `${reportDirectory}/${PHOTOS_DIRECTORY_NAME}`;

export const getTrashDirectory = reportId => `${TRASH_DIRECTORY}/${reportId}`;

export const getBaseName = path => path.slice(path.lastIndexOf('/') + 1);

/** Returns '' for a top-level `path`. */
export const getParentPath = path =>
  path.slice(0, Math.max(0, path.lastIndexOf('/')));
