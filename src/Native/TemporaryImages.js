import RNFS from 'react-native-fs';
import { files } from './Files';

// A file from another app, which can arrive before launch, has no extension.
const IMAGE_NAME = /\.(jpe?g|png|gif|webp|hei[cf])$/i;

/**
 * Removes the images that the camera, the gallery and the resizer wrote before
 * the app was last killed. Call it at startup, before any of them runs.
 */
export const removeTemporaryImages = async () => {
  // On Android, both are the same directory.
  const directories = new Set([
    RNFS.TemporaryDirectoryPath,
    RNFS.CachesDirectoryPath,
  ]);
  for (const directory of directories) {
    for (const { name } of await files.listDirectory(directory)) {
      if (IMAGE_NAME.test(name)) {
        await files.remove(`${directory}/${name}`);
      }
    }
  }
};
