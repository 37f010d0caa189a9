import { openApp, pickFiles } from '../support';
import { HierarchyPage } from './HierarchyPage';
import { HomePage } from './HomePage';
import { ImportPage } from './ImportPage';
import { ReportPage } from './ReportPage';

export const TABLE_NAME = 'Route';

/**
 * Launches the app, imports the CSV `lines` and resolves the table's tree.
 * `hierarchy` and `required` list column names.
 */
export const openImportedTable = async (
  page,
  { lines, hierarchy = [], required = [] },
) => {
  await openApp(page);
  await pickFiles(
    page,
    { name: `${TABLE_NAME}.csv`, content: lines.join('\n') },
    () => new HomePage(page).importButton.click(),
  );
  const importPage = new ImportPage(page);
  const columnNames = lines[0].split(',');
  for (const name of columnNames) {
    await importPage.columns.setInHierarchy(name, false);
  }
  for (const name of hierarchy) {
    await importPage.columns.setInHierarchy(name);
  }
  for (const name of required) {
    await importPage.columns.setRequired(name);
  }
  await importPage.save();
  await new ReportPage(page).openTable(TABLE_NAME);
  return new HierarchyPage(page);
};
