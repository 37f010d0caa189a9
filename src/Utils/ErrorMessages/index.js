import archiveMessages from './ArchiveMessages';
import auditMessages from './AuditMessages';
import columnMessages from './ColumnMessages';
import editMessages from './EditMessages';
import exportMessages from './ExportMessages';
import handOverMessages from './HandOverMessages';
import importMessages from './ImportMessages';
import photoMessages from './PhotoMessages';
import storageMessages from './StorageMessages';
import treeMessages from './TreeMessages';

const MESSAGES_BY_KIND = {
  ...archiveMessages,
  ...auditMessages,
  ...columnMessages,
  ...editMessages,
  ...exportMessages,
  ...handOverMessages,
  ...importMessages,
  ...photoMessages,
  ...storageMessages,
  ...treeMessages,
};

/** Returns the user-facing `{ title, message }` for any thrown error. */
export const describeError = error =>
  MESSAGES_BY_KIND[error?.kind]?.(error.details) ?? {
    title: 'Something went wrong',
    message: `Try again. (${error?.message ?? error})`,
  };
