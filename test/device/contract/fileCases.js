import { getErrorKind, readText } from './helpers';

const ALL_BYTES = String.fromCharCode(...Array(256).keys());
const HOUR_MS = 60 * 60 * 1000;
const SPECIAL_NAMES = [
  'Armoire é 光.csv',
  'a#1.csv',
  'a?.csv',
  '50%20.csv',
  '12:30.csv',
];

const MISSING_PATH_OPERATIONS = {
  'read of a missing file': (files, path) => files.read(path, 0, 1),
  'append to a missing file': (files, path) => files.append(path, btoa('a')),
  'listDirectory of a missing directory': (files, path) =>
    files.listDirectory(path),
  'write into a missing directory': (files, path) =>
    files.write(`${path}/a`, btoa('a')),
};

export const FILE_CASES = [
  {
    name: 'every byte value survives write and read',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, btoa(ALL_BYTES));
      return files.read(`${directory}/a`, 0, ALL_BYTES.length);
    },
    expected: btoa(ALL_BYTES),
  },
  {
    name: 'read takes the position before the length',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, btoa('0123456789'));
      return atob(await files.read(`${directory}/a`, 2, 5));
    },
    expected: '23456',
  },
  {
    name: 'write truncates an existing file',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, btoa('longer content'));
      await files.write(`${directory}/a`, btoa('short'));
      return readText(files, `${directory}/a`);
    },
    expected: 'short',
  },
  {
    name: 'append extends a file that was created empty',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, '');
      await files.append(`${directory}/a`, btoa('a'));
      await files.append(`${directory}/a`, btoa('bc'));
      return readText(files, `${directory}/a`);
    },
    expected: 'abc',
  },
  {
    name: 'stat of a missing path is null',
    run: ({ files }, directory) => files.stat(`${directory}/absent/a`),
    expected: null,
  },
  {
    name: 'stat distinguishes a zero-byte file from a directory',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, '');
      const entries = [
        await files.stat(`${directory}/a`),
        await files.stat(directory),
      ];
      return entries.map(({ size, isDirectory }) => ({ size, isDirectory }));
    },
    expected: [
      { size: 0, isDirectory: false },
      { size: 0, isDirectory: true },
    ],
  },
  {
    name: 'modifiedAt is in epoch milliseconds',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, btoa('a'));
      const entries = [
        await files.stat(`${directory}/a`),
        ...(await files.listDirectory(directory)),
      ];
      return entries.map(({ modifiedAt }) => ({
        type: typeof modifiedAt,
        isRecent: Math.abs(Date.now() - modifiedAt) < HOUR_MS,
      }));
    },
    expected: Array(2).fill({ type: 'number', isRecent: true }),
  },
  {
    name: 'listDirectory lists direct children, with size 0 for a directory',
    run: async ({ files }, directory) => {
      await files.makeDirectory(`${directory}/photos/nested`);
      await files.write(`${directory}/a.csv`, btoa('abc'));
      return (await files.listDirectory(directory))
        .map(({ name, size, isDirectory }) => [name, size, isDirectory])
        .sort();
    },
    expected: [
      ['a.csv', 3, false],
      ['photos', 0, true],
    ],
  },
  {
    name: 'makeDirectory keeps the content of an existing directory',
    run: async ({ files }, directory) => {
      await files.write(`${directory}/a`, btoa('kept'));
      await files.makeDirectory(directory);
      return readText(files, `${directory}/a`);
    },
    expected: 'kept',
  },
  {
    name: 'remove deletes a directory tree, but not a sibling with its prefix',
    run: async ({ files }, directory) => {
      await files.makeDirectory(`${directory}/day/photos`);
      await files.write(`${directory}/day/photos/a`, btoa('a'));
      await files.write(`${directory}/day.zip`, btoa('a'));
      await files.remove(`${directory}/day`);
      return (await files.listDirectory(directory)).map(entry => entry.name);
    },
    expected: ['day.zip'],
  },
  {
    name: 'remove accepts a missing path',
    run: ({ files }, directory) =>
      getErrorKind(files.remove(`${directory}/absent/a`)),
    expected: 'resolved',
  },
  {
    name: 'getFreeSpace is a positive number',
    run: async ({ files }) => Math.sign(await files.getFreeSpace()),
    expected: 1,
  },
  ...Object.entries(MISSING_PATH_OPERATIONS).map(([name, operation]) => ({
    name: `${name} throws fileMissing`,
    run: ({ files }, directory) =>
      getErrorKind(operation(files, `${directory}/absent`)),
    expected: 'fileMissing',
  })),
  ...SPECIAL_NAMES.map(fileName => ({
    name: `the name ${fileName} is not parsed as a URI`,
    run: async ({ files }, directory) => {
      const path = `${directory}/${fileName}`;
      await files.write(path, btoa('a'));
      await files.append(path, btoa('b'));
      await files.copy(path, `${path}.copy`);
      await files.move(`${path}.copy`, `${path}.moved`);
      const entries = await files.listDirectory(directory);
      return {
        names: entries.map(entry => entry.name).sort(),
        content: await readText(files, `${path}.moved`),
      };
    },
    expected: { names: [fileName, `${fileName}.moved`], content: 'ab' },
  })),
];
