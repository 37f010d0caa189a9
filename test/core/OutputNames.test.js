import {
  getOutputFileNames,
  resolveOutputNames,
} from '../../src/Core/OutputNames';

test.each([
  ['Day 1: north/south?', 'Day 1- north-south-.zip'],
  ['50% #2', '50- -2.zip'],
  ['../up', '-up.zip'],
  ['CON', '_CON.zip'],
  [' day1.ZIP ', 'day1.zip'],
  ['rev 1.2', 'rev 1.2.zip'],
])('the name %j gives the legal file name %j', (name, expected) => {
  expect(getOutputFileNames({ name, suffixes: ['.zip'] })).toEqual([expected]);
});

test('a blank name is refused', () => {
  expect(() => getOutputFileNames({ name: ' ', suffixes: ['.zip'] })).toThrow(
    'nameRequired',
  );
});

test('a long name with a long table name fits in 255 bytes', () => {
  const [fileName] = getOutputFileNames(
    { name: '光'.repeat(80), suffixes: [`_${'纤'.repeat(53)}_2.csv`] },
    1000,
  );
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('keeping both gives every file the same free number', () => {
  const { fileNames } = resolveOutputNames(
    { name: 'Job', suffixes: ['_A.csv', '_B.csv'] },
    [{ name: 'job_a.csv' }, { name: 'Job_2_B.csv' }],
    'keepBoth',
  );
  expect(fileNames).toEqual(['Job_3_A.csv', 'Job_3_B.csv']);
});

test('a directory is never replaced', () => {
  expect(() =>
    resolveOutputNames(
      { name: 'day1', suffixes: ['.zip'] },
      [{ name: 'day1.zip', isDirectory: true }],
      'replace',
    ),
  ).toThrow('outputNameTaken');
});
