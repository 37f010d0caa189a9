import { expect } from '@playwright/test';
import { ColumnEditorPage } from './ColumnEditorPage';

export class ImportPage {
  constructor(page) {
    this.page = page;
    this.columns = new ColumnEditorPage(page);
    this.heading = page.getByRole('heading', { name: 'Import CSV' });
    this.reportName = page.getByRole('textbox', { name: 'Report name' });
    this.tableName = page.getByRole('textbox', { name: 'Table name' });
    this.delimiter = page.getByRole('combobox', { name: 'Delimiter' });
    this.encoding = page.getByRole('combobox', { name: 'Encoding' });
    this.headerLine = page.getByRole('combobox', { name: 'Header line' });
    this.firstRows = page.getByRole('group', { name: 'First rows' });
    this.saveButton = page.getByRole('button', { name: 'Save', exact: true });
  }

  selectFile(fileName) {
    return this.page.getByRole('radio', { name: fileName }).click();
  }

  /** Saves, and resolves once the screen has closed. */
  async save() {
    await this.saveButton.click();
    await expect(this.page.getByLabel('First rows')).toHaveCount(0, {
      timeout: 60000,
    });
  }
}
