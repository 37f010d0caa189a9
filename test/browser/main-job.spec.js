import fs from 'node:fs/promises';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { ExportPage } from './pages/ExportPage';
import { HierarchyPage } from './pages/HierarchyPage';
import { HomePage } from './pages/HomePage';
import { ImportPage } from './pages/ImportPage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import {
  expect,
  openApp,
  pickFiles,
  restartApp,
  SAMPLE_CSV_PATH,
  test,
} from './support';

const SAMPLE_NAME = 'millbrook-fiber-build';
const CABLE_PATH = ['Millbrook North', 'CAB-02', 'C-201'];
const FIBER_VALUES = [...CABLE_PATH, 'SP-05', '8', 'Black'];
const NOTE = 'Tray 2, "left"\nresealed';
const PHOTO_NAMES = ['01', '02'].map(
  sequence =>
    `${SAMPLE_NAME}_Millbrook-North_CAB-02_C-201_SP-05_Photo_${sequence}.jpg`,
);

const parseCsv = text => Papa.parse(text, { skipEmptyLines: true }).data;

test('a technician imports, fills in, photographs and exports', async ({
  page,
}) => {
  const home = new HomePage(page);
  const report = new ReportPage(page);
  const tree = new HierarchyPage(page);
  const editor = new RowEditorPage(page);

  const openCable = async () => {
    await report.openTable(SAMPLE_NAME);
    await tree.enterNodes(...CABLE_PATH);
  };

  const openFiber = async () => {
    await tree.enterNodes('SP-05');
    await tree.openRow('Black');
  };

  await test.step('import with a required photo column', async () => {
    const importPage = new ImportPage(page);
    await openApp(page);
    await pickFiles(page, SAMPLE_CSV_PATH, () => home.importButton.click());
    await importPage.columns.setRequired('Loss (dB)');
    await importPage.columns.setRequired('Photo');
    await importPage.save();
    await expect(report.getTable(SAMPLE_NAME)).toContainText('144 rows');
  });

  await test.step('fill in a fiber and take two photos', async () => {
    await openCable();
    await tree.expectBadge('SP-05', '29%, partial');
    await openFiber();
    await expect(editor.header.getByLabel('0%, empty')).toBeVisible();
    await editor.fillField('Loss (dB)', '0,04');
    await editor.fillField('Status', 'Spliced');
    await editor.pickDate('Date', '2026-11-20');
    await editor.fillField('Notes', NOTE);
    await editor.takePhoto('Photo');
    await editor.takePhoto('Photo');
  });

  await test.step('the badges change', async () => {
    await expect(editor.header.getByLabel('100%, complete')).toBeVisible();
    await editor.goBack();
    await tree.goBack();
    await tree.expectBadge('SP-05', '37%, partial');
  });

  await test.step('everything is there after a restart', async () => {
    await restartApp(page);
    await home.openReport(SAMPLE_NAME);
    await openCable();
    await openFiber();
    await expect(editor.getInput('Loss (dB)')).toHaveValue('0.04');
    for (const name of PHOTO_NAMES) {
      await expect(editor.getThumbnail(name).locator('img')).toBeAttached();
    }
  });

  await test.step('the ZIP holds the edited CSV and both photos', async () => {
    const exportPage = new ExportPage(page);
    await restartApp(page);
    await home.openReport(SAMPLE_NAME);
    await report.exportZipButton.click();
    await exportPage.startExport();
    const { content } = await exportPage.shareExport();

    const zip = await JSZip.loadAsync(content, { checkCRC32: true });
    expect(
      zip
        .file(/./)
        .map(entry => entry.name)
        .sort(),
    ).toEqual([
      `${SAMPLE_NAME}.csv`,
      ...PHOTO_NAMES.map(name => `photos/${name}`),
    ]);
    for (const photo of zip.file(/\.jpg$/)) {
      const bytes = await photo.async('nodebuffer');
      expect(bytes.toString('hex')).toMatch(/^ffd8.+ffd9$/);
    }

    const editedValues = [
      '0.04',
      'Spliced',
      '2026-11-20',
      PHOTO_NAMES.join('|'),
      NOTE,
    ];
    const sampleRows = parseCsv(await fs.readFile(SAMPLE_CSV_PATH, 'utf8'));
    const expectedRows = sampleRows.map(row =>
      FIBER_VALUES.every((value, index) => value === row[index])
        ? [...FIBER_VALUES, ...editedValues]
        : row,
    );
    const csv = await zip.file(`${SAMPLE_NAME}.csv`).async('string');
    expect(parseCsv(csv)).toEqual(expectedRows);
  });
});
