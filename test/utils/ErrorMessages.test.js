import fs from 'fs';
import path from 'path';
import { describeError } from '../../src/Utils/ErrorMessages';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const THROWN_KIND = /new AppError\(\s*'(\w+)'/g;

const listThrownKinds = () =>
  fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .flatMap(source => [...source.matchAll(THROWN_KIND)])
    .map(([, kind]) => kind);

test('every thrown error kind has a message of its own', () => {
  const fallbackTitle = describeError(new Error()).title;
  const details = {
    fileNames: [],
    keys: [],
    limit: 1,
    requiredBytes: 1,
    freeBytes: 0,
  };
  const kinds = listThrownKinds();

  expect(kinds).toContain('storageFull');
  expect(
    kinds.filter(
      kind => describeError({ kind, details }).title === fallbackTitle,
    ),
  ).toEqual([]);
});
