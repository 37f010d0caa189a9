export default {
  storageFull: () => ({
    title: 'Not enough storage',
    message: 'Free some space on this phone, then try again.',
  }),
  fileMissing: () => ({
    title: 'File missing',
    message: 'The file was moved or deleted.',
  }),
  fileExists: () => ({
    title: 'That name is taken',
    message: 'Choose another name.',
  }),
  recordMissing: () => ({
    title: 'No longer here',
    message: 'It was deleted. Go back and choose again.',
  }),
  databaseTooNew: () => ({
    title: 'Update Splicebook',
    message:
      'A newer version of Splicebook saved these reports. They are untouched. Install the latest version to open them.',
  }),
  nothingToRecover: () => ({
    title: 'Nothing to share',
    message: 'Splicebook has no photos or exports on this phone.',
  }),
  cancelled: () => ({ title: 'Cancelled', message: 'Nothing was changed.' }),
};
