import JSZip from 'jszip';
import { getErrorKind, readText } from './helpers';

const CSV_CONTENT = 'Area;Cabinet\r\n'.repeat(20);
const REPORT_ENTRIES = { 'Câbles.csv': CSV_CONTENT, 'photos/a.jpg': 'jpeg' };

/** Resolves the archive as a binary string. */
const createArchive = (contentByPath, options = {}) => {
  const zip = new JSZip();
  Object.entries(contentByPath).forEach(([path, content]) =>
    zip.file(path, content, {
      createFolders: false,
      compression: 'DEFLATE',
      ...options,
    }),
  );
  return zip.generateAsync({ type: 'binarystring' });
};

const writeArchive = async (files, directory, archive) => {
  const path = `${directory}/archive.zip`;
  await files.write(path, btoa(archive));
  return path;
};

/** Sets bit 0 of the first central directory header's flags. */
const markEncrypted = archive => {
  const flagsOffset = archive.indexOf('PK\x01\x02') + 8;
  return `${archive.slice(0, flagsOffset)}\x01${archive.slice(flagsOffset + 1)}`;
};

const UNREADABLE_ARCHIVES = {
  'a file that is not an archive': async () => CSV_CONTENT,
  'a truncated archive': async () =>
    (await createArchive(REPORT_ENTRIES)).slice(0, 100),
};

export const ARCHIVE_CASES = [
  {
    name: 'listEntries gives UTF-8 paths and uncompressed sizes',
    run: async ({ files, archives }, directory) => {
      const archive = await createArchive(REPORT_ENTRIES, {
        createFolders: true,
      });
      return archives.listEntries(
        await writeArchive(files, directory, archive),
      );
    },
    expected: [
      { path: 'Câbles.csv', size: 280, isDirectory: false, isEncrypted: false },
      { path: 'photos/', size: 0, isDirectory: true, isEncrypted: false },
      { path: 'photos/a.jpg', size: 4, isDirectory: false, isEncrypted: false },
    ],
  },
  {
    name: 'listEntries flags an encrypted entry',
    run: async ({ files, archives }, directory) => {
      const archive = markEncrypted(await createArchive({ 'a.csv': 'a' }));
      return archives.listEntries(
        await writeArchive(files, directory, archive),
      );
    },
    expected: [
      { path: 'a.csv', size: 1, isDirectory: false, isEncrypted: true },
    ],
  },
  {
    name: 'extractAll creates the directories that its entries need',
    run: async ({ files, archives }, directory) => {
      const archive = await createArchive(REPORT_ENTRIES);
      const path = await writeArchive(files, directory, archive);
      await archives.extractAll(path, `${directory}/output`, {});
      return {
        'Câbles.csv': await readText(files, `${directory}/output/Câbles.csv`),
        'photos/a.jpg': await readText(
          files,
          `${directory}/output/photos/a.jpg`,
        ),
      };
    },
    expected: REPORT_ENTRIES,
  },
  {
    name: 'extractAll reports progress that rises to 1',
    run: async ({ files, archives }, directory) => {
      const archive = await createArchive(REPORT_ENTRIES);
      const path = await writeArchive(files, directory, archive);
      const fractions = [];
      await archives.extractAll(path, `${directory}/output`, {
        onProgress: fraction => fractions.push(fraction),
      });
      return {
        isAscending: fractions.every(
          (fraction, index) => fraction >= (fractions[index - 1] ?? 0),
        ),
        last: fractions.at(-1),
      };
    },
    expected: { isAscending: true, last: 1 },
  },
  {
    name: 'extractAll throws archiveUnsafe for a path outside the directory',
    run: async ({ files, archives }, directory) => {
      const archive = await createArchive({ '../outside.csv': 'a' });
      const path = await writeArchive(files, directory, archive);
      return {
        kind: await getErrorKind(
          archives.extractAll(path, `${directory}/output`, {}),
        ),
        outside: await files.stat(`${directory}/outside.csv`),
      };
    },
    expected: { kind: 'archiveUnsafe', outside: null },
  },
  {
    name: 'extractAll throws archiveUnreadable for a checksum mismatch',
    run: async ({ files, archives }, directory) => {
      const archive = await createArchive(
        { 'a.csv': 'original' },
        { compression: 'STORE' },
      );
      const path = await writeArchive(
        files,
        directory,
        archive.replace('original', 'modified'),
      );
      return getErrorKind(archives.extractAll(path, `${directory}/output`, {}));
    },
    expected: 'archiveUnreadable',
  },
  ...Object.entries(UNREADABLE_ARCHIVES).map(([name, createContent]) => ({
    name: `both functions throw archiveUnreadable for ${name}`,
    run: async ({ files, archives }, directory) => {
      const path = await writeArchive(files, directory, await createContent());
      return [
        await getErrorKind(archives.listEntries(path)),
        await getErrorKind(
          archives.extractAll(path, `${directory}/output`, {}),
        ),
      ];
    },
    expected: ['archiveUnreadable', 'archiveUnreadable'],
  })),
];
