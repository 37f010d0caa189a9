import JSZip from 'jszip';
import { ExportPage } from './pages/ExportPage';
import { FilesPage } from './pages/FilesPage';
import { openImportedRow } from './pages/Flows';
import { HierarchyPage } from './pages/HierarchyPage';
import { HomePage } from './pages/HomePage';
import { ImportPage } from './pages/ImportPage';
import { NewReportPage } from './pages/NewReportPage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import { openImportedTable, TABLE_NAME } from './pages/TableSetup';
import {
  denyCameraPermission,
  expect,
  expectAccessible,
  openApp,
  pickFiles,
  restartApp,
  test,
} from './support';

const RED = 'rgb(198, 40, 40)';
const RED_TINT = 'rgb(253, 236, 236)';
const AMBER_TINT = 'rgb(255, 241, 199)';
const PHOTO_TABLE = {
  csv: 'Name,Photo\nF1,\n',
  columns: { Photo: { type: 'Photo' } },
};

let home;
let importPage;
let report;
let tree;
let editor;
let exportPage;
let files;

test.beforeEach(({ page }) => {
  home = new HomePage(page);
  importPage = new ImportPage(page);
  report = new ReportPage(page);
  tree = new HierarchyPage(page);
  editor = new RowEditorPage(page);
  exportPage = new ExportPage(page);
  files = new FilesPage(page);
});

/** Goes from the editor of a flat table to the success sheet of a CSV export. */
const exportCsvFromEditor = async () => {
  await editor.goBack();
  await tree.goBack();
  await report.exportCsvButton.click();
  await exportPage.startExport();
};

/** Ends in the directory of the report "Job", which holds Job.csv and photos/. */
const openDirectoryWithPhotoAndExport = async page => {
  await openImportedRow(page, PHOTO_TABLE);
  await editor.takePhoto('Photo');
  await exportCsvFromEditor();
  await exportPage.openOutputDirectory();
};

test('1. a fresh install shows the empty state', async ({ page }) => {
  await openApp(page);

  await expect(home.emptyTitle).toHaveText('No reports yet');
  await expect(home.importButton).toBeVisible();
  await expect(home.newReportButton).toBeVisible();
  await expectAccessible(page);
});

test('2. a semicolon CSV is detected and imported', async ({ page }) => {
  const content =
    'Area;Cabinet;Status\nNorth;C1;Done\nNorth;C2;Open\nSouth;C3;Open\n';
  await openApp(page);

  await pickFiles(page, { name: 'Job.csv', content }, () =>
    home.importButton.click(),
  );
  await expect(importPage.delimiter).toHaveValue(';');
  await importPage.save();

  await expect(report.tables).toHaveCount(1);
  await expect(report.getTable('Job')).toContainText('3 rows · 3 columns');
});

test('3. a 25 MB CSV is refused and creates no report', async ({ page }) => {
  const content = Buffer.alloc(25 * 1024 ** 2, `North,${'x'.repeat(1000)}\n`);
  await openApp(page);

  await pickFiles(page, { name: 'Large.csv', content }, () =>
    home.importButton.click(),
  );

  await expect(page.getByText('The file is too large')).toBeVisible();
  await expect(page.getByText('A file can be up to 20 MB')).toBeVisible();
  await restartApp(page);
  await expect(home.emptyTitle).toBeVisible();
});

test('4. the tree expands from areas to cabinets to rows', async ({ page }) => {
  await openImportedTable(page, {
    lines: [
      'Area,Cabinet,Fiber',
      'North,C1,F1',
      'North,C1,F2',
      'North,C2,F3',
      'South,C3,F4',
    ],
    hierarchy: ['Area', 'Cabinet'],
  });
  await expect(tree.nodeNames).toHaveText(['North', 'South']);

  await tree.expandNodes('North', 'South');
  await expect(tree.nodeNames).toHaveText(['North', 'C1', 'C2', 'South', 'C3']);
  await expect(tree.rows).toHaveCount(0);

  await tree.expandNodes('C1', 'C2', 'C3');
  await expect(tree.nodeNames.or(tree.rowLabels)).toHaveText([
    ...['North', 'C1', 'F1', 'F2', 'C2', 'F3'],
    ...['South', 'C3', 'F4'],
  ]);
});

test('5. filling a required cell updates the bar, outline and badge', async ({
  page,
}) => {
  const table = report.getTable(TABLE_NAME);
  const progressBar = table.getByRole('progressbar');
  const badge = tree.getNode('South').getByRole('img', { name: /%/ });
  await openImportedTable(page, {
    lines: ['Area,Fiber,Status,Result', 'North,F1,Done,', 'South,F2,,'],
    hierarchy: ['Area'],
    required: ['Status', 'Result'],
  });
  await expect(badge).toHaveCSS('background-color', RED_TINT);
  await tree.goBack();
  await expect(progressBar).toHaveAttribute('aria-valuenow', '25');
  await report.openTable(TABLE_NAME);
  await tree.expandNodes('South');
  await tree.openRow('F2');
  await expect(editor.getField('Status')).toHaveCSS('border-color', RED);

  await editor.fillField('Status', 'Done');

  await expect(editor.getField('Status')).not.toHaveCSS('border-color', RED);
  await expect(editor.getField('Result')).toHaveCSS('border-color', RED);
  await editor.goBack();
  await expect(badge).toHaveCSS('background-color', AMBER_TINT);
  await tree.goBack();
  await expect(progressBar).toHaveAttribute('aria-valuenow', '50');
  await expect(table).toContainText(/50%\s*2 \/ 4 fields filled/);
});

