import { answerDialog } from './pages/Dialogs';
import { openImportedRow } from './pages/Flows';
import { HomePage } from './pages/HomePage';
import { NewReportPage } from './pages/NewReportPage';
import { openImportedTable, TABLE_NAME } from './pages/TableSetup';
import { expect, openApp, test } from './support';

test.use({ viewport: { width: 320, height: 640 } });

const openTemplate = async (page, template) => {
  const form = new NewReportPage(page);
  await openApp(page);
  await new HomePage(page).newReportButton.click();
  await form.chooseTemplate(template);
  return form;
};

test('an open sheet stays at the bottom when a tablet rotates', async ({
  page,
}) => {
  const getSheetBottom = async () => {
    const { y, height } = await page.getByRole('dialog').boundingBox();
    return Math.round(y + height);
  };
  await page.setViewportSize({ width: 820, height: 1180 });
  await openTemplate(page, 'Blank table');
  await page.getByRole('button', { name: 'Another table' }).click();
  await expect.poll(getSheetBottom).toBe(1180);

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect.poll(getSheetBottom).toBe(820);
});

test('a breadcrumb that overflows lists every ancestor', async ({ page }) => {
  const path = ['Millbrook industrial estate', 'Cabinet at the north gate'];
  const tree = await openImportedTable(page, {
    lines: ['Area,Cabinet,Fiber', `${path.join(',')},F1`],
    hierarchy: ['Area', 'Cabinet'],
  });
  await tree.enterNodes(...path);

  await tree.getButton('Show the whole path').click();
  await answerDialog(page, 'Go up to', path[0]);

  await tree.expectLevel(path[0]);
});

test('the top bar shows a name shared by table and report once', async ({
  page,
}) => {
  await openImportedTable(page, { lines: ['Fiber', 'F1'] });
  const title = page.getByRole('heading', { name: TABLE_NAME });

  await expect(title.locator('..')).toHaveText(TABLE_NAME);
});

test('a thumbnail shows the whole of a long name', async ({ page }) => {
  const name = 'Splices_Millbrook-North_CAB-02_C-201_SP-05_Photo_01.jpg';
  const editor = await openImportedRow(page, {
    csv: `Name,Photo\nF1,${name}\n`,
  });

  await expect(editor.getThumbnail(name).getByText(name)).toBeInViewport({
    ratio: 1,
  });
});

test('a column search scrolls its hit into view', async ({ page }) => {
  const { columnEditor } = await openTemplate(page, 'Drop installation');

  await columnEditor.searchField.fill('light');

  await expect(columnEditor.getCard('Received light')).toBeInViewport({
    ratio: 1,
  });
});

test('saving without a report name scrolls to its error', async ({ page }) => {
  const form = await openTemplate(page, 'Drop installation');
  await page.getByRole('button', { name: 'Add another column' }).hover();

  await form.save();

  await expect(page.getByRole('alert')).toContainText('Type a name');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
