import JSZip from 'jszip';
import {
  createEndRecord,
  createEntryRecords,
} from '../../src/Core/Zip/ZipRecords';

const ENTRY = { name: 'a.csv', size: 0, crc32: 0, modifiedAt: 0 };

/** JSZip reads an entry's zoneless time into the UTC fields of a Date. */
const readEntryTime = async modifiedAt => {
  const { localHeader, directoryRecord } = await createEntryRecords(
    { ...ENTRY, modifiedAt },
    0,
  );
  const endRecord = await createEndRecord({
    entryCount: 1,
    directorySize: directoryRecord.length,
    directoryOffset: localHeader.length,
  });
  const zip = await JSZip.loadAsync(localHeader + directoryRecord + endRecord);
  return zip.file(ENTRY.name).date.toISOString().slice(0, 16);
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['east', -13 * 60, '2027-01-09T00:30'],
  ['west', 12 * 60, '2027-01-07T23:30'],
])('an entry has local time %s of UTC', async (_, offsetMinutes, expected) => {
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(offsetMinutes);
  expect(await readEntryTime(Date.UTC(2027, 0, 8, 11, 30))).toBe(expected);
});

test('a time before 1980 becomes the earliest ZIP time', async () => {
  expect(await readEntryTime(0)).toBe('1980-01-01T00:00');
});

test('sizes, offsets and checksums above 2^31 are written unsigned', async () => {
  const { directoryRecord } = await createEntryRecords(
    { ...ENTRY, size: 3e9, crc32: -2 },
    4e9,
  );
  const bytes = Buffer.from(directoryRecord, 'latin1');
  expect({
    crc32: bytes.readUInt32LE(16),
    size: bytes.readUInt32LE(24),
    headerOffset: bytes.readUInt32LE(42),
  }).toEqual({ crc32: 0xfffffffe, size: 3e9, headerOffset: 4e9 });
});
