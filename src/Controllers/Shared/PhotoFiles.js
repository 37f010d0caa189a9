import CRC32 from 'crc-32';

const JPEG_START_MARKER = '\xff\xd8';
const JPEG_END_MARKER = '\xff\xd9';

/** Reads the file at `path` in chunks. `crc32` is signed, as jszip expects. */
export const describePhotoFile = async (storage, path) => {
  let sizeBytes = 0;
  let crc32 = 0;
  let firstBytes = '';
  let lastBytes = '';
  await storage.readFileInChunks(path, chunk => {
    if (sizeBytes === 0) {
      firstBytes = chunk.slice(0, JPEG_START_MARKER.length);
    }
    lastBytes = (lastBytes + chunk).slice(-JPEG_END_MARKER.length);
    sizeBytes += chunk.length;
    crc32 = CRC32.bstr(chunk, crc32);
  });
  const isCompleteJpeg =
    firstBytes === JPEG_START_MARKER && lastBytes === JPEG_END_MARKER;
  return { sizeBytes, crc32, isCompleteJpeg };
};

/**
 * Includes every name for `stem` that the report uses: those of attached and
 * removed photos, and those that a cell lists without a file.
 */
export const loadTakenPhotoNames = async (storage, reportId, stem) => {
  const prefix = `${stem}_`;
  const nameLists = [await storage.loadStoredPhotoNames(reportId, prefix)];
  const { tables } = await storage.loadReport(reportId);
  for (const table of tables) {
    nameLists.push(await storage.loadListedPhotoNames(table, prefix));
  }
  return nameLists.flat();
};
