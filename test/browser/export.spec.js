import { listZipEntries } from '../support/Zips';
import { ExportPage } from './pages/ExportPage';
import { FilesPage } from './pages/FilesPage';
import { HierarchyPage } from './pages/HierarchyPage';
import { HomePage } from './pages/HomePage';
import { ImportPage } from './pages/ImportPage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import {
  expect,
  expectAccessible,
  fillStorage,
  openApp,
  pickFiles,
  test,
} from './support';

const CSV_TEXT =
  'Area;Loss;Note;Photo\r\nNorth;0,05;=A1;lost.jpg\r\nSouth;-0,10;;\r\n';

const importReport = async (page, content) => {
  await openApp(page);
  await pickFiles(page, { name: 'Job.csv', content }, () =>
    new HomePage(page).importButton.click(),
  );
  await new ImportPage(page).save();
};

const openFirstRow = async page => {
  await importReport(
    page,
    'Area,Note,Photo\nNorth,first,\nNorth,b,\nNorth,c,\nSouth,d,\nSouth,e,\nSouth,f,',
  );
  await new ReportPage(page).openTable('Job');
  const hierarchyPage = new HierarchyPage(page);
  await hierarchyPage.enterNodes('North');
  await hierarchyPage.openRow('first');
  return { hierarchyPage, editorPage: new RowEditorPage(page) };
};

const openExport = async page => {
  await importReport(page, CSV_TEXT);
  await new ReportPage(page).exportCsvButton.click();
  return new ExportPage(page);
};

const openExportDirectory = async page => {
  const exportPage = await openExport(page);
  await exportPage.startExport();
  await exportPage.openOutputDirectory();
  return new FilesPage(page);
};

test.describe('Export', () => {
  test('a double tap exports once, with the imported format', async ({
    page,
  }) => {
    const exportPage = await openExport(page);
    await expect(exportPage.nameInput).toHaveValue('Job');
    await expectAccessible(page);
    await exportPage.exportButton.dblclick();

    await expect(exportPage.successSheet).toContainText(
      '1 cell got an apostrophe',
    );
    await expectAccessible(page);
    const { content } = await exportPage.shareExport();
    expect(content.toString()).toBe(`\ufeff${CSV_TEXT.replace('=', "'=")}`);
    await expect(page.getByText('That name is taken')).toHaveCount(0);
  });

  test('Keep both writes the chosen format under a new name', async ({
    page,
  }) => {
    const exportPage = await openExport(page);
    await exportPage.startExport();
    await exportPage.closeSuccessSheet();
    await exportPage.selectDelimiter('Tab');
    await exportPage.chooseOption('Dot');
    await exportPage.startExport();
    await exportPage.answerQuestion('Keep both');

    const { name, content } = await exportPage.shareExport();
    expect(name).toBe('Job_2.csv');
    expect(content.toString()).toContain('South\t-0.10\t\t');
  });

  test('a missing photo is named before the ZIP is written', async ({
    page,
  }) => {
    const exportPage = await openExport(page);
    await exportPage.chooseOption('ZIP with photos');
    await exportPage.startExport();
    await expect(
      page.getByRole('dialog', { name: '1 photo is missing' }),
    ).toContainText('lost.jpg');
    await exportPage.answerQuestion('Export anyway');

    const { content } = await exportPage.shareExport();
    expect(await listZipEntries(content)).toEqual(['Job.csv', 'photos/']);
  });

  test('a node is exported with its rows and photos', async ({ page }) => {
    const { hierarchyPage, editorPage } = await openFirstRow(page);
    await editorPage.takePhoto('Photo');
    await editorPage.goBack();
    await hierarchyPage.chooseAction('Export this part');
    const exportPage = new ExportPage(page);
    await exportPage.startExport();

    await expect(exportPage.successSheet).toContainText('3 rows · 1 photo');
    const { name, content } = await exportPage.shareExport();
    expect(name).toBe('Job_North.zip');
    expect(await listZipEntries(content)).toContain(
      'photos/Job_North_Photo_01.jpg',
    );
  });

  test('an export waits while an edit cannot be saved', async ({ page }) => {
    const { hierarchyPage, editorPage } = await openFirstRow(page);
    await fillStorage(page);
    // Long enough that saving it must grow the database.
    await editorPage.fillField('Note', 'unsaved '.repeat(20000));
    await editorPage.goBack();
    await hierarchyPage.chooseAction('Export this part');
    await new ExportPage(page).startExport();
    await expect(
      page.getByText('This has to wait until they are'),
    ).toBeVisible();
  });

  test('full storage is reported and keeps the previous file', async ({
    page,
  }) => {
    const exportPage = await openExport(page);
    await exportPage.startExport();
    const previousFile = await exportPage.shareExport();
    await exportPage.closeSuccessSheet();

    await exportPage.selectDelimiter('Tab');
    await exportPage.startExport();
    await expect(page.getByText('That name is taken')).toBeVisible();
    const freeStorage = await fillStorage(page);
    await exportPage.answerQuestion('Replace');
    await expect(page.getByText('Not enough storage')).toBeVisible();
    await freeStorage();

    await openApp(page);
    await new HomePage(page).fileBrowserButton.click();
    const filesPage = new FilesPage(page);
    await filesPage.openDirectory('Job');
    await filesPage.selectEntries(['Job.csv']);
    expect((await filesPage.shareFiles()).content).toEqual(
      previousFile.content,
    );
  });
});

test.describe('File browser', () => {
  test('Create ZIP lists a valid archive with its size', async ({ page }) => {
    const filesPage = await openExportDirectory(page);
    await filesPage.selectEntries(['Job.csv']);
    await expectAccessible(page);
    await filesPage.createZip('day1');
    const { content } = await filesPage.shareFiles();
    await filesPage.closeSuccessSheet();

    await expect(filesPage.getEntry('day1.zip')).toContainText(
      `${content.length} B`,
    );
    expect(await listZipEntries(content)).toEqual(['Job.csv']);
  });

  test('a double tap on Create writes one archive', async ({ page }) => {
    const filesPage = await openExportDirectory(page);
    await filesPage.selectEntries(['Job.csv']);
    await filesPage.getButton('Create ZIP').dblclick();
    await filesPage.getButton('Create').dblclick();
    await filesPage.closeSuccessSheet();

    await expect(filesPage.entries).toHaveText([/Job\.csv/, /Job\.zip/]);
    await expect(filesPage.dialog).toHaveCount(0);
  });

  test('deleting the last file shows the empty state', async ({ page }) => {
    const filesPage = await openExportDirectory(page);
    await filesPage.selectEntries(['Job.csv']);
    await filesPage.deleteSelection();
    await expect(page.getByText('Folder is empty')).toBeVisible();
  });

  test('an export can be deleted while storage is full', async ({ page }) => {
    const filesPage = await openExportDirectory(page);
    await filesPage.selectEntries(['Job.csv']);
    await fillStorage(page);
    await filesPage.deleteSelection();
    await expect(page.getByText('Folder is empty')).toBeVisible();
  });

  test('deleting a report’s folder says where to do that', async ({ page }) => {
    const filesPage = await openExportDirectory(page);
    await filesPage.openAncestor('Reports');
    await filesPage.selectEntries(['Job']);
    await filesPage.getButton('Delete').click();
    await expect(filesPage.dialog).toContainText(
      'Delete the report on the home screen',
    );
  });

  test('a CSV opens as an import', async ({ page }) => {
    const filesPage = await openExportDirectory(page);
    await filesPage.chooseFileAction('Job.csv', 'Open as import');
    await expect(new ImportPage(page).firstRows).toContainText('North');
  });
});
