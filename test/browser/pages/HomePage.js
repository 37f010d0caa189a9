import { pickFiles } from '../support';
import { answerDialog, submitPrompt } from './Dialogs';
import { ImportPage } from './ImportPage';

export class HomePage {
  constructor(page) {
    const getButton = name => page.getByRole('button', { name, exact: true });
    this.page = page;
    this.emptyTitle = page.getByRole('heading', { name: 'No reports yet' });
    this.importButton = getButton('Import CSV');
    this.openZipButton = getButton('Open ZIP');
    this.newReportButton = getButton('New report');
    this.fileBrowserButton = getButton('File browser');
    this.settingsButton = getButton('Settings');
    this.continueButton = getButton(/^Continue where you stopped/);
  }

  /** Imports `files` with the preview's defaults, and ends on the overview. */
  async importCsv(files) {
    await pickFiles(this.page, files, () => this.importButton.click());
    await new ImportPage(this.page).save();
  }

  openZip(file) {
    return pickFiles(this.page, file, () => this.openZipButton.click());
  }

  getReport(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  async openReport(name) {
    await this.getReport(name).getByText(name, { exact: true }).click();
  }

  async chooseAction(name, actionLabel) {
    await this.getReport(name)
      .getByRole('button', { name: 'Options for' })
      .click();
    await answerDialog(this.page, name, actionLabel);
  }

  async renameReport(name, newName) {
    await this.chooseAction(name, 'Rename');
    await submitPrompt(this.page, 'Rename report', newName);
  }

  async duplicateReport(name) {
    await this.chooseAction(name, 'Duplicate');
  }

  async deleteReport(name) {
    await this.chooseAction(name, 'Delete');
    await answerDialog(this.page, `Delete ${name}?`, 'Delete');
  }
}
