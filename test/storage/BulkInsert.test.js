import { createColumn } from '../../src/Core/Columns';
import { createTable } from '../../src/Core/Reports';
import { runBulkInsert } from '../../src/Storage/BulkInsert';
import { createRows } from '../support/TestApp';

const table = createTable({
  name: 'Splices',
  columns: [createColumn({ name: 'Note' })],
});
const rows = createRows([['sealed']]);
const largeRows = createRows([['a'.repeat(2 ** 21)]]);
const commitError = new Error('commit failed');

const createContext = batch => ({
  database: { batch },
  fileStore: { yieldToEventLoop: jest.fn() },
});

test('a failure of the last commit rejects the bulk insert', async () => {
  const batch = jest.fn().mockRejectedValue(commitError);
  await expect(
    runBulkInsert(createContext(batch), insertRows => insertRows(table, rows)),
  ).rejects.toBe(commitError);
});

test('no page is committed after a failed one', async () => {
  const batch = jest.fn().mockRejectedValue(commitError);
  const result = runBulkInsert(createContext(batch), async insertRows => {
    await insertRows(table, largeRows);
    await insertRows(table, rows);
  });
  await expect(result).rejects.toBe(commitError);
  expect(batch).toHaveBeenCalledTimes(1);
});

test('small pages share a commit', async () => {
  const batch = jest.fn().mockResolvedValue();
  await runBulkInsert(createContext(batch), async insertRows => {
    await insertRows(table, rows);
    await insertRows(table, rows);
  });
  expect(batch).toHaveBeenCalledTimes(1);
});

test('a large page is one commit, without staged payloads', async () => {
  const batch = jest.fn().mockResolvedValue();
  await runBulkInsert(createContext(batch), insertRows =>
    insertRows(table, largeRows),
  );
  expect(batch).toHaveBeenCalledTimes(1);
});
