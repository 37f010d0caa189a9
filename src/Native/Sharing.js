import Share from 'react-native-share';
import { assertExists } from './FileErrors';
import { convertPathToUri } from './FileUris';

const getCommonMimeType = ([first, ...others]) =>
  others.every(file => file.mimeType === first.mimeType)
    ? first.mimeType
    : '*/*';

/** Android shares only from the directories in share_download_paths.xml. */
export const shareFiles = async sharedFiles => {
  await Promise.all(sharedFiles.map(({ path }) => assertExists(path)));
  const urls = sharedFiles.map(({ path }) => convertPathToUri(path));
  await Share.open({
    // On Android `urls` selects ACTION_SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: getCommonMimeType(sharedFiles),
    failOnCancel: false,
  });
};
