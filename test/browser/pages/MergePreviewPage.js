import { expect } from '../support';

export class MergePreviewPage {
  constructor(page) {
    this.page = page;
    this.list = page.getByTestId('merge-list');
    this.items = page.getByTestId('merge-item');
    this.applyButton = this.getButton(/^Apply (merge|update)$/);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** `label` is "Added", "Changed" or "Conflicts". */
  showList(label) {
    return this.page.getByRole('radio', { name: label, exact: true }).click();
  }

  /** `name` is a side and its value, such as "On this phone: 0.1". */
  getSide(name) {
    return this.items.getByRole('radio', { name, exact: true });
  }

  /** Applies, and resolves once the screen has closed. */
  async applyPreview() {
    await this.applyButton.click();
    await expect(this.list).toHaveCount(0);
  }
}
