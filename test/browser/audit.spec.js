import { readPdf } from '../support/readPdf';
import { AuditPage } from './pages/AuditPage';
import { openSpliceSheet } from './pages/ColumnRunPage';
import {
  openPlantedReport,
  PLANTED_COUNTS,
  PLANTED_NAME,
  PLANTED_REDO_NOTE,
} from './pages/PlantedReport';
import { captureSharedFile, expect, expectAccessible, test } from './support';

test('Problems lists the planted problems and nothing else, opens a field, and never blocks an export', async ({
  page,
}) => {
  const { audit, editor, report } = await openPlantedReport(page);
  await audit.openScreen('Problems');
  await audit.expectProblemCounts(PLANTED_COUNTS);
  await expectAccessible(page);
  for (const [kind, expectedTexts] of [
    ['Rows sent back', [/F8.*Clean and splice again.*South/]],
    ['Invalid values', [/F3.*Loss: “high” is not a number.*North/]],
    ['Out of range', [/F5.*Loss: 0.45 dB, should be at most 0.3 dB.*South/]],
    ['Missing photo files', [/F6.*Photo: lost.jpg.*South/]],
    ['Missing fields', [/F2.*Loss.*North/, /F7.*Loss.*South/]],
  ]) {
    await audit.selectRadio(kind);
    await expect(audit.problems).toHaveText(expectedTexts);
  }

  await audit.problems.first().click();
  await expect(editor.getInput('Loss')).toBeFocused();
  await editor.fillField('Loss', '0.12');
  await editor.goBack();
  await expect(audit.problems).toHaveText([/F7.*South/]);

  await audit.goBackTo('Report overview');
  await report.exportCsvButton.click();
  await expect(audit.exportProblems).toContainText(
    /5 open problems.*Missing fields1/,
  );
  await audit.getButton('Export CSV').click();
  await expect(
    page.getByRole('dialog', { name: 'Export saved' }),
  ).toBeVisible();
});

test('a review marks a node, an edit clears an approval, and the crew marks a Redo as done', async ({
  page,
}) => {
  const { audit, editor, report, tree } = await openPlantedReport(page);
  await report.openTable(PLANTED_NAME);
  await tree.enterNodes('South');
  await tree.chooseAction('Review');
  await expect(audit.reviewSheet).toContainText(
    'Still open: 1 field to fill, 1 value out of range.',
  );
  await audit.submitReview({ mark: 'Approved' }, 'Approve 3 rows');
  await expect(tree.rows).toContainText([
    'Approved',
    'Approved',
    'Approved',
    PLANTED_REDO_NOTE,
  ]);

  await tree.openRow('F5');
  await editor.fillField('Loss', '0.25');
  await editor.goBack();
  await expect(tree.getRow('F5')).not.toContainText('Approved');

  await tree.chooseAction('Problems');
  await audit.expectProblemCounts({
    'Rows sent back': 1,
    'Missing fields': 1,
    'Invalid values': 0,
  });
  await audit.problems.click();
  await expect(editor.fields).toContainText(PLANTED_REDO_NOTE);
  await audit.getButton('Mark as done').click();
  await expect(editor.fields).not.toContainText(PLANTED_REDO_NOTE);
  await editor.goBack();
  await audit.expectProblemCounts({ 'Rows sent back': 0 });
});

test('Photos shows each photo with its source, and leads to its row and to Redo', async ({
  page,
}) => {
  const { audit, editor, report, tree } = await openPlantedReport(page);
  await report.openTable(PLANTED_NAME);
  await tree.expandNodes('North');
  await tree.openRow('F1');
  await editor.takePhoto('Photo');
  await editor.openNextRow();
  await editor.addGalleryPhotos('Photo', {
    name: 'image.jpg',
    content: await page.screenshot({ type: 'jpeg' }),
  });
  await expect(editor.getThumbnail('Audit_North_Photo_02.jpg')).toBeVisible();
  await editor.goBack();
  await audit.goBackTo('Report overview');

  await audit.openScreen('Photos');
  await expect(audit.photoTiles).toHaveCount(2);
  await expectAccessible(page);
  await audit.getButton('Audit_North_Photo_01.jpg').click();
  await expect(audit.viewer).toContainText(
    /Photo 1 of 2.*North › F1.*_01.jpg.*\d\d:\d\d · Camera/,
  );
  await audit.swipeToNextPhoto();
  await expect(audit.viewer).toContainText(
    /Photo 2 of 2.*North › F2.*_02.jpg.*\d\d:\d\d · Gallery/,
  );

  await audit.getButton('Redo').click();
  await audit.submitReview({ mark: 'Redo' }, 'Send 1 row back');
  await audit.getButton('Go to row').click();
  await editor.expectPosition(2, 4);
  await expect(editor.fields).toContainText('Retake Audit_North_Photo_02.jpg');
});

