import { expect, openApp, test } from './support';

const ROW_COUNT = 2000;
const INTEGERS =
  'WITH RECURSIVE integers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM integers)';

/** Loads a page without the app, and opens the database from `workerUrl`. */
const openDatabase = async (page, workerUrl) => {
  await page.goto('/?view=guide');
  await page.evaluate(url => {
    const worker = new Worker(url, { type: 'module' });
    window.callWorker = (method, ...args) =>
      new Promise((resolve, reject) => {
        worker.onmessage = ({ data: { result, error } }) =>
          error ? reject(new Error(error.message)) : resolve(result);
        worker.postMessage({ method, args });
      });
  }, workerUrl);
  await callWorker(page, 'initialize');
  await callWorker(page, 'open');
  await callWorker(page, 'query', 'PRAGMA journal_mode = WAL');
};

const callWorker = (page, ...args) =>
  page.evaluate(callArgs => window.callWorker(...callArgs), args);

const getStorageUsage = page =>
  page.evaluate(async () => (await navigator.storage.estimate()).usage);

test('a reload during a batch keeps none of its changes', async ({ page }) => {
  await openApp(page);
  const workerUrl = page
    .workers()
    .map(worker => worker.url())
    .find(url => url.includes('SqlWorker'));
  await openDatabase(page, workerUrl);
  await callWorker(
    page,
    'query',
    `CREATE TABLE samples AS ${INTEGERS}
     SELECT 'old' AS value, zeroblob(1000) AS padding FROM integers LIMIT ${ROW_COUNT}`,
  );
  // A small cache forces uncommitted pages to disk.
  await callWorker(page, 'query', 'PRAGMA cache_size = 10');
  const initialUsage = await getStorageUsage(page);
  await page.evaluate(
    statements => {
      window.callWorker('batch', statements);
    },
    [
      { sql: "UPDATE samples SET value = 'new'" },
      // Never returns, so the transaction stays open.
      { sql: `${INTEGERS} SELECT count(*) FROM integers` },
    ],
  );
  await expect
    .poll(() => getStorageUsage(page))
    .toBeGreaterThan(initialUsage + 1000000);

  await openDatabase(page, workerUrl);

  expect(
    await callWorker(
      page,
      'query',
      'SELECT value, count(*) AS rowCount FROM samples GROUP BY value',
    ),
  ).toEqual([{ value: 'old', rowCount: ROW_COUNT }]);
});
