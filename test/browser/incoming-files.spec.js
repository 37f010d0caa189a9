import { createZip } from '../support/Zips';
import { answerDialog } from './pages/Dialogs';
import { openImportedRow } from './pages/Flows';
import { HomePage } from './pages/HomePage';
import { ImportPage } from './pages/ImportPage';
import { ReportPage } from './pages/ReportPage';
import { deliverIncomingFile, expect, openApp, test } from './support';

const CSV_FILE = { name: 'Poles.csv', content: 'Pole,Note\nP1,\n' };

test('a file that arrives during typing loses no text', async ({ page }) => {
  const editor = await openImportedRow(page, { csv: 'Id,Note\nA,\n' });
  await editor.fillField('Note', 'half a sente');

  await deliverIncomingFile(page, CSV_FILE);
  await new ImportPage(page).save();
  await new ReportPage(page).goBack();

  await expect(editor.getInput('Note')).toHaveValue('half a sente');
});

test('files wait for an open dialog, and CSV files then open together', async ({
  page,
}) => {
  const report = new ReportPage(page);
  const dialog = page.getByRole('dialog', { name: 'Rename report' });
  await openApp(page);
  await new HomePage(page).importCsv(CSV_FILE);
  await report.renameButton.click();
  await dialog.getByRole('textbox').fill('Week 2');

  await deliverIncomingFile(page, { ...CSV_FILE, name: 'North.csv' });
  await deliverIncomingFile(page, { ...CSV_FILE, name: 'South.csv' });
  await expect(page.getByText('South.csv is waiting')).toBeVisible();
  await expect(dialog.getByRole('textbox')).toHaveValue('Week 2');
  await answerDialog(page, 'Rename report', 'Save');
  await new ImportPage(page).save();

  await expect(report.getTable('North')).toBeVisible();
  await expect(report.getTable('South')).toBeVisible();
});

test('a ZIP is recognised without its extension', async ({ page }) => {
  await openApp(page);

  await deliverIncomingFile(page, {
    name: 'attachment',
    content: await createZip({ [CSV_FILE.name]: CSV_FILE.content }),
  });

  await expect(new ImportPage(page).tableName).toHaveValue('Poles');
});

test('a workbook gets the advice to save it as CSV', async ({ page }) => {
  await openApp(page);

  await deliverIncomingFile(page, {
    name: 'Design.xlsx',
    content: await createZip({ '[Content_Types].xml': '<Types/>' }),
  });

  await expect(page.getByRole('dialog')).toContainText('save it as CSV UTF-8');
});
