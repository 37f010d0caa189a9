import { Buffer } from 'buffer';
import JSZip from 'jszip';
import { AppError } from '../../src/Core/AppError';

// Signatures and byte offsets from the ZIP specification (APPNOTE 4.3).
const END_RECORD = { signature: 'PK\x05\x06', entryCount: 10, firstHeader: 16 };
const HEADER = {
  flags: 8,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  name: 46,
};

// JSZip rejects encrypted archives and rewrites unsafe names, so the listing
// is read from the central directory.
const parseEntries = bytes => {
  const endOffset = bytes.lastIndexOf(END_RECORD.signature);
  if (endOffset < 0) {
    throw new Error('The end of central directory record is missing.');
  }
  const entryCount = bytes.readUInt16LE(endOffset + END_RECORD.entryCount);
  let offset = bytes.readUInt32LE(endOffset + END_RECORD.firstHeader);

  const entries = [];
  while (entries.length < entryCount) {
    const header = bytes.slice(offset);
    const nameEnd = HEADER.name + header.readUInt16LE(HEADER.nameLength);
    const path = header.toString('utf8', HEADER.name, nameEnd);
    entries.push({
      path,
      size: header.readUInt32LE(HEADER.size),
      isDirectory: path.endsWith('/'),
      isEncrypted: header.readUInt16LE(HEADER.flags) % 2 === 1,
    });
    offset +=
      nameEnd +
      header.readUInt16LE(HEADER.extraLength) +
      header.readUInt16LE(HEADER.commentLength);
  }
  return entries;
};

const isUnsafePath = path =>
  path.startsWith('/') || path.split(/[/\\]/).includes('..');

/** Runs `operation`, and rethrows its failure as kind `archiveUnreadable`. */
const decodeArchive = async operation => {
  try {
    return await operation();
  } catch (error) {
    throw new AppError('archiveUnreadable', {}, error);
  }
};

// As on Android. The browser's file system refuses a backslash in a name.
const replaceBackslashes = name => name.replaceAll('\\', '/');

/** `toPath(entryName)` is the relative path that an entry is extracted to. */
export const createArchives = (files, blobs, toPath = replaceBackslashes) => {
  const readArchive = path =>
    decodeArchive(async () => {
      const blob = await blobs.readFile(path);
      const bytes = Buffer.from(await blob.arrayBuffer());
      return { bytes, entries: parseEntries(bytes) };
    });

  const extractEntry = async (entry, directory) => {
    const path = `${directory}/${toPath(entry.name)}`;
    await files.makeDirectory(path.slice(0, path.lastIndexOf('/')));
    if (!path.endsWith('/')) {
      const blob = await decodeArchive(() => entry.async('blob'));
      await files.remove(path);
      await blobs.createFile(path, blob);
    }
  };

  return {
    listEntries: async path => (await readArchive(path)).entries,

    extractAll: async (path, directory, { onProgress } = {}) => {
      const { bytes, entries } = await readArchive(path);
      if (entries.some(entry => isUnsafePath(entry.path))) {
        throw new AppError('archiveUnsafe');
      }
      const zip = await decodeArchive(() =>
        JSZip.loadAsync(bytes, { checkCRC32: true }),
      );

      await files.makeDirectory(directory);
      const zipEntries = Object.values(zip.files);
      for (const [index, entry] of zipEntries.entries()) {
        onProgress?.(index / zipEntries.length);
        await extractEntry(entry, directory);
      }
      onProgress?.(1);
    },
  };
};
