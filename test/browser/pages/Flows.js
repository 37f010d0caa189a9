import { openApp, pickFiles } from '../support';
import { HierarchyPage } from './HierarchyPage';
import { HomePage } from './HomePage';
import { ImportPage } from './ImportPage';
import { ReportPage } from './ReportPage';
import { RowEditorPage } from './RowEditorPage';

/**
 * Imports `csv` as the flat table "Job", and resolves the editor of its first
 * row. `columns` maps column names to `ColumnEditorPage.editColumn` settings.
 */
export const openImportedRow = async (page, { csv, columns = {} }) => {
  const importPage = new ImportPage(page);
  const editor = new RowEditorPage(page);
  await openApp(page);
  await pickFiles(page, { name: 'Job.csv', content: csv }, () =>
    new HomePage(page).importButton.click(),
  );
  for (const [name, settings] of Object.entries(columns)) {
    await importPage.columns.editColumn(name, settings);
  }
  await importPage.save();
  await new ReportPage(page).openTable('Job');
  await new HierarchyPage(page).rows.first().click();
  await editor.header.waitFor();
  return editor;
};
