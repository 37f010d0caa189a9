// Path-based access to the origin private file system (OPFS).
import { AppError } from '../../../src/Core/AppError';

const ROOT_DIRECTORY = 'files';
const MAX_NAME_BYTES = 255;

// Each segment of a path is a round trip to the browser's main process.
const parentsByPath = new Map();

const splitPath = path => {
  if (!path.startsWith('/')) {
    throw new Error(`path must be absolute: ${path}`);
  }
  const names = path.split('/').filter(Boolean);
  const encoder = new TextEncoder();
  if (names.some(name => encoder.encode(name).length > MAX_NAME_BYTES)) {
    throw new Error(`A name exceeds ${MAX_NAME_BYTES} bytes: ${path}`);
  }
  return [ROOT_DIRECTORY, ...names];
};

const resolveDirectory = async (names, options) => {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
};

export const getDirectory = (path, options) =>
  resolveDirectory(splitPath(path), options);

/** Resolves the handle of the parent of `path`, and its last segment. */
export const resolveParent = async path => {
  const names = splitPath(path);
  const name = names.pop();
  const parentPath = names.join('/');
  if (!parentsByPath.has(parentPath)) {
    parentsByPath.set(parentPath, await resolveDirectory(names));
  }
  return { parent: parentsByPath.get(parentPath), name };
};

export const getFileHandle = async (path, options) => {
  const { parent, name } = await resolveParent(path);
  return parent.getFileHandle(name, options);
};

/** Resolves a file or directory handle, or `null` when `path` is missing. */
export const findHandle = async path => {
  try {
    return await getFileHandle(path);
  } catch (error) {
    if (error.name === 'TypeMismatchError') {
      // Either `path` is a directory, or one of its ancestors is a file.
      return getDirectory(path).catch(() => null);
    }
    if (error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
};

export const removePath = async path => {
  const handle = await findHandle(path);
  if (handle) {
    const { parent, name } = await resolveParent(path);
    await parent.removeEntry(name, { recursive: true });
    if (handle.kind === 'directory') {
      parentsByPath.clear();
    }
  }
};

export const listHandles = directory => Array.fromAsync(directory.values());

/** Writes in place. `createWritable` would copy the file on each append. */
export const writeBytes = async (handle, bytes, { append = false } = {}) => {
  const access = await handle.createSyncAccessHandle();
  try {
    if (!append) {
      access.truncate(0);
    }
    const writtenCount = access.write(bytes, { at: access.getSize() });
    if (writtenCount !== bytes.byteLength) {
      throw new AppError('storageFull');
    }
  } finally {
    access.close();
  }
};

/** OPFS moves only files, so a directory is rebuilt entry by entry. */
export const moveHandle = async (handle, destinationParent, name) => {
  if (handle.kind === 'file') {
    await handle.move(destinationParent, name);
    return;
  }
  const destination = await destinationParent.getDirectoryHandle(name, {
    create: true,
  });
  for (const child of await listHandles(handle)) {
    await moveHandle(child, destination, child.name);
  }
};
