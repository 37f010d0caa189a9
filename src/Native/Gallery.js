import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../Core/AppError';
import { assertWritten, isStorageFull } from './FileErrors';
import { files } from './Files';
import { convertUriToPath } from './FileUris';

const removeFiles = paths => Promise.all(paths.map(files.remove));

// The library ignores write failures, so a copy can be missing, empty or, on a
// full disk, truncated.
const verifyCopies = async (response, paths) => {
  if (await isStorageFull()) {
    throw new AppError('storageFull');
  }
  if (response.errorCode) {
    throw new Error(
      `Image picker failed: ${response.errorMessage ?? response.errorCode}`,
    );
  }
  for (const path of paths) {
    await assertWritten(path);
  }
};

export const pickImages = async ({ limit }) => {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  if (response.didCancel) {
    return [];
  }
  const paths = (response.assets ?? []).map(({ uri }) => convertUriToPath(uri));
  try {
    await verifyCopies(response, paths);
  } catch (error) {
    await removeFiles(paths);
    throw error;
  }
  // Android versions without the photo picker ignore selectionLimit.
  await removeFiles(paths.slice(limit));
  return paths.slice(0, limit).map(path => ({ path }));
};
