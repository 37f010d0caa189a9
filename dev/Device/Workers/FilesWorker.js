import { Buffer } from 'buffer';
import { AppError } from '../../../src/Core/AppError';
import {
  findHandle,
  getDirectory,
  getFileHandle,
  listHandles,
  moveHandle,
  removePath,
  resolveParent,
  writeBytes,
} from './Opfs';
import { serveMethods } from './Rpc';

const ERROR_KINDS_BY_NAME = {
  NotFoundError: 'fileMissing',
  QuotaExceededError: 'storageFull',
};

const getFile = async path => (await getFileHandle(path)).getFile();

const assertMissing = async path => {
  if (await findHandle(path)) {
    throw new AppError('fileExists', { path });
  }
};

// OPFS stores no time for a directory, so its newest file supplies one.
const getDirectoryTime = async directory => {
  const files = await Promise.all(
    (await listHandles(directory))
      .filter(handle => handle.kind === 'file')
      .map(handle => handle.getFile()),
  );
  return files.length > 0
    ? Math.max(...files.map(file => file.lastModified))
    : Date.now();
};

const describeHandle = async handle => {
  if (handle.kind === 'directory') {
    const modifiedAt = await getDirectoryTime(handle);
    return { size: 0, modifiedAt, isDirectory: true };
  }
  const { size, lastModified } = await handle.getFile();
  return { size, modifiedAt: lastModified, isDirectory: false };
};

const createFile = async (path, blob) => {
  await assertMissing(path);
  const bytes = await blob.arrayBuffer();
  try {
    await writeBytes(await getFileHandle(path, { create: true }), bytes);
  } catch (error) {
    await removePath(path);
    throw error;
  }
};

const methods = {
  stat: async path => {
    const handle = await findHandle(path);
    return handle && describeHandle(handle);
  },
  listDirectory: async path => {
    const handles = await listHandles(await getDirectory(path));
    return Promise.all(
      handles.map(async handle => ({
        name: handle.name,
        ...(await describeHandle(handle)),
      })),
    );
  },
  makeDirectory: async path => {
    await getDirectory(path, { create: true });
  },
  read: async (path, position, length) => {
    const file = await getFile(path);
    const end = position + length;
    if (!(position >= 0 && length > 0 && end <= file.size)) {
      throw new RangeError(
        `Invalid position ${position} and length ${length} for size ${file.size}: ${path}`,
      );
    }
    const bytes = await file.slice(position, end).arrayBuffer();
    return Buffer.from(bytes).toString('base64');
  },
  write: async (path, base64) => {
    const handle = await getFileHandle(path, { create: true });
    await writeBytes(handle, Buffer.from(base64, 'base64'));
  },
  append: async (path, base64) => {
    const handle = await getFileHandle(path);
    await writeBytes(handle, Buffer.from(base64, 'base64'), { append: true });
  },
  move: async (source, destination) => {
    const handle = await findHandle(source);
    if (!handle) {
      throw new AppError('fileMissing', { path: source });
    }
    if (destination.startsWith(`${source}/`)) {
      throw new Error(`destination ${destination} is inside source ${source}`);
    }
    await assertMissing(destination);
    const { parent, name } = await resolveParent(destination);
    await moveHandle(handle, parent, name);
    await removePath(source);
  },
  copy: async (source, destination) =>
    createFile(destination, await getFile(source)),
  remove: removePath,
  createFile,
  // Copies the bytes: a File becomes unreadable when its path is moved.
  readBlob: async path => new Blob([await (await getFile(path)).arrayBuffer()]),
};

const withErrorKinds =
  method =>
  async (path, ...args) => {
    try {
      return await method(path, ...args);
    } catch (error) {
      const kind = ERROR_KINDS_BY_NAME[error.name];
      throw kind ? new AppError(kind, { path }) : error;
    }
  };

serveMethods(
  Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      withErrorKinds(method),
    ]),
  ),
);
