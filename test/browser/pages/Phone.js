import Papa from 'papaparse';
import { readZip } from '../../support/Zips';
import { deliverIncomingFile, expect, pickFiles } from '../support';
import { ExportPage } from './ExportPage';
import { HierarchyPage } from './HierarchyPage';
import { HomePage } from './HomePage';
import { ImportPage } from './ImportPage';
import { MergePreviewPage } from './MergePreviewPage';
import { ReportPage } from './ReportPage';
import { RowEditorPage } from './RowEditorPage';

export const JOB_NAME = 'Job';

/**
 * One user's steps with the report and table "Job", whose hierarchy is Area.
 * Unless noted, a step starts and ends on the report's overview.
 */
export class Phone {
  constructor(page) {
    this.page = page;
    this.home = new HomePage(page);
    this.importPage = new ImportPage(page);
    this.report = new ReportPage(page);
    this.tree = new HierarchyPage(page);
    this.editor = new RowEditorPage(page);
    this.exportPage = new ExportPage(page);
    this.preview = new MergePreviewPage(page);
  }

  pressButton(name) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  chooseOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Leaves `screenCount` screens, and waits until each has closed. */
  async goBack(screenCount = 1) {
    const backButtons = this.page.getByLabel('Back', { exact: true });
    for (let index = 0; index < screenCount; index++) {
      const depth = await backButtons.count();
      await this.pressButton('Back');
      await expect(backButtons).toHaveCount(depth - 1);
    }
  }

  /** Starts and ends on Home. */
  async setCrewName(name) {
    await this.home.settingsButton.click();
    await this.page.getByRole('textbox', { name: 'Crew name' }).fill(name);
    await this.goBack();
  }

  /** Starts on Home. `columns` maps names to `editColumn` settings. */
  async importJob(csv, columns = {}) {
    await pickFiles(this.page, { name: `${JOB_NAME}.csv`, content: csv }, () =>
      this.home.importButton.click(),
    );
    await this.importPage.columns.setInHierarchy('Area');
    await this.importPage.columns.setInHierarchy('Joint', false);
    for (const [name, settings] of Object.entries(columns)) {
      await this.importPage.columns.editColumn(name, settings);
    }
    await this.importPage.save();
  }

  /** Runs `act` on the tree's level for `area`. */
  async visitArea(area, act) {
    await this.report.openTable(JOB_NAME);
    await this.tree.enterNodes(area);
    const result = await act();
    await this.goBack(2);
    return result;
  }

  /** Runs `act(editor)` in the row `label` of `area`. */
  visitRow([area, label], act) {
    return this.visitArea(area, async () => {
      await this.tree.openRow(label);
      await act(this.editor);
      await this.editor.goBack();
    });
  }

  fillRow(rowPath, valuesByColumn, { takesPhoto = false } = {}) {
    return this.visitRow(rowPath, async editor => {
      for (const [columnName, value] of Object.entries(valuesByColumn)) {
        await editor.fillField(columnName, value);
      }
      if (takesPhoto) {
        await editor.takePhoto('Photo');
      }
    });
  }

  /** Starts on Export, and leaves it. Resolves the shared file. */
  async finishExport(name) {
    await this.exportPage.nameInput.fill(name);
    await this.exportPage.startExport();
    const file = await this.exportPage.shareExport();
    await this.exportPage.closeSuccessSheet();
    await this.goBack();
    return file;
  }

  /** `content` is a choice's label. Resolves the shared file. */
  async exportHandOver(name, { content = 'Everything', area } = {}) {
    const exportContent = async () => {
      await this.chooseOption(content);
      return this.finishExport(name);
    };
    if (area === undefined) {
      await this.report.handOverButton.click();
      return exportContent();
    }
    return this.visitArea(area, async () => {
      await this.tree.chooseAction('Export this part');
      await this.chooseOption('Hand-over ZIP');
      return exportContent();
    });
  }

  /** Exports the plain ZIP, and resolves it as `readJobZip` does. */
  async exportJob(name = 'Plain') {
    await this.report.exportZipButton.click();
    return readJobZip(await this.finishExport(name));
  }

  /** Starts on any screen. Opens `file` from another app, and presses `actionLabel`. */
  async receiveHandOver(file, actionLabel) {
    await deliverIncomingFile(this.page, file);
    await this.pressButton(actionLabel);
  }

  async mergeHandOver(file) {
    await this.receiveHandOver(file, 'Preview merge');
    await this.preview.applyPreview();
  }

  /** Ends on Update from CSV. */
  startUpdate(csv) {
    return pickFiles(this.page, { name: 'Revision B.csv', content: csv }, () =>
      this.report.chooseTableAction(JOB_NAME, 'Update from CSV'),
    );
  }
}

/** Resolves the ZIP's `entries`, and the `records` of its Job.csv with the header. */
export const readJobZip = async file => {
  const entries = await readZip(file.content);
  const csv = entries[`${JOB_NAME}.csv`].toString();
  return { entries, records: Papa.parse(csv, { skipEmptyLines: true }).data };
};
