import { answerDialog } from './pages/Dialogs';
import { HomePage } from './pages/HomePage';
import { ImportPage } from './pages/ImportPage';
import { ReportPage } from './pages/ReportPage';
import { expect, expectAccessible, openApp, pickFiles, test } from './support';

const CABINETS = {
  name: 'Cabinets.csv',
  content: 'Area;Cabinet;Status\nNorth;C1;Done\nNorth;C2;\nSouth;C3;Open\n',
};

const openImport = async (page, files) => {
  const home = new HomePage(page);
  await openApp(page);
  await pickFiles(page, files, () => home.importButton.click());
  return { home, preview: new ImportPage(page), report: new ReportPage(page) };
};

test('a double tap on Save creates one report', async ({ page }) => {
  const { home, preview, report } = await openImport(page, CABINETS);
  await expect(preview.delimiter).toHaveValue(';');
  await expectAccessible(page);

  await preview.saveButton.dblclick();
  await expect(report.getTable('Cabinets')).toContainText('3 rows');
  await report.goBack();
  await expect(home.getReport('Cabinets')).toHaveCount(1);
});

test('several files become one report once a faulty one is left out', async ({
  page,
}) => {
  const { preview, report } = await openImport(page, [
    CABINETS,
    { name: 'Cables.csv', content: 'Cable,Length\nC-101,420\n' },
    { name: 'Faulty.csv', content: 'Id,Note\nA,"open\n' },
  ]);
  await preview.selectFile('Cables.csv');
  await preview.tableName.fill('Spans');

  await preview.saveButton.click();
  await expect(page.getByRole('alert')).toContainText('Line 2 has a quote');
  await page.getByRole('button', { name: 'Leave this file out' }).click();
  await preview.save();
  await expect(report.getTable('Cabinets')).toContainText('3 rows');
  await expect(report.getTable('Spans')).toContainText('1 row');
});

test('Latin-1 is one tap away after a late error, and keeps the column settings', async ({
  page,
}) => {
  const text = `Id,Note\n${`A,${'x'.repeat(2000)}\n`.repeat(200)}é\x80,\n`;
  const { preview, report } = await openImport(page, {
    name: 'Notes.csv',
    content: Buffer.from(text, 'latin1'),
  });
  await preview.columns.setRequired('Note');
  await preview.saveButton.click();
  await expect(page.getByRole('alert')).toContainText('Line 202');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Read as Latin-1' }).click();
  await preview.save();
  await expect(report.getTable('Notes')).toContainText('200 / 201 fields');
});

test('choosing the header line resolves an error in the preview', async ({
  page,
}) => {
  const { preview } = await openImport(page, {
    name: 'Splices.csv',
    content: 'From,To\nCable,Tube,Fiber\nC1,1,1\n',
  });
  await expect(page.getByRole('alert')).toContainText('Line 2 has too many');

  await preview.headerLine.selectOption('2');
  await expect(page.getByText('Skipping 1 line')).toBeVisible();
  await expect(preview.firstRows).toContainText('Tube');
});

test('a table added with a known header gets the remembered columns', async ({
  page,
}) => {
  const { preview, report } = await openImport(page, CABINETS);
  await preview.columns.addColumn({ name: 'Proof', type: 'Photo' });
  await preview.save();

  await pickFiles(page, { ...CABINETS, name: 'South.csv' }, () =>
    report.addTable('From CSV'),
  );
  await expect(page.getByText('Column settings remembered')).toBeVisible();
  await preview.save();
  await expect(report.getTable('South')).toContainText('4 columns');
});

test('changing the delimiter asks before it discards column settings', async ({
  page,
}) => {
  const { preview } = await openImport(page, CABINETS);
  await preview.columns.setRequired('Status');

  await preview.delimiter.selectOption(',');
  await answerDialog(page, 'Reset the columns?', 'Cancel');
  await expect(preview.delimiter).toHaveValue(';');
});

test('dates that read one way only convert without a choice of order', async ({
  page,
}) => {
  const content = 'Fiber,Laid\nF1,2015-06-03 00:00:00\n';
  const { preview } = await openImport(page, { name: 'Job.csv', content });
  await preview.columns.setType('Laid', 'Date');

  const dialog = page.getByRole('dialog', { name: 'Convert dates?' });
  await expect(dialog.getByRole('button', { name: 'Convert' })).toContainText(
    '3 Jun 2015',
  );
  await expect(dialog).not.toContainText('Month first');
});
