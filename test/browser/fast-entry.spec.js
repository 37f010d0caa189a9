import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { getTodayValue } from '../../src/Core/ValueEntry';
import { CameraPage } from './pages/CameraPage';
import { ColumnEditorPage } from './pages/ColumnEditorPage';
import {
  ColumnRunPage,
  openSpliceSheet,
  toKeyNames,
} from './pages/ColumnRunPage';
import { answerDialog } from './pages/Dialogs';
import { ExportPage } from './pages/ExportPage';
import { HierarchyPage } from './pages/HierarchyPage';
import { HomePage } from './pages/HomePage';
import { NewReportPage } from './pages/NewReportPage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import { openImportedTable } from './pages/TableSetup';
import {
  expect,
  expectAccessible,
  fillStorage,
  getCenter,
  openApp,
  restartApp,
  startTapCounter,
  tapAndType,
  tapAtFullSpeed,
  tapWithOverlap,
  test,
} from './support';

const READINGS = fs
  .readFileSync(path.join(__dirname, '../fixtures/readings-288.txt'), 'utf8')
  .trim()
  .split(/\s+/);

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

/** Exports the table from its tree, and resolves one object for each CSV row. */
const exportRecords = async (page, tree) => {
  const exportPage = new ExportPage(page);
  await tree.chooseAction('Export this table');
  await exportPage.chooseOption('CSV only');
  await exportPage.startExport();
  const { content } = await exportPage.shareExport();
  return Papa.parse(content.toString(), { header: true, skipEmptyLines: true })
    .data;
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

test.describe('Column run', () => {
  test('overlapping touches each count once, in order', async ({ page }) => {
    await openSpliceSheet(page, 12);
    const run = new ColumnRunPage(page);
    await run.open('Loss');
    await expect(run.pad).toBeInViewport({ ratio: 1 });
    const points = [];
    for (const name of ['1', 'Decimal mark', '1', '6', 'Next', '4']) {
      points.push(await getCenter(run.getKey(name)));
    }

    await tapWithOverlap(page, points);
    await run.pressKeys('2');

    await expect(run.previousRow).toContainText('1.16');
    await expect(run.value).toHaveText('42');
  });

  const openRun = async (page, columnName, fiberCount) => {
    const tree = await openSpliceSheet(page, fiberCount);
    const run = new ColumnRunPage(page);
    await run.open(columnName);
    return { run, tree };
  };

  const exportColumn = async (page, tree, columnName) =>
    (await exportRecords(page, tree)).map(record => record[columnName]);

  test('numbers come from the keypad, a quick key, Same as previous and N/A', async ({
    page,
  }) => {
    const { run, tree } = await openRun(page, 'Loss', 6);

    await run.pressKeys('Decimal mark', '1', '1', 'Next');
    await run.pressKeys('Minus', 'Decimal mark', '0', '1', 'Next');
    await run.pressKeys('Same as previous: -0.01', 'Enter 0.11', 'Next', 'N/A');

    await expect(run.endCard).toContainText('1 row still empty');
    await run.leave('Done');
    expect(await exportColumn(page, tree, 'Loss')).toEqual([
      '0.11',
      '-0.01',
      '-0.01',
      '0.11',
      '',
      'N/A',
    ]);
  });

  test('a slip is flagged while typed and afterwards, and Undo returns to its row', async ({
    page,
  }) => {
    const { run } = await openRun(page, 'Loss', 3);

    await run.pressKeys('2', 'Decimal mark', '0');
    await expect(run.currentRow).toContainText('Out of range');
    await run.pressKeys('Next');
    await expect(run.previousRow).toContainText('Out of range');
    await expectAccessible(page);
    await run.getButton('Undo last entry').click();

    await expect(run.title).toHaveText('1 · Blue');
    await expect(run.currentRow).not.toContainText('2.0');
  });

  test('Continue restores the row and the quick keys, and Undo still works', async ({
    page,
  }) => {
    const { run, tree } = await openRun(page, 'Loss', 14);
    await run.enterNumber('0.03');
    await run.enterNumber('0.01');
    await run.pressKeys(...Array(10).fill('Next'), '2');
    await run.leave();
    await expect(tree.getNode('CL-1')).toContainText('1 out of range');
    await run.open('Loss');
    await run.pressKeys(...Array(10).fill('Next'));
    await expect(run.value).toHaveText('2');

    await restartApp(page);
    await new HomePage(page).continueButton.click();

    await expect(run.position).toHaveText('13 of 14');
    await expect(run.value).toHaveText('2');
    await expect(run.quickKeys).toHaveText(['0.03', '0.01', '2']);
    await run.nextRow.click();
    await run.getButton('Undo last entry').click();
    await answerDialog(page, /^Undo /, 'Undo');
    await expect(run.position).toHaveText('13 of 14');
    await expect(run.value).not.toHaveText('2');
  });

  test('going back to Home keeps the run as the target of Continue', async ({
    page,
  }) => {
    const { run, tree } = await openRun(page, 'Loss', 14);
    await run.enterNumber('0.03');
    await run.leave();
    await tree.goBack();
    await new ReportPage(page).goBack();

    await new HomePage(page).continueButton.click();

    await expect(run.position).toHaveText('2 of 14');
    await run.leave();
    await tree.expectLevel('All');
  });

  test('every key and both neighbors fit a 320 by 640 screen', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    const { run } = await openRun(page, 'Loss', 3);
    await run.enterNumber('0.02');

    const keys = await run.pad.getByRole('button').all();
    for (const button of [...keys, run.previousRow, run.nextRow]) {
      await expect(button).toBeInViewport({ ratio: 1 });
      const { width, height } = await button.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
    }
  });

  test('the current row and every key fit half a screen', async ({ page }) => {
    const { run } = await openRun(page, 'Loss', 3);
    await page.setViewportSize({ width: 360, height: 380 });
    await run.enterNumber('0.02');

    const keys = await run.pad.getByRole('button').all();
    for (const element of [...keys, run.currentRow]) {
      await expect(element).toBeInViewport({ ratio: 1 });
    }
  });

  test('choices, dates and text advance after each value', async ({ page }) => {
    const { run, tree } = await openRun(page, 'Status', 3);
    await run.pressKeys('Spliced', 'Spliced', 'Faulty');
    await run.leave('Done');
    await run.open('Date');
    await run.pressKeys('Today', 'Today', 'Pick a date');
    await page.getByLabel('Date picker').fill('2026-03-04');
    await answerDialog(page, 'Date', 'Set date');
    await run.leave('Done');
    await run.open('Notes');
    await page.keyboard.type('Tray 1\n\nCracked\n');
    await run.leave('Done');

    expect(await exportRecords(page, tree)).toMatchObject([
      { Status: 'Spliced', Date: getTodayValue(), Notes: 'Tray 1' },
      { Status: 'Spliced', Date: getTodayValue(), Notes: '' },
      { Status: 'Faulty', Date: '2026-03-04', Notes: 'Cracked' },
    ]);
  });

  test('the camera goes from one shot to the next row that has no photo', async ({
    page,
  }) => {
    const { run, tree } = await openRun(page, 'Photo', 3);
    const camera = new CameraPage(page);
    const keepPhotoOf = async title => {
      await expect(camera.frame.getByRole('heading')).toHaveText(title);
      await camera.capturePhoto();
      await camera.keepButton.click();
      await expect(camera.keepButton).toBeHidden();
    };
    await run.pressKeys('Next', 'Camera');
    await keepPhotoOf('2 · Orange');
    await camera.backButton.click();

    await run.getButton('Go to the first row').click();
    await run.skipCheckbox.click();
    await run.pressKeys('Camera');
    await keepPhotoOf('1 · Blue');
    await keepPhotoOf('3 · Green');

    await expect(run.endCard).toContainText('Every row has a value');
    await run.leave('Done');
    expect(await exportColumn(page, tree, 'Photo')).toEqual(
      ['02', '01', '03'].map(
        sequence => `Splices_CL-1_Feeder_1_Photo_${sequence}.jpg`,
      ),
    );
  });

  test('no tap is dropped or lands on the wrong row at full speed, even while saves fail', async ({
    page,
  }) => {
    const { run, tree } = await openRun(page, 'Loss', 144);
    const [quickValue, ...readings] = READINGS.slice(0, 144);
    await run.enterNumber(quickValue);
    const keyNames = readings.flatMap(reading =>
      reading === quickValue
        ? [`Enter ${reading}`]
        : [...toKeyNames(reading), 'Next'],
    );
    const centersByName = new Map();
    for (const name of new Set(keyNames)) {
      centersByName.set(name, await getCenter(run.getKey(name)));
    }
    const points = keyNames.map(name => centersByName.get(name));
    const middleIndex = Math.floor(points.length / 2);

    const freeStorage = await fillStorage(page);
    await tapAtFullSpeed(page, points.slice(0, middleIndex));
    const banner = page.getByText('Changes not saved yet');
    await expect(banner).toBeVisible();
    await freeStorage();
    await tapAtFullSpeed(page, points.slice(middleIndex));
    await expect(banner).toBeHidden();

    await run.leave('Done');
    expect(await exportColumn(page, tree, 'Loss')).toEqual([
      quickValue,
      ...readings,
    ]);
  });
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

test('Fill gives a pass-through tube N/A, which a number pad cannot type', async ({
  page,
}) => {
  const tree = await openSpliceSheet(page, 14);
  await tree.enterNodes('CL-1', 'Feeder');
  await tree.getNode('2').click();
  await tree.expectLevel('Tube 2');

  const sheet = await tree.openFill('Loss');
  await sheet.getByRole('button', { name: 'N/A' }).click();
  await sheet.getByRole('button', { name: 'Fill 2 rows' }).click();

  await expect(tree.rows).toContainText(['N/A', 'N/A']);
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

test('an Undo toast does not follow to Home', async ({ page }) => {
  const tree = await openSpliceSheet(page, 12);
  const toast = page.getByText('Added 12 fibers');
  await expect(toast).toBeVisible();

  await tree.goBack();
  await new ReportPage(page).goBack();
  await new HomePage(page).continueButton.hover();

  // A retrying assertion would also pass once the toast has timed out.
  expect(await toast.count()).toBe(0);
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
  await tree.getNode('2').click();
  await expect(tree.rowLabels).toHaveText(['7 · Red', '8 · Green']);
  await expect(tree.getRow('7').getByTestId('color-swatch')).toHaveCSS(
    'background-color',
    'rgb(224, 30, 38)',
  );
});

test.describe('tap counts', () => {
  const createExpectedRecords = fiberCount =>
    READINGS.slice(0, fiberCount).map((reading, index) => ({
      Tube: String(Math.floor(index / 12) + 1),
      Fiber: String(index + 1),
      Loss: reading,
      Status: 'Spliced',
      Date: getTodayValue(),
    }));

  /** Two counted inputs, as on a phone: one opens the list, and one chooses. */
  const chooseSpliced = async list => {
    await list.press('Shift');
    await list.press('s');
    await expect(list.locator('option:checked')).toHaveText('Spliced');
  };

  test('a 288-fiber closure takes at most 500 taps, from the empty table to the shared CSV', async ({
    page,
  }) => {
    test.slow();
    await openApp(page);
    await new NewReportPage(page).createReport({
      name: 'Harbour Road',
      template: 'Splice sheet',
    });
    await new ReportPage(page).openTable('Splices');
    const tree = new HierarchyPage(page);
    const run = new ColumnRunPage(page);
    const sheet = page.getByRole('dialog', { name: 'Fill a column' });
    const fillColumn = async (name, chooseValue) => {
      await tree.chooseAction('Fill a column');
      await sheet.getByRole('button', { name }).tap();
      await chooseValue();
      await answerDialog(page, 'Fill a column', 'Fill 288 rows');
    };
    const getTapCount = await startTapCounter(page);

    await tree.getButton('Add fibers').tap();
    await tapAndType(page.getByRole('textbox', { name: 'Closure' }), 'CL-1');
    await tapAndType(page.getByRole('textbox', { name: 'Cable' }), 'Feeder');
    await page.getByRole('radio', { name: '288' }).tap();
    await tree.getButton('Add 288 fibers').tap();
    await run.open('Loss');
    for (const [index, reading] of READINGS.entries()) {
      await expect(run.position).toHaveText(`${index + 1} of 288`);
      await run.enterNumber(reading);
    }
    await run.leave('Done');
    await fillColumn('Status', () =>
      chooseSpliced(sheet.getByRole('combobox', { name: 'Value' })),
    );
    await fillColumn('Date', () => tree.getButton('Today').tap());
    const records = await exportRecords(page, tree);

    const tapCount = await getTapCount();
    console.log(`Column run and Fill, 288 fibers: ${tapCount} taps`);
    expect(records).toMatchObject(createExpectedRecords(288));
    expect(tapCount).toBeGreaterThan(288);
    expect(tapCount).toBeLessThanOrEqual(500);
  });

  test('the row editor takes several times as many taps for each fiber', async ({
    page,
  }) => {
    const tree = await openSpliceSheet(page, 12);
    const editor = new RowEditorPage(page);
    await tree.expandNodes('CL-1', 'Feeder');
    const getTapCount = await startTapCounter(page);

    await tree.expandNodes('1');
    await tree.rows.first().tap();
    for (const [index, reading] of READINGS.slice(0, 12).entries()) {
      if (index === 0) {
        await editor.scrollToField('Status');
        await chooseSpliced(editor.getInput('Status'));
      } else {
        await editor.openNextRow();
        await editor.pressFieldButton('Status', /^Same as previous/);
      }
      await tapAndType(editor.getInput('Loss'), reading);
      await editor.pressFieldButton('Date', 'Today');
    }
    await editor.goBack();

    const tapCount = await getTapCount();
    console.log(`Row editor, 12 fibers: ${tapCount} taps`);
    expect(await exportRecords(page, tree)).toMatchObject(
      createExpectedRecords(12),
    );
    expect(tapCount / 12).toBeGreaterThan((3 * 500) / 288);
  });
});
