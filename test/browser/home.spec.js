import { answerDialog } from './pages/Dialogs';
import { HierarchyPage } from './pages/HierarchyPage';
import { HomePage } from './pages/HomePage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import { expect, expectAccessible, openApp, restartApp, test } from './support';

const CSV_FILE = {
  name: 'Job.csv',
  content: 'Area,Fiber,Note\nNorth,F1,ok\nNorth,F2,\nSouth,F3,\nSouth,F4,\n',
};
const LONG_PRESS = { delay: 900 };

let home;
let report;

test.beforeEach(async ({ page }) => {
  home = new HomePage(page);
  report = new ReportPage(page);
  await openApp(page);
});

test('a report is renamed, duplicated once by a double tap, and deleted', async ({
  page,
}) => {
  await home.importCsv(CSV_FILE);
  await report.goBack();
  await expect(home.getReport('Job')).toContainText(
    /Imported · 4 rows.*75%Edited/,
  );
  await expectAccessible(page);

  await home.renameReport('Job', 'Phase 2');
  await home.getReport('Phase 2').click(LONG_PRESS);
  await page.getByRole('button', { name: 'Duplicate' }).dblclick();
  await expect(home.getReport('Phase 2 (copy)')).toContainText('4 rows');

  await home.chooseAction('Phase 2', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('This deletes 4 rows');
  await answerDialog(page, 'Delete Phase 2?', 'Delete');
  await home.deleteReport('Phase 2 (copy)');
  await expect(home.emptyTitle).toBeVisible();
});

test('a double tap on Delete deletes one report', async ({ page }) => {
  await home.importCsv(CSV_FILE);
  await report.goBack();
  await home.duplicateReport('Job');

  await home.chooseAction('Job (copy)', 'Delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).dblclick();

  await expect(page.getByText('Report deleted')).toBeVisible();
  await expect(home.getReport('Job (copy)')).toBeHidden();
  await expect(home.getReport('Job')).toBeVisible();
});

test('Continue reopens the row after a restart, and Back passes the tree and the overview', async ({
  page,
}) => {
  const tree = new HierarchyPage(page);
  const editor = new RowEditorPage(page);
  await home.importCsv(CSV_FILE);
  await report.nextMissingButton.click();
  await editor.expectPosition(2, 2);

  await restartApp(page);
  await expect(home.continueButton).toContainText('North › F2');
  await home.continueButton.click();
  await expect(editor.getInput('Fiber')).toHaveValue('F2');

  await editor.goBack();
  await tree.expectLevel('North');
  await tree.goBack();
  await tree.expectLevel('All');
  await tree.goBack();
  await report.deleteTable('Job');
  await report.goBack();
  await expect(home.getReport('Job')).toContainText('No rows');
  await expect(home.continueButton).toBeHidden();
});

test('settings survive a restart', async ({ page }) => {
  const darkOption = page.getByRole('radio', { name: 'Dark' });
  const crewField = page.getByRole('textbox', { name: 'Crew name' });
  await home.settingsButton.click();
  await darkOption.click();
  await crewField.pressSequentially('Crew 4');

  await restartApp(page);
  await home.settingsButton.click();
  await expect(darkOption).toBeChecked();
  await expect(crewField).toHaveValue('Crew 4');
  await expect(page.getByText(/^Total[\d.]+ KB$/)).toBeVisible();
  await expectAccessible(page);
});
