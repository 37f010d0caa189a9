import { captureSharedFile, expect } from '../support';

export class FilesPage {
  constructor(page) {
    this.page = page;
    this.dialog = page.getByRole('dialog');
    this.entries = page.getByRole('button', { name: / · / });
    this.breadcrumb = page.getByRole('navigation', { name: 'Breadcrumb' });
    this.successSheet = page.getByRole('dialog', { name: 'ZIP created' });
  }

  getEntry(name) {
    return this.entries.filter({
      has: this.page.getByText(name, { exact: true }),
    });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openDirectory(name) {
    await this.getEntry(name).click();
    await expect(this.breadcrumb).toContainText(name);
  }

  async openAncestor(name) {
    await this.breadcrumb.getByRole('button', { name }).click();
  }

  async selectEntries(names) {
    for (const name of names) {
      await this.page
        .getByRole('checkbox', { name: `Select ${name}`, exact: true })
        .click();
    }
  }

  /** Taps a file, then `actionName` in its menu. */
  async chooseFileAction(fileName, actionName) {
    await this.getEntry(fileName).click();
    await this.dialog.getByRole('button', { name: actionName }).click();
  }

  /** Archives the selection. The success sheet stays open. */
  async createZip(name) {
    await this.getButton('Create ZIP').click();
    await this.dialog.getByRole('textbox', { name: 'Archive name' }).fill(name);
    await this.getButton('Create').click();
    await expect(this.successSheet).toBeVisible();
  }

  async closeSuccessSheet() {
    await this.successSheet.getByRole('button', { name: 'Close' }).click();
    await expect(this.successSheet).toBeHidden();
  }

  /** Shares the selection or the new archive. Resolves the first file. */
  shareFiles() {
    return captureSharedFile(this.page, () => this.getButton('Share').click());
  }

  async deleteSelection() {
    await this.getButton('Delete').click();
    await this.dialog.getByRole('button', { name: 'Delete' }).click();
  }
}
