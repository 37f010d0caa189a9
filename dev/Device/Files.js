import { connectToWorker } from './Workers/Rpc';

const DOCUMENTS_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

/**
 * Resolves the device's `files`, and `blobs`, through which the other
 * stand-ins use the same file system without base64.
 */
export const createFiles = async () => {
  const callWorker = connectToWorker(
    new Worker(new URL('./Workers/FilesWorker.js', import.meta.url), {
      type: 'module',
    }),
  );
  await callWorker('makeDirectory', DOCUMENTS_DIRECTORY);
  await callWorker('makeDirectory', CACHE_DIRECTORY);

  const files = {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    stat: path => callWorker('stat', path),
    listDirectory: path => callWorker('listDirectory', path),
    makeDirectory: path => callWorker('makeDirectory', path),
    read: (path, position, length) =>
      callWorker('read', path, position, length),
    write: (path, base64) => callWorker('write', path, base64),
    append: (path, base64) => callWorker('append', path, base64),
    move: (source, destination) => callWorker('move', source, destination),
    copy: (source, destination) => callWorker('copy', source, destination),
    remove: path => callWorker('remove', path),
    getFreeSpace: async () => {
      const { quota, usage } = await navigator.storage.estimate();
      return Math.max(0, quota - usage);
    },
  };

  const blobs = {
    readFile: path => callWorker('readBlob', path),
    createFile: (path, blob) => callWorker('createFile', path, blob),
    createTemporaryImage: async blob => {
      const extension = blob.type === 'image/png' ? 'png' : 'jpg';
      const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
      await callWorker('createFile', path, blob);
      return path;
    },
  };

  return { files, blobs };
};
