import { sumBy } from '../../Core/Sums';
import { measureArchive } from '../../Core/Zip/ZipLimits';
import { createEndRecord, createEntryRecords } from '../../Core/Zip/ZipRecords';
import { computeFileChecksum } from '../Shared/Checksums';
import { createProgressTracker } from '../Shared/ProgressTracker';

// Its base64 stays under 1 MB. Larger strings are freed later.
const COPY_CHUNK_BYTES = 720 * 1024;
const DIRECTORY_RECORDS_PER_WRITE = 1000;
// For progress: the time to checksum a byte, relative to the time to copy it.
const CHECKSUM_COST = 8;

const needsChecksum = entry => entry.size > 0 && entry.crc32 === undefined;

const getEntryCost = entry =>
  entry.size * (needsChecksum(entry) ? 1 + CHECKSUM_COST : 1);

const computeChecksum = (storage, path, addProgress) =>
  computeFileChecksum(storage, path, {
    onProgress: (_fraction, chunkBytes) =>
      addProgress(chunkBytes * CHECKSUM_COST),
  });

const appendContent = async (storage, zipPath, entry, addProgress) => {
  for (let position = 0; position < entry.size; position += COPY_CHUNK_BYTES) {
    const length = Math.min(COPY_CHUNK_BYTES, entry.size - position);
    await storage.appendFileRange(zipPath, entry.path, position, length);
    addProgress(length);
  }
};

const appendDirectory = async (storage, zipPath, records, directoryOffset) => {
  const step = DIRECTORY_RECORDS_PER_WRITE;
  for (let index = 0; index < records.length; index += step) {
    const binary = records.slice(index, index + step).join('');
    await storage.appendFile(zipPath, binary);
  }
  const endRecord = await createEndRecord({
    entryCount: records.length,
    directorySize: sumBy(records, record => record.length),
    directoryOffset,
  });
  await storage.appendFile(zipPath, endRecord);
};

/**
 * Writes an uncompressed archive to `zipPath`, one chunk at a time, after
 * checking the format's limits and the free space.
 *
 * Each of `entries` is `{ name, path, size, modifiedAt, crc32 }`. `name` is
 * relative, and ends with `/` for a directory, whose `size` is 0. `modifiedAt`
 * is in epoch milliseconds. Without `crc32`, the file at `path` is read twice.
 */
export const writeZip = async (storage, zipPath, entries, options = {}) => {
  await storage.requireFreeSpace(measureArchive(entries));
  const addProgress = createProgressTracker(
    options,
    sumBy(entries, getEntryCost),
  );
  const directoryRecords = [];
  let offset = 0;

  await storage.writeFile(zipPath, '');
  for (const entry of entries) {
    const crc32 = needsChecksum(entry)
      ? await computeChecksum(storage, entry.path, addProgress)
      : (entry.crc32 ?? 0);
    const { localHeader, directoryRecord } = await createEntryRecords(
      { ...entry, crc32 },
      offset,
    );
    await storage.appendFile(zipPath, localHeader);
    await appendContent(storage, zipPath, entry, addProgress);
    directoryRecords.push(directoryRecord);
    offset += localHeader.length + entry.size;
  }
  await appendDirectory(storage, zipPath, directoryRecords, offset);
};
