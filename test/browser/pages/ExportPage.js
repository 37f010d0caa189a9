import { captureSharedFile, expect } from '../support';

export class ExportPage {
  constructor(page) {
    this.page = page;
    this.nameInput = page.getByRole('textbox', { name: 'File name' });
    this.exportButton = page.getByRole('button', {
      name: /^Export (CSV|ZIP|hand-over)$/,
    });
    this.successSheet = page.getByRole('dialog', { name: 'Export saved' });
  }

  /** `name` is a format, such as "CSV only", or a decimal mark. */
  async chooseOption(name) {
    await this.page.getByRole('radio', { name }).click();
  }

  async selectDelimiter(label) {
    await this.page
      .getByRole('combobox', { name: 'Delimiter' })
      .selectOption({ label });
  }

  async selectScope(label) {
    await this.page
      .getByRole('combobox', { name: 'What to export' })
      .selectOption({ label });
  }

  async startExport() {
    await expect(this.nameInput).toBeVisible();
    await this.exportButton.click();
  }

  /** Presses "Replace", "Keep both" or "Export anyway". */
  async answerQuestion(name) {
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  /** Resolves `{ name, path, content }`. The sheet stays open. */
  shareExport() {
    return captureSharedFile(this.page, () =>
      this.successSheet.getByRole('button', { name: 'Share' }).click(),
    );
  }

  async openOutputDirectory() {
    await this.successSheet
      .getByRole('button', { name: 'Open folder' })
      .click();
    await expect(this.successSheet).toBeHidden();
  }

  async closeSuccessSheet() {
    await this.successSheet.getByRole('button', { name: 'Close' }).click();
    await expect(this.successSheet).toBeHidden();
  }
}
