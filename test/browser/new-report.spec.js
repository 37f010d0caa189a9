import { answerDialog } from './pages/Dialogs';
import { HomePage } from './pages/HomePage';
import { NewReportPage } from './pages/NewReportPage';
import { ReportPage } from './pages/ReportPage';
import { expect, expectAccessible, openApp, test } from './support';

let home;
let form;
let report;

test.beforeEach(async ({ page }) => {
  home = new HomePage(page);
  form = new NewReportPage(page);
  report = new ReportPage(page);
  await openApp(page);
});

test('a double tap on Save creates one report from edited templates', async ({
  page,
}) => {
  const { columnEditor } = form;
  await home.newReportButton.click();
  await form.reportNameField.fill('Elm Road');
  await form.chooseTemplate('Splice sheet');
  await form.addAnotherTable('Drop installation');
  await columnEditor.openSettings('Received light');
  await page.getByRole('textbox', { name: 'Lowest pass' }).fill('25,5');
  await page.getByRole('button', { name: 'Change sign of Lowest' }).click();
  await expectAccessible(page);
  await columnEditor.closeSettings();
  await expectAccessible(page);
  await columnEditor.saveButton.dblclick();

  await expect(report.getTable('Splices')).toContainText('No rows');
  await expectAccessible(page);
  await report.openColumns('Drops');
  await expect(await columnEditor.findCard('Received light')).toContainText(
    /[-−]25\.5 to [-−]8 dBm/,
  );
  await columnEditor.save();
  await report.goBack();
  await expect(page.getByRole('heading', { name: '1 report' })).toBeVisible();
});

test('an invalid form is kept, with the table at fault shown', async ({
  page,
}) => {
  await home.newReportButton.click();
  await form.reportNameField.fill('Elm Road');
  await form.chooseTemplate('Blank table');
  await form.columnEditor.addColumn({ name: 'Status', type: 'Choice' });
  await form.addAnotherTable('Cabinet inspection');
  await form.save();
  await expect(form.columnEditor.getCard('Status')).toContainText(
    'Add at least one choice.',
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await answerDialog(page, 'Discard changes?', 'Keep editing');
  await expect(form.reportNameField).toHaveValue('Elm Road');
});

test('a table is added from scratch and renamed', async () => {
  await form.createReport({ name: 'Elm Road', template: 'Splice sheet' });
  await report.addTable('From scratch');
  await form.chooseTemplate('Blank table');
  await form.columnEditor.addColumn({ name: 'Pole' });
  await form.save();
  await report.renameTable('Table', 'Poles');
  await expect(report.getTable('Poles')).toContainText('1 column');

  await report.goBack();
  await expect(home.getReport('Elm Road')).toContainText('New · 0 rows');
});
