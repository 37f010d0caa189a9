import JSZip from 'jszip';
import {
  exportHandOver,
  inspectZip,
  startJob,
  updateFromCsv,
} from '../support/HandOvers';
import { readColumn } from '../support/JobActions';

// Together the notes exceed a preview's write buffer and a checksum's chunk.
const FIBERS = Array.from({ length: 150 }, (_, index) => String(index + 1));
const createNote = (text, fiber) => `${text.repeat(2000)} ${fiber}`;

const startLargeJob = async () => {
  const rows = FIBERS.map(fiber => [
    'North',
    fiber,
    '',
    createNote('prévu', fiber),
  ]);
  const [phone] = await startJob([], { rows });
  return phone;
};

test('every entry of a large hand-over has the right checksum', async () => {
  const zipBytes = await exportHandOver(await startLargeJob());
  await expect(
    JSZip.loadAsync(zipBytes, { checkCRC32: true }),
  ).resolves.toBeDefined();
});

test('the CSV of a large hand-over does not count as edited', async () => {
  const phone = await startLargeJob();
  const { editedTables } = await inspectZip(phone, await exportHandOver(phone));
  expect(editedTables).toEqual([]);
});

test('an update that takes several preview commits changes every row', async () => {
  const phone = await startLargeJob();
  const notes = FIBERS.map(fiber => createNote('moved', fiber));
  const records = FIBERS.map((fiber, index) => `${fiber},${notes[index]}`);
  await updateFromCsv(phone, ['Fiber,Note', ...records].join('\n'), {
    keyNames: ['Fiber'],
  });
  expect(await readColumn(phone, 'Note')).toEqual(notes);
});