test('6. two captured photos are named in sequence and fill the cell', async ({
  page,
}) => {
  await openImportedTable(page, {
    lines: ['Area,Cabinet,Fiber,Photo', 'North 1,C7,F1,'],
    hierarchy: ['Area', 'Cabinet'],
    required: ['Photo'],
  });
  await tree.enterNodes('North 1', 'C7');
  await tree.openRow('F1');
  await expect(editor.header.getByLabel('0%, empty')).toBeVisible();

  await editor.takePhoto('Photo');
  await editor.takePhoto('Photo');

  await expect(editor.getThumbnail(/\.jpg$/)).toHaveText([
    'Route_North-1_C7_Photo_01.jpg',
    'Route_North-1_C7_Photo_02.jpg',
  ]);
  await expect(editor.getFilledMark('Photo')).toBeVisible();
  await expect(editor.header.getByLabel('100%, complete')).toBeVisible();
});

test('7. a denied camera is explained, with Settings and the gallery', async ({
  page,
}) => {
  await openImportedRow(page, PHOTO_TABLE);
  await denyCameraPermission(page);

  const camera = await editor.openCamera('Photo');

  await expect(page.getByText('Splicebook needs the camera to')).toBeVisible();
  await expect(camera.settingsButton).toBeVisible();
  await expectAccessible(page);
  const image = { name: 'image.png', content: await page.screenshot() };
  await pickFiles(page, image, () => camera.galleryButton.click());
  await expect(editor.getThumbnail('Job_Photo_01.jpg')).toBeVisible();
});

test('8. a value with a comma and a newline survives a round trip', async ({
  page,
}) => {
  const value = 'tray 2, left\nresealed';
  await openImportedRow(page, { csv: 'Name,Note\nF1,\n' });
  await editor.fillField('Note', value);

  await exportCsvFromEditor();
  const { content } = await exportPage.shareExport();
  await restartApp(page);
  await home.importCsv({ name: 'Returned.csv', content });

  await report.openTable('Returned');
  await expect(tree.rows).toHaveCount(1);
  await tree.openRow('F1');
  await expect(editor.getInput('Note')).toHaveValue(value);
});

test('9. a CSV and its photos become day1.zip, with its size and Share', async ({
  page,
}) => {
  await openDirectoryWithPhotoAndExport(page);

  await files.selectEntries(['Job.csv', 'photos']);
  await files.createZip('day1');
  const { name, content } = await files.shareFiles();
  await files.closeSuccessSheet();

  expect(name).toBe('day1.zip');
  const kilobytes = Number((content.length / 1024).toFixed(1));
  await expect(files.getEntry('day1.zip')).toContainText(
    `day1.zip${kilobytes} KB`,
  );
  const zip = await JSZip.loadAsync(content, { checkCRC32: true });
  const entryNames = zip.file(/./).map(entry => entry.name);
  expect(entryNames.sort()).toEqual(['Job.csv', 'photos/Job_Photo_01.jpg']);
});

test('10. a report is created, filled and exported offline', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);

  await new NewReportPage(page).createReport({
    name: 'Elm Road',
    tableName: 'Poles',
    columns: [{ name: 'Pole' }],
  });
  await report.openTable('Poles');
  await tree.addRow();
  await editor.fillField('Pole', 'P1');
  await editor.goBack();
  await tree.addRow();
  await editor.fillField('Pole', 'P2');
  await exportCsvFromEditor();

  const { content } = await exportPage.shareExport();
  expect(content.toString()).toBe('\ufeffPole\r\nP1\r\nP2\r\n');
});

test('11. deleting a report removes its photos and keeps its exports', async ({
  page,
}) => {
  await openDirectoryWithPhotoAndExport(page);
  await files.openDirectory('photos');
  await expect(files.getEntry('Job_Photo_01.jpg')).toBeVisible();
  await restartApp(page);

  await home.deleteReport('Job');

  await expect(home.emptyTitle).toBeVisible();
  await home.fileBrowserButton.click();
  await files.openDirectory('Job');
  await expect(files.entries).toHaveText([/Job\.csv/]);
});

test('12. "12,5" is stored as 12.5, and "abc" is an unfilled error', async ({
  page,
}) => {
  await openImportedRow(page, {
    csv: 'Name,Loss\nF1,\n',
    columns: { Loss: { type: 'Number', switches: ['Required'] } },
  });

  await editor.fillField('Loss', '12,5');
  await expect(editor.header.getByLabel('100%, complete')).toBeVisible();
  await restartApp(page);
  await home.continueButton.click();
  await expect(editor.getInput('Loss')).toHaveValue('12.5');

  await editor.fillField('Loss', 'abc');
  await expect(editor.getField('Loss')).toContainText('Not a number');
  await expect(editor.getFilledMark('Loss')).toBeHidden();
  await expect(editor.header.getByLabel('0%, empty')).toBeVisible();
});
