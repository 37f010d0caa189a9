import JSZip from 'jszip';

// JSZip buffers each entry's content whole. So it is given empty entries, and
// the fields that depend on the content are set in the records that it returns.
// Each field is [byte offset, byte count], as the ZIP format defines them.
const LOCAL_HEADER_FIELDS = {
  crc32: [14, 4],
  compressedSize: [18, 4],
  size: [22, 4],
};
const DIRECTORY_RECORD_FIELDS = {
  crc32: [16, 4],
  compressedSize: [20, 4],
  size: [24, 4],
  headerOffset: [42, 4],
};
const END_RECORD_FIELDS = {
  diskEntryCount: [8, 2],
  entryCount: [10, 2],
  directorySize: [12, 4],
  directoryOffset: [16, 4],
};

// Record sizes, without the entry's name and extra fields.
export const LOCAL_HEADER_BYTES = 30;
export const DIRECTORY_RECORD_BYTES = 46;
export const END_RECORD_BYTES = 22;

const EARLIEST_ZIP_TIME = Date.UTC(1980, 0, 1);
const MILLISECONDS_PER_MINUTE = 60 * 1000;

const encodeLittleEndian = (value, byteCount) =>
  Array.from({ length: byteCount }, (_, index) =>
    String.fromCharCode(Math.floor(value / 256 ** index) % 256),
  ).join('');

const setFields = (record, fields, valuesByField) =>
  Object.entries(fields).reduce(
    (binary, [field, [offset, byteCount]]) =>
      binary.slice(0, offset) +
      encodeLittleEndian(valuesByField[field], byteCount) +
      binary.slice(offset + byteCount),
    record,
  );

const toUnsigned = int32 => (int32 < 0 ? int32 + 2 ** 32 : int32);

/** ZIP times are local, but JSZip writes the UTC fields of its date. */
const toZipDate = time => {
  const offset = new Date(time).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  return new Date(Math.max(time - offset, EARLIEST_ZIP_TIME));
};

const generateArchive = zip =>
  zip.generateAsync({ type: 'binarystring', compression: 'STORE' });

/**
 * Resolves the binary `localHeader` and `directoryRecord` of an uncompressed
 * entry whose header is at `headerOffset`.
 */
export const createEntryRecords = async (
  { name, size, crc32, modifiedAt },
  headerOffset,
) => {
  const archive = await generateArchive(
    new JSZip().file(name, '', {
      date: toZipDate(modifiedAt),
      dir: name.endsWith('/'),
      createFolders: false,
    }),
  );
  const records = archive.slice(0, -END_RECORD_BYTES);
  // Both records end with the same name and extra fields.
  const headerBytes =
    (records.length + LOCAL_HEADER_BYTES - DIRECTORY_RECORD_BYTES) / 2;
  const values = {
    crc32: toUnsigned(crc32),
    compressedSize: size,
    size,
    headerOffset,
  };
  return {
    localHeader: setFields(
      records.slice(0, headerBytes),
      LOCAL_HEADER_FIELDS,
      values,
    ),
    directoryRecord: setFields(
      records.slice(headerBytes),
      DIRECTORY_RECORD_FIELDS,
      values,
    ),
  };
};

/** `directory` is `{ entryCount, directorySize, directoryOffset }`. */
export const createEndRecord = async directory =>
  setFields(await generateArchive(new JSZip()), END_RECORD_FIELDS, {
    ...directory,
    diskEntryCount: directory.entryCount,
  });
