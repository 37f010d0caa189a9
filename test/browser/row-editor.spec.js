import { HierarchyPage } from './pages/HierarchyPage';
import { openImportedRow } from './pages/Flows';
import { HomePage } from './pages/HomePage';
import {
  expect,
  expectAccessible,
  fillStorage,
  restartApp,
  test,
} from './support';

const DANGER_COLOR = 'rgb(198, 40, 40)';

/** Restarts the app, and reopens the row from Home's offer to continue. */
const reopenAfterRestart = async page => {
  await restartApp(page);
  await new HomePage(page).continueButton.click();
};

test('each type of field is saved, and is there after a restart', async ({
  page,
}) => {
  const editor = await openImportedRow(page, {
    csv: 'Name,Light,Status,Day,Note\nF1,,,,"tray 1,\nleft"\n',
    columns: {
      Light: { type: 'Number', unit: 'dBm', switches: ['Required'] },
      Status: { type: 'Choice', choices: ['Spliced', 'Tested'] },
      Day: { type: 'Date' },
    },
  });
  const lightField = editor.getField('Light');
  await expect(lightField).toHaveCSS('border-color', DANGER_COLOR);
  await expectAccessible(page);

  await editor.selectChoice('Status', 'Tested');
  await editor.pickDate('Day', '2027-01-04');
  await editor.getInput('Note').press('Control+End');
  await page.keyboard.type(' side');
  await editor.pressFieldButton('Light', 'Change sign of Light');
  await page.keyboard.type('19,40');
  await expect(editor.getFilledMark('Light')).toBeVisible();
  await expect(lightField).not.toHaveCSS('border-color', DANGER_COLOR);
  await expect(editor.header).toContainText('100%');

  await reopenAfterRestart(page);
  await expect(editor.getInput('Light')).toHaveValue('-19.40');
  await expect(editor.getInput('Status')).toHaveValue('Tested');
  await expect(editor.getField('Day')).toContainText('2027-01-04');
  await expect(editor.getInput('Note')).toHaveValue('tray 1,\nleft side');
});

test('an invalid choice stays visible until it is cleared', async ({
  page,
}) => {
  const editor = await openImportedRow(page, {
    csv: 'Name,Status\nF1,Broken\n',
    columns: { Status: { type: 'Choice', choices: ['Tested'] } },
  });
  await expect(editor.getInput('Status')).toHaveValue('Broken');
  await expect(page.getByText('Not one of the choices')).toBeVisible();

  await editor.pressFieldButton('Status', 'Clear Status');
  await expect(editor.getInput('Status')).toHaveValue('');
  await expect(page.getByText('Not one of the choices')).toBeHidden();
});

// At any instant, the date in one of these zones differs from the UTC date.
for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timeZone}`, () => {
    test.use({ timezoneId: timeZone });

    test('the date picker reads and writes local dates', async ({ page }) => {
      const editor = await openImportedRow(page, {
        csv: 'Name,Date\nF1,2026-03-01\n',
      });

      await test.step('it opens on the saved date, which Cancel keeps', async () => {
        const sheet = await editor.openDatePicker('Date');
        await expect(sheet.getByLabel('Date picker')).toHaveValue('2026-03-01');
        await sheet.getByLabel('Date picker').fill('2026-05-05');
        await editor.getButton('Cancel').click();
        await expect(editor.getButton('Date: 2026-03-01')).toBeVisible();
      });

      await test.step('a picked date is stored as picked', async () => {
        await editor.pickDate('Date', '2026-12-31');
        await expect(editor.getButton('Date: 2026-12-31')).toBeVisible();
      });

      await test.step('Today is the local date', async () => {
        await editor.pressFieldButton('Date', 'Clear Date');
        await editor.pressFieldButton('Date', 'Today');
        const today = new Date().toLocaleDateString('sv', { timeZone });
        await expect(editor.getButton(`Date: ${today}`)).toBeVisible();
      });
    });
  });
}

test('Same as previous copies the value just typed, and undo takes it back', async ({
  page,
}) => {
  const editor = await openImportedRow(page, { csv: 'Name,Note\nF1,\nF2,\n' });
  await editor.fillField('Note', 'tray 2');
  await editor.openNextRow();
  await editor.pressFieldButton('Note', 'Same as previous: tray 2');
  await expect(editor.getInput('Note')).toHaveValue('tray 2');

  await editor.undoLastChange();
  await expect(editor.getInput('Note')).toHaveValue('');
});

test('Next missing scrolls to a distant field and focuses it', async ({
  page,
}) => {
  const names = Array.from({ length: 200 }, (_, index) => `Item ${index}`);
  const createLine = (label, emptyIndex) =>
    names.map((_, index) => (index === emptyIndex ? '' : label));
  const editor = await openImportedRow(page, {
    csv: [names, createLine('F1', 180), createLine('F2', 40)].join('\n'),
  });

  for (const name of ['Item 180', 'Item 40']) {
    await editor.openNextMissing();
    await expect(editor.getInput(name)).toBeFocused();
    await expect(editor.getField(name)).toBeInViewport({ ratio: 1 });
  }
  await editor.expectPosition(2, 2);
});

test('a row opened from a search gets its own edit', async ({ page }) => {
  const editor = await openImportedRow(page, { csv: 'Name,Note\nF1,\nF2,\n' });
  const tree = new HierarchyPage(page);
  await editor.goBack();
  await tree.searchRows('F2');
  await expect(tree.rows).toHaveCount(1);
  await tree.openRow('F2');
  await editor.fillField('Note', 'bent');
  await editor.goBack();
  await tree.searchRows('');
  await expect(tree.rowLabels).toHaveText(['F1', 'F2 · bent']);
});

test('a deleted row comes back from the Undo toast', async ({ page }) => {
  const editor = await openImportedRow(page, { csv: 'Name,Note\nF1,\nF2,\n' });
  const { rowLabels } = new HierarchyPage(page);
  await editor.deleteRow();
  await expect(rowLabels).toHaveText(['F2']);

  await editor.getButton('Undo').click();
  await expect(rowLabels).toHaveText(['F1', 'F2']);
});

test('with storage full, a banner stays up until the retry saves the edit', async ({
  page,
}) => {
  const editor = await openImportedRow(page, { csv: 'Name,Note\nF1,\n' });
  const banner = page.getByText('Changes not saved yet');
  const freeStorage = await fillStorage(page);
  await editor.fillField('Note', 'resealed');
  await expect(page.getByText('Not enough storage')).toBeVisible();
  await expect(banner).toBeVisible();

  await freeStorage();
  await expect(banner).toBeHidden();
  await reopenAfterRestart(page);
  await expect(editor.getInput('Note')).toHaveValue('resealed');
});
