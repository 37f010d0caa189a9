import { answerDialog, submitPrompt } from './Dialogs';

export class ReportPage {
  constructor(page) {
    const getButton = name => page.getByRole('button', { name, exact: true });
    this.page = page;
    this.title = page.getByRole('heading', { name: 'Report overview' });
    this.tables = page.getByRole('group').filter({ hasText: /\d columns?/ });
    this.backButton = getButton('Back');
    this.undoButton = getButton('Undo');
    this.renameButton = getButton('Rename');
    this.addTableButton = getButton('Add table');
    this.exportCsvButton = getButton('Export CSV');
    this.exportZipButton = getButton('Export ZIP');
    this.handOverButton = getButton('Hand over');
    this.nextMissingButton = getButton('Next missing');
  }

  /** The card, with "3 rows", "25%" and "1 / 4 fields filled" in its text. */
  getTable(name) {
    return this.tables.and(this.page.getByRole('group', { name, exact: true }));
  }

  async openTable(name) {
    await this.getTable(name).getByText(name, { exact: true }).click();
  }

  async goBack() {
    await this.title.waitFor();
    await this.backButton.click();
  }

  async renameReport(newName) {
    await this.renameButton.click();
    await submitPrompt(this.page, 'Rename report', newName);
  }

  /** `sourceLabel` is 'From scratch' or 'From CSV'. */
  async addTable(sourceLabel) {
    await this.addTableButton.click();
    await answerDialog(this.page, 'Add table', sourceLabel);
  }

  async chooseTableAction(name, actionLabel) {
    await this.getTable(name)
      .getByRole('button', { name: 'Options for' })
      .click();
    await answerDialog(this.page, name, actionLabel);
  }

  async openColumns(name) {
    await this.chooseTableAction(name, 'Columns');
  }

  async renameTable(name, newName) {
    await this.chooseTableAction(name, 'Rename');
    await submitPrompt(this.page, 'Rename table', newName);
  }

  async deleteTable(name) {
    await this.chooseTableAction(name, 'Delete');
    await answerDialog(this.page, `Delete ${name}?`, 'Delete');
  }
}
