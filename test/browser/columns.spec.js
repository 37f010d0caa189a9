import { ColumnEditorPage } from './pages/ColumnEditorPage';
import { answerDialog } from './pages/Dialogs';
import { ExportPage } from './pages/ExportPage';
import { HomePage } from './pages/HomePage';
import { ReportPage } from './pages/ReportPage';
import { expect, openApp, test } from './support';

const CSV_TEXT = [
  'Fiber;Loss;Result;Visited;Note',
  'F1;0,02;Done;03/04/2026;first',
  'F2;0,45;Open;25/04/2026;second',
  'F3;;;;',
].join('\n');

let editor;
let report;

const openColumns = async (page, content = CSV_TEXT) => {
  editor = new ColumnEditorPage(page);
  report = new ReportPage(page);
  await openApp(page);
  await new HomePage(page).importCsv({ name: 'Job.csv', content });
  await report.openColumns('Job');
};

const exportLines = async page => {
  const exportPage = new ExportPage(page);
  await report.exportCsvButton.click();
  await exportPage.startExport();
  const { content } = await exportPage.shareExport();
  return content.toString().trim().split('\r\n');
};

test('renamed, moved, added and converted columns reach the export', async ({
  page,
}) => {
  await openColumns(page);
  await editor.setType('Visited', 'Date');
  await expect(page.getByText('03/04/2026 is 3 Apr 2026')).toBeVisible();
  await answerDialog(page, 'Convert dates?', 'Day first');
  await editor.setType('Loss', 'Text');
  await editor.openSettings('Note');
  await page.getByRole('button', { name: 'Move up' }).click();
  await editor.submitSettings({ name: 'Remark' });
  await editor.addColumn({ name: 'Photo', type: 'Photo' });
  await editor.saveButton.dblclick();

  expect(await exportLines(page)).toEqual([
    'Fiber;Loss;Result;Remark;Visited;Photo',
    'F1;0,02;Done;first;2026-04-03;',
    'F2;0,45;Open;second;2026-04-25;',
    'F3;;;;;',
  ]);
});

test('choices from the column’s values and a pass range update the overview', async ({
  page,
}) => {
  await openColumns(page);
  await editor.setType('Result', 'Choice');
  await page.getByRole('button', { name: 'Add all' }).click();
  await editor.submitSettings({ switches: ['Required'] });
  await editor.editColumn('Loss', { unit: 'dB', rangeMax: '0,3' });
  await editor.save();

  await expect(report.getTable('Job')).toContainText('2 / 3 fields filled');
  await expect(report.getTable('Job')).toContainText('1 out of range');
});

test('deleting a column says how many values it discards, and asks first', async ({
  page,
}) => {
  await openColumns(page);
  await editor.deleteColumn('Note');
  await editor.save();
  await answerDialog(page, 'Delete 2 values?', 'Cancel');
  await editor.save();
  await answerDialog(page, 'Delete 2 values?', 'Delete and save');

  await expect(report.getTable('Job')).toContainText('4 columns');
});

test('the last of 500 columns is edited without mounting the rest', async ({
  page,
}) => {
  const names = Array.from({ length: 500 }, (_, index) => `Field ${index + 1}`);
  await openColumns(page, `${names}\n${names}`);
  await expect(editor.getCard('Field 1')).toBeVisible();
  expect(await page.getByRole('group').count()).toBeLessThan(40);

  await editor.setRequired('Field 500');
  await editor.save();
  await expect(report.getTable('Job')).toContainText('1 / 1 fields filled');
});
