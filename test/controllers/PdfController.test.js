import { createNodeRows, LOSS_COLUMNS } from '../support/ProgressReports';
import { launchTestApp, seedReport } from '../support/TestApp';

let app;
let reportId;

const exportReport = options =>
  app.controllers.pdf.exportProgressReport({ reportId }, options);

beforeEach(async () => {
  app = await launchTestApp();
  const { report } = await seedReport(app, {
    columns: LOSS_COLUMNS,
    rows: createNodeRows(40, '0.1'),
  });
  reportId = report.id;
});

test('the PDF is recorded as an export under a dated name', async () => {
  await exportReport();
  expect(await app.storage.listExportRecords(reportId)).toMatchObject([
    {
      kind: 'pdf',
      path: expect.stringMatching(
        /^Reports\/Job\/Job_progress_\d{4}-\d\d-\d\d\.pdf$/,
      ),
    },
  ]);
});

test('a PDF does not change the default name of the next export', async () => {
  await exportReport();
  const { name } = await app.controllers.exports.describeExport({ reportId });
  expect(name).toBe('Job');
});

test('a second PDF does not replace the first without an answer', async () => {
  await exportReport();
  await expect(exportReport()).rejects.toMatchObject({
    kind: 'outputNameTaken',
  });
});

test('a short report is smaller than 250 KB', async () => {
  const { files } = await exportReport();
  expect(files[0].size).toBeLessThan(250 * 1024);
});

test('progress rises to 1', async () => {
  const fractions = [];
  await exportReport({ onProgress: fraction => fractions.push(fraction) });
  expect(fractions).toEqual(
    fractions.toSorted((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});

test.each([0, 0.5, 1])(
  'cancelling at progress %d leaves no file',
  async threshold => {
    const abortController = new AbortController();
    const result = exportReport({
      signal: abortController.signal,
      onProgress: fraction => fraction >= threshold && abortController.abort(),
    });
    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
    expect(app.device.files.listFiles()).toEqual([]);
  },
);

test('launching the app loads neither pdf-lib nor the fonts', async () => {
  const loadModule = jest.fn(() => ({}));
  const modulePaths = ['@cantoo/pdf-lib', '../../src/Pdf/Fonts.generated.json'];
  modulePaths.forEach(path => jest.doMock(path, loadModule));
  await jest.isolateModulesAsync(() =>
    require('../support/TestApp').launchTestApp(),
  );
  modulePaths.forEach(path => jest.dontMock(path));

  expect(loadModule).not.toHaveBeenCalled();
});
