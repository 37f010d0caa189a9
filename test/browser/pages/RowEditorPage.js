import { expect, pickFiles } from '../support';
import { CameraPage } from './CameraPage';
import { answerDialog } from './Dialogs';

// A longer press keeps two consecutive clicks from being one double tap.
const SINGLE_TAP = { delay: 260 };
const SCROLL_STEP = 600;

export class RowEditorPage {
  constructor(page) {
    this.page = page;
    this.header = page.getByTestId('row-header');
    this.fields = page.getByTestId('row-fields');
    this.savedToast = page.getByRole('status').filter({ hasText: /Saved$/ });
  }

  getButton(name, scope = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  /** The card of a column. Fields far outside the viewport are not mounted. */
  getField(columnName) {
    return this.page.getByTestId(`field-${columnName}`);
  }

  /** The text box or list of a text, number or choice column. */
  getInput(columnName) {
    return this.getField(columnName).getByLabel(columnName, { exact: true });
  }

  getFilledMark(columnName) {
    return this.getField(columnName).getByRole('img', { name: 'Filled' });
  }

  getThumbnail(fileName) {
    return this.getButton(fileName);
  }

  async scrollToField(columnName) {
    const field = this.getField(columnName);
    await expect(this.fields.getByTestId(/^field-/).first()).toBeVisible();
    await expect(async () => {
      if ((await field.count()) === 0) {
        await this.fields.evaluate((list, step) => {
          const previousTop = list.scrollTop;
          list.scrollTop += step;
          if (list.scrollTop === previousTop) {
            list.scrollTop = 0;
          }
        }, SCROLL_STEP);
      }
      await expect(field).toBeAttached({ timeout: 300 });
    }).toPass({ intervals: [0] });
    return field;
  }

  async fillField(columnName, text) {
    await this.scrollToField(columnName);
    await this.getInput(columnName).fill(text);
  }

  async selectChoice(columnName, choice) {
    await this.scrollToField(columnName);
    await this.getInput(columnName).selectOption({ label: choice });
  }

  /** `buttonName` is a string, or a pattern such as /^Same as previous/. */
  async pressFieldButton(columnName, buttonName) {
    const field = await this.scrollToField(columnName);
    await this.getButton(buttonName, field).click(SINGLE_TAP);
  }

  async openDatePicker(columnName) {
    const field = await this.scrollToField(columnName);
    await field.getByRole('button', { name: `${columnName}: ` }).click();
    return this.page.getByRole('dialog', { name: columnName });
  }

  async pickDate(columnName, date) {
    const sheet = await this.openDatePicker(columnName);
    await sheet.getByLabel('Date picker').fill(date);
    await this.getButton('Set date', sheet).click();
    await expect(sheet).toBeHidden();
  }

  async openCamera(columnName) {
    await this.pressFieldButton(columnName, 'Camera');
    return new CameraPage(this.page);
  }

  async takePhoto(columnName) {
    const camera = await this.openCamera(columnName);
    await camera.capturePhoto();
    await camera.keepPhoto();
  }

  addGalleryPhotos(columnName, files) {
    return pickFiles(this.page, files, () =>
      this.pressFieldButton(columnName, 'Gallery'),
    );
  }

  /** Waits until the editor shows row `rowNumber` of its `siblingCount`. */
  expectPosition(rowNumber, siblingCount) {
    return expect(
      this.page.getByText(`Row ${rowNumber} of ${siblingCount}`, {
        exact: true,
      }),
    ).toBeVisible();
  }

  async pressArrow(name) {
    const position = this.page.getByText(/^Row [\d,]+ of [\d,]+$/);
    const previousText = await position.textContent();
    await this.getButton(name).click(SINGLE_TAP);
    await expect(position).not.toHaveText(previousText);
  }

  openNextRow() {
    return this.pressArrow('Next row');
  }

  openPreviousRow() {
    return this.pressArrow('Previous row');
  }

  openNextMissing() {
    return this.getButton('Next missing').click(SINGLE_TAP);
  }

  async pressAndConfirm(buttonName, confirmLabel) {
    await this.getButton(buttonName).click();
    const dialog = this.page.getByRole('dialog');
    await this.getButton(confirmLabel, dialog).click();
    await expect(dialog).toBeHidden();
  }

  undoLastChange() {
    return this.pressAndConfirm('Undo last change', 'Undo');
  }

  async chooseAction(label) {
    await this.getButton('Row actions').click();
    await this.getButton(label, this.page.getByRole('dialog')).click();
    await expect(this.getButton('Delete row')).toHaveCount(0);
  }

  async deleteRow() {
    await this.chooseAction('Delete row');
    await answerDialog(this.page, 'Delete this row?', 'Delete');
  }

  /** Leaving the editor also saves its queued edits. */
  async goBack() {
    await this.getButton('Back').click();
    await expect(this.header).toHaveCount(0);
  }
}
