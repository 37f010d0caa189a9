import { getErrorKind, readText } from './helpers';

const createFailureCases = method => [
  {
    name: `${method} onto an existing file throws fileExists and changes nothing`,
    run: async ({ files }, directory) => {
      const [source, destination] = [`${directory}/a`, `${directory}/b`];
      await files.write(source, btoa('new'));
      await files.write(destination, btoa('old'));
      return {
        kind: await getErrorKind(files[method](source, destination)),
        source: await readText(files, source),
        destination: await readText(files, destination),
      };
    },
    expected: { kind: 'fileExists', source: 'new', destination: 'old' },
  },
  {
    name: `${method} into a missing directory throws fileMissing and keeps the source`,
    run: async ({ files }, directory) => {
      const source = `${directory}/a`;
      await files.write(source, btoa('kept'));
      return {
        kind: await getErrorKind(
          files[method](source, `${directory}/absent/a`),
        ),
        source: await readText(files, source),
      };
    },
    expected: { kind: 'fileMissing', source: 'kept' },
  },
  {
    name: `${method} of a missing file throws fileMissing and creates nothing`,
    run: async ({ files }, directory) => ({
      kind: await getErrorKind(
        files[method](`${directory}/absent`, `${directory}/a`),
      ),
      entries: await files.listDirectory(directory),
    }),
    expected: { kind: 'fileMissing', entries: [] },
  },
];

export const TRANSFER_CASES = [
  {
    name: 'move renames a directory with its content',
    run: async ({ files }, directory) => {
      await files.makeDirectory(`${directory}/old/photos`);
      await files.write(`${directory}/old/photos/a`, btoa('moved'));
      await files.move(`${directory}/old`, `${directory}/new`);
      return {
        source: await files.stat(`${directory}/old`),
        content: await readText(files, `${directory}/new/photos/a`),
      };
    },
    expected: { source: null, content: 'moved' },
  },
  {
    name: 'move onto an empty directory throws fileExists',
    run: async ({ files }, directory) => {
      await files.makeDirectory(`${directory}/a`);
      await files.makeDirectory(`${directory}/b`);
      return getErrorKind(files.move(`${directory}/a`, `${directory}/b`));
    },
    expected: 'fileExists',
  },
  {
    name: 'a copy is independent of its source',
    run: async ({ files }, directory) => {
      const [source, destination] = [`${directory}/a`, `${directory}/b`];
      await files.write(source, btoa('a'));
      await files.copy(source, destination);
      await files.append(source, btoa('b'));
      return [
        await readText(files, source),
        await readText(files, destination),
      ];
    },
    expected: ['ab', 'a'],
  },
  ...createFailureCases('move'),
  ...createFailureCases('copy'),
];
