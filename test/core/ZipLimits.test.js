import { measureArchive } from '../../src/Core/Zip/ZipLimits';

const FOUR_GIGABYTES = 4 * 1024 ** 3;
const EMPTY_ENTRY = { name: 'a', size: 0 };

const createEntriesOfArchiveSize = archiveBytes => [
  { ...EMPTY_ENTRY, size: archiveBytes - measureArchive([EMPTY_ENTRY]) },
];

test('an archive one byte below 4 GB is accepted', () => {
  const entries = createEntriesOfArchiveSize(FOUR_GIGABYTES - 1);
  expect(measureArchive(entries)).toBe(FOUR_GIGABYTES - 1);
});

test('an archive of 4 GB is refused', () => {
  const entries = createEntriesOfArchiveSize(FOUR_GIGABYTES);
  expect(() => measureArchive(entries)).toThrow('archiveTooLarge');
});

test('65,535 entries are accepted', () => {
  expect(() => measureArchive(Array(65535).fill(EMPTY_ENTRY))).not.toThrow();
});

test('65,536 entries are refused', () => {
  expect(() => measureArchive(Array(65536).fill(EMPTY_ENTRY))).toThrow(
    'tooManyArchiveEntries',
  );
});
