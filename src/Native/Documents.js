import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { AppError } from '../Core/AppError';
import { copyStream, files } from './Files';
import { convertUriToPath } from './FileUris';

const IOS_TYPES = { csv: [types.csv, types.plainText], zip: [types.zip] };

// Android's document providers disagree on a file's MIME type, and the picker
// disables every file whose type is not listed.
const ANDROID_TYPES = {
  csv: [
    'text/csv',
    'text/comma-separated-values',
    'text/plain',
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
  zip: [
    'application/zip',
    'application/x-zip-compressed',
    'application/octet-stream',
  ],
};

const NO_SELECTION_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

export const pickFiles = async ({ kind, allowMultiple = false }) => {
  try {
    const pickedFiles = await pick({
      type: (Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES)[kind],
      allowMultiSelection: allowMultiple,
      mode: 'import',
    });
    return pickedFiles.map(({ uri, name = null, size = null }) => ({
      uri,
      name,
      size,
    }));
  } catch (error) {
    if (NO_SELECTION_CODES.includes(error.code)) {
      return [];
    }
    throw error;
  }
};

const copyFromProvider = async (uri, destination) => {
  try {
    await copyStream(uri, destination);
  } catch (error) {
    throw error.code === 'ENOENT'
      ? new AppError('fileMissing', { path: uri }, error)
      : error;
  }
};

// On iOS, `uri` is already the app's own temporary copy, so it is moved. On
// Android it is the user's original.
export const copyFile = (uri, destination) =>
  Platform.OS === 'ios'
    ? files.move(convertUriToPath(uri), destination)
    : copyFromProvider(uri, destination);

export const discardFile = async uri => {
  if (Platform.OS === 'ios') {
    await files.remove(convertUriToPath(uri));
  }
};
