import { ColumnEditorPage } from './ColumnEditorPage';
import { answerDialog } from './Dialogs';
import { HomePage } from './HomePage';
import { ReportPage } from './ReportPage';

/** New report and Add table. */
export class NewReportPage {
  constructor(page) {
    this.page = page;
    this.columnEditor = new ColumnEditorPage(page);
    this.reportNameField = page.getByRole('textbox', { name: 'Report name' });
    this.tableNameField = page.getByRole('textbox', { name: 'Table name' });
  }

  /** 'Splice sheet', 'Drop installation', 'Cabinet inspection' or 'Blank table'. */
  async chooseTemplate(label) {
    await this.page.getByRole('button', { name: label }).click();
  }

  async addAnotherTable(templateLabel) {
    await this.page.getByRole('button', { name: 'Another table' }).click();
    await answerDialog(this.page, 'Add another table', templateLabel);
  }

  async save() {
    await this.columnEditor.save();
  }

  /**
   * Goes from Home to the new report's overview. Each of `columns` is the
   * argument of ColumnEditorPage's `addColumn`.
   */
  async createReport({
    name,
    template = 'Blank table',
    tableName,
    columns = [],
  }) {
    await new HomePage(this.page).newReportButton.click();
    await this.reportNameField.fill(name);
    await this.chooseTemplate(template);
    if (tableName !== undefined) {
      await this.tableNameField.fill(tableName);
    }
    for (const column of columns) {
      await this.columnEditor.addColumn(column);
    }
    await this.save();
    await new ReportPage(this.page).addTableButton.waitFor();
  }
}