test('History shows each change, restores an earlier value and exports as CSV', async ({
  page,
}) => {
  const { audit, editor, report, tree } = await openPlantedReport(page);
  await report.openTable(PLANTED_NAME);
  await tree.expandNodes('North');
  await tree.openRow('F1');
  await editor.fillField('Loss', '0.9');
  await editor.chooseAction('History');
  await expect(audit.historyEntries).toHaveText([
    /Loss.*Typed.*0.1 → 0.9.*Unnamed crew/,
  ]);
  await audit.historyEntries.click();
  await audit.getButton('Restore “0.1”').click();
  await expect(audit.historyEntries).toHaveCount(2);
  await audit.goBackTo('F1 · 0.1');
  await expect(editor.getInput('Loss')).toHaveValue('0.1');
  await editor.goBack();
  await audit.goBackTo('Report overview');

  await audit.openScreen('History');
  await expect(audit.historyEntries).toHaveText([
    /Loss.*Restored.*0.9 → 0.1.*North › F1/,
    /Loss.*Typed.*0.1 → 0.9.*North › F1/,
    /Review.*No mark → Redo: Clean and splice again.*South › F8/,
  ]);
  await expectAccessible(page);
  await audit.getButton('Export history').click();
  const file = await captureSharedFile(page, () =>
    audit.getButton('Share').click(),
  );
  expect(file.name).toBe('Audit_history.csv');
  expect(String(file.content)).toContain(
    ',Audit,North,F1 · 0.1,Loss,0.1,0.9,Typed',
  );
});

test('History shows a fill as one entry, which opens its rows for a restore', async ({
  page,
}) => {
  const tree = await openSpliceSheet(page, 3);
  const audit = new AuditPage(page);
  const sheet = await tree.openFill('Loss');
  await sheet.getByRole('button', { name: 'N/A' }).click();
  await sheet.getByRole('button', { name: 'Fill 3 rows' }).click();
  await audit.goBackTo('Report overview');

  await audit.openScreen('History');
  await expect(audit.historyEntries).toHaveText([
    /Loss.*Filled.*\(empty\) → N\/A.*CL-1 › Feeder.*3 rows/,
    /Rows added.*3 rows/,
  ]);
  await audit.historyEntries.first().click();
  await expect(audit.historyEntries).toHaveText([
    /3 · Green/,
    /2 · Orange/,
    /1 · Blue/,
  ]);
  await audit.historyEntries.last().click();
  await audit.getButton('Restore to empty').click();
  await audit.goBackTo('History');

  await expect(audit.historyEntries.filter({ hasText: 'Restored' })).toHaveText(
    /N\/A → \(empty\).*1 · Blue/,
  );
});

test('the overview shows completion by area, and charts a fill until it is undone', async ({
  page,
}) => {
  const { audit, report, tree } = await openPlantedReport(page);
  const today = page.getByTestId('daily-fills').getByRole('img').last();
  await expect(audit.nodeProgress).toHaveText([/North.*50%/, /South.*75%/]);

  await report.openTable(PLANTED_NAME);
  const sheet = await tree.openFill('Loss');
  await sheet.getByRole('textbox').fill('0.1');
  await audit.getButton('Fill 2 rows').click();
  await expect(sheet).toHaveCount(0);
  await audit.goBackTo('Report overview');
  await expect(audit.nodeProgress).toHaveText([/North.*75%/, /South.*100%/]);
  await expect(today).toHaveAccessibleName(/: 2 fields$/);
  await expectAccessible(page);

  await report.openTable(PLANTED_NAME);
  await tree.undoLastChange('2 rows');
  await audit.goBackTo('Report overview');
  await expect(today).toHaveAccessibleName(/: 0 fields$/);
  await audit.nodeProgress.last().click();
  await tree.expectLevel('South');
});

test('the PDF has the figures of the screens, and names the characters that it substitutes', async ({
  page,
}) => {
  const getPercentage = text => text.match(/\d+%/)[0];
  const { audit, report } = await openPlantedReport(page);
  await report.renameReport('Αθήνα Київ 光');
  const tableText = await report.getTable(PLANTED_NAME).innerText();
  const [, filledCount, fieldCount] = tableText.match(/(\d+) \/ (\d+) fields/);
  await expect(audit.nodeProgress).toHaveCount(2);
  // A role locator would match nothing while the rename's progress panel shows.
  const nodeTexts = await page.getByTestId('node-progress').allInnerTexts();
  await audit.openScreen('Problems');
  await audit.expectProblemCounts(PLANTED_COUNTS);
  await audit.goBackTo('Report overview');

  await audit.getButton('Progress report (PDF)').click();
  await expect(
    page.getByRole('dialog', { name: 'Progress report saved' }),
  ).toContainText('font lacks 光.');
  await expectAccessible(page);
  const file = await captureSharedFile(page, () =>
    audit.getButton('Share').click(),
  );

  const { lines } = await readPdf(file.content);
  expect(lines).toEqual(
    expect.arrayContaining([
      'Αθήνα Київ \ufffd',
      `${getPercentage(tableText)} complete`,
      `${PLANTED_NAME} 8 ${filledCount} of ${fieldCount} ${getPercentage(tableText)}`,
      ...Object.entries(PLANTED_COUNTS).map(entry => entry.join(': ')),
    ]),
  );
  expect(
    lines.filter(line => /^(North|South) /.test(line)).map(getPercentage),
  ).toEqual(nodeTexts.map(getPercentage));
});
