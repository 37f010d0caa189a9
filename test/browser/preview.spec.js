import fs from 'node:fs';
import { openSpliceSheet } from './pages/ColumnRunPage';
import {
  SAMPLE_CSV_PATH,
  captureSharedFile,
  expect,
  expectAccessible,
  openApp,
  test,
} from './support';

const SECOND_TAB_MESSAGE = 'Splicebook is open in another tab';

const getAppRoot = pageOrFrame => pageOrFrame.locator('[data-launched]');

test('a narrow window runs the app without a frame', async ({ page }) => {
  await page.goto('/');

  await expect(getAppRoot(page)).not.toBeEmpty();
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('a wide window runs the app in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.goto('/');

  const appRoot = getAppRoot(page.frameLocator('iframe'));
  await expect(appRoot).not.toBeEmpty();
  expect(await appRoot.boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('a second tab shows a message until the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText(SECOND_TAB_MESSAGE)).toBeVisible();

  await page.close();

  await expect(getAppRoot(secondPage)).not.toBeEmpty();
  await expect(secondPage.getByText(SECOND_TAB_MESSAGE)).toBeHidden();
});

test('the app starts after consecutive reloads', async ({ page }) => {
  await openApp(page);

  await page.reload();
  await page.reload();
  await page.reload();

  await expect(getAppRoot(page)).not.toBeEmpty();
});

test('a tapped button leaves the focus in the input, as on a phone', async ({
  page,
}) => {
  const tree = await openSpliceSheet(page, 12);
  await tree.searchRows('Blue');

  await tree.getButton('Clear search').tap();

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('the guide downloads the sample CSV', async ({ page }) => {
  await page.goto('/?view=guide');

  const { content } = await captureSharedFile(page, () =>
    page.getByRole('button', { name: 'Download sample CSV' }).click(),
  );

  expect(content).toEqual(fs.readFileSync(SAMPLE_CSV_PATH));
});

test('the guide opens the sample in the framed app', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.goto('/');

  await page.locator('#open-sample').click();

  await expect(
    page.frameLocator('iframe').getByLabel('First rows'),
  ).toContainText('Millbrook North');
});

test('the guide alone launches the app with the sample', async ({ page }) => {
  await page.goto('/?view=guide');

  await page.locator('#open-sample').click();

  await expect(page.getByLabel('First rows')).toContainText('Millbrook North');
});

test('the guide has no serious accessibility violation', async ({ page }) => {
  await page.goto('/?view=guide');

  await expectAccessible(page);
});
