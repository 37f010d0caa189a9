import { ColumnEditorPage } from './pages/ColumnEditorPage';
import { HierarchyPage } from './pages/HierarchyPage';
import { HomePage } from './pages/HomePage';
import { NewReportPage } from './pages/NewReportPage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import { openImportedTable } from './pages/TableSetup';
import { expect, openApp, restartApp, test } from './support';

const ROUTE_TABLE = {
  lines: [
    'Cabinet,Point,Loss,Status',
    'C1,P1,0.02,Spliced',
    'C2,P2,0.04,',
    'C1,P3,,',
    'C1,P4,0.03,',
  ],
  hierarchy: ['Cabinet'],
  required: ['Loss', 'Status'],
};

test('Next missing follows the route across nodes', async ({ page }) => {
  const tree = await openImportedTable(page, ROUTE_TABLE);
  const editor = new RowEditorPage(page);

  await tree.openNextMissing();
  await expect(editor.getInput('Loss')).toBeFocused();
  for (const point of ['P3', 'P4', 'P2']) {
    await editor.openNextMissing();
    await expect(editor.getInput('Point')).toHaveValue(point);
    await expect(editor.getInput('Status')).toBeFocused();
  }
});

test('Same as previous copies one value, and Fill completes the empty cells of a node', async ({
  page,
}) => {
  const tree = await openImportedTable(page, ROUTE_TABLE);
  const editor = new RowEditorPage(page);
  await tree.enterNodes('C1');
  await tree.openRow('P3');
  await editor.pressFieldButton('Status', /^Same as previous/);
  await editor.goBack();

  const sheet = await tree.openFill('Status');
  await sheet.getByRole('textbox', { name: 'Value' }).fill('Spare');
  await sheet.getByRole('button', { name: 'Fill 1 row' }).click();

  await expect(tree.rowLabels).toHaveText([
    'P1 · 0.02 · Spliced',
    'P3 · Spliced',
    'P4 · 0.03 · Spare',
  ]);
  await tree.goBack();
  await tree.expectBadge('C2', '50%, partial');
});

test('Undo takes back a fill from its toast, then a deletion and an edit after a restart', async ({
  page,
}) => {
  const tree = await openImportedTable(page, ROUTE_TABLE);
  const editor = new RowEditorPage(page);
  await tree.enterNodes('C1');
  await tree.openRow('P1');
  await editor.fillField('Loss', '2.0');
  await editor.deleteRow();
  const sheet = await tree.openFill('Status');
  await sheet.getByRole('textbox', { name: 'Value' }).fill('Spare');
  await sheet.getByRole('button', { name: 'Fill 2 rows' }).click();

  await page
    .getByRole('status')
    .filter({ hasText: 'Filled Status' })
    .getByRole('button', { name: 'Undo' })
    .click();
  await expect(page.getByText('Undid fill of Status')).toBeVisible();
  await restartApp(page);
  await new HomePage(page).continueButton.click();
  await tree.undoLastChange('The row comes back');
  await tree.undoLastChange('Loss goes from “2.0” back to “0.02”');

  await expect(tree.rowLabels).toHaveText([
    'P1 · 0.02 · Spliced',
    'P3',
    'P4 · 0.03',
  ]);
});

test('column settings flag a range on every level, lock a column and allow N/A', async ({
  page,
}) => {
  const tree = await openImportedTable(page, ROUTE_TABLE);
  const columnEditor = new ColumnEditorPage(page);
  await tree.chooseAction('Columns');
  await columnEditor.editColumn('Point', { switches: ['Locked'] });
  await columnEditor.editColumn('Loss', { unit: 'dB', rangeMax: '0.3' });
  await columnEditor.editColumn('Status', { switches: ['Allow N/A'] });
  await columnEditor.save();

  const editor = new RowEditorPage(page);
  await tree.expandNodes('C2');
  await tree.openRow('P2');
  await expect(
    editor.getField('Point').getByRole('img', { name: 'Locked' }),
  ).toBeVisible();
  await editor.fillField('Loss', '2.0');
  await expect(editor.getField('Loss')).toContainText('Out of range');
  await editor.pressFieldButton('Status', 'N/A');
  await editor.goBack();

  await tree.expectBadge('C2', '100%, complete');
  await expect(tree.getRow('P2')).toContainText('Out of range');
  await expect(tree.getNode('C2')).toContainText('Out of range');
});

test('each template makes a table, and can be edited first', async ({
  page,
}) => {
  await openApp(page);
  const newReport = new NewReportPage(page);
  await new HomePage(page).newReportButton.click();
  await newReport.reportNameField.fill('Harbour Road');
  await newReport.chooseTemplate('Splice sheet');
  await newReport.columnEditor.editColumn('Closure', { name: 'Joint' });
  await newReport.addAnotherTable('Drop installation');
  await newReport.addAnotherTable('Cabinet inspection');
  await newReport.save();

  const report = new ReportPage(page);
  await expect(report.getTable('Drops')).toBeVisible();
  await expect(report.getTable('Cabinets')).toBeVisible();
  await report.openTable('Splices');
  await new HierarchyPage(page).addRow();
  const editor = new RowEditorPage(page);
  await expect(await editor.scrollToField('Joint')).toBeVisible();
  await expect(await editor.scrollToField('Loss')).toContainText('0.3 dB');
});

test('Add fibers generates tubes and fibers with their swatches', async ({
  page,
}) => {
  await openApp(page);
  await new NewReportPage(page).createReport({
    name: 'Harbour Road',
    template: 'Splice sheet',
  });
  await new ReportPage(page).openTable('Splices');
  const tree = new HierarchyPage(page);
  await tree.addFibers({
    location: { Closure: 'CL-1', Cable: 'Feeder' },
    fiberCount: 8,
    fibersPerTube: 6,
    scheme: 'DIN / IEC 60304',
  });

  await tree.enterNodes('CL-1', 'Feeder');
  await expect(tree.getNode('2')).toContainText('Green');
  await tree.enterNodes('2');
  await expect(tree.rowLabels).toHaveText(['7 · Red', '8 · Green']);
  await expect(tree.getRow('7').getByTestId('color-swatch')).toHaveCSS(
    'background-color',
    'rgb(224, 30, 38)',
  );
});
