import fs from 'fs';
import { dirname, join } from 'path';
import JSZip from 'jszip';
import { createNativeError } from './disk';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const END_RECORD_SIGNATURE = 'PK\x05\x06';

const ERRORS = {
  android: {
    open: [
      'ERR_CORRUPT_ARCHIVE',
      'Zip headers not found. Probably not a zip file',
    ],
    checksum: [
      'ERR_UNZIP',
      'Reached end of entry, but crc verification failed',
    ],
    write: ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)'],
  },
  ios: {
    open: ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
    checksum: ['ERR_CORRUPT_ARCHIVE', 'failed to extract zip entry'],
    write: ['ERR_UNZIP', 'failed to write extracted file'],
  },
};

// Offsets are those of APPNOTE 4.3.12. JSZip cannot list an encrypted archive.
const parseCentralHeader = header => {
  const path = header.toString('utf8', 46, 46 + header.readUInt16LE(28));
  return {
    path,
    size: header.readUInt32LE(24),
    compressedSize: header.readUInt32LE(20),
    isDirectory: path.endsWith('/'),
    isEncrypted: header.readUInt16LE(8) % 2 === 1,
  };
};

/** Models react-native-zip-archive's RNZipArchiveModule.java and RNZipArchive.mm. */
export const createZipModule = (platform, disk, emitEvent) => {
  const createError = stage => createNativeError(...ERRORS[platform][stage]);

  const listContents = async archivePath => {
    if (!fs.existsSync(archivePath)) {
      throw createNativeError('ERR_FILE_NOT_FOUND', "Couldn't open file");
    }
    const archive = fs.readFileSync(archivePath, 'latin1');
    if (!archive.includes(END_RECORD_SIGNATURE)) {
      throw createError('open');
    }
    return archive
      .split(CENTRAL_HEADER_SIGNATURE)
      .slice(1)
      .map(header =>
        parseCentralHeader(
          Buffer.from(CENTRAL_HEADER_SIGNATURE + header, 'latin1'),
        ),
      );
  };

  const extractEntry = async (zip, entryPath, directory) => {
    const path = join(directory, entryPath);
    if (!path.startsWith(`${directory}/`)) {
      throw createNativeError('ERR_UNSAFE_PATH', 'Found Zip Path Traversal');
    }
    fs.mkdirSync(dirname(path), { recursive: true });
    if (!disk.writeBytes(path, await zip.file(entryPath).async('nodebuffer'))) {
      throw createError('write');
    }
  };

  const unzip = async (archivePath, directory) => {
    const entries = await listContents(archivePath);
    const zip = await JSZip.loadAsync(fs.readFileSync(archivePath), {
      checkCRC32: true,
    }).catch(() => Promise.reject(createError('checksum')));
    for (const [index, entry] of entries.entries()) {
      emitEvent('zipArchiveProgressEvent', {
        progress: index / entries.length,
      });
      if (!entry.isDirectory) {
        await extractEntry(zip, entry.path, directory);
      }
    }
    return directory;
  };

  return { listContents, unzip };
};
