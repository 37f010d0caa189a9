import { expect } from '@playwright/test';

/** The tree. Its locators see only the level on top of the stack. */
export class HierarchyPage {
  constructor(page) {
    this.page = page;
    // Role locators skip the levels below, which are hidden from accessibility.
    this.nodes = page.getByRole('button').and(page.getByTestId('tree-node'));
    this.rows = page.getByRole('button').and(page.getByTestId('tree-row'));
    this.nodeNames = this.nodes.getByTestId('node-name');
    this.rowLabels = this.rows.getByTestId('row-label');
    this.breadcrumb = page.getByRole('navigation', { name: 'Breadcrumb' });
    this.searchField = page.getByRole('searchbox', { name: 'Search rows' });
    this.list = page
      .getByTestId('tree-list')
      .filter({ has: page.getByRole('checkbox') });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getNode(name) {
    return this.nodes.filter({
      has: this.page.getByTestId('node-name').getByText(name, { exact: true }),
    });
  }

  /** `label` is a substring of the row's label, or a RegExp. */
  getRow(label) {
    return this.rows.filter({
      has: this.page.getByTestId('row-label').filter({ hasText: label }),
    });
  }

  /** `description` is the badge's accessible name, such as "50%, partial". */
  async expectBadge(nodeName, description) {
    await expect(
      this.getNode(nodeName).getByRole('img', {
        name: description,
        exact: true,
      }),
    ).toBeVisible();
  }

  /** Waits for the level of the node `name`; "All" is the top. */
  async expectLevel(name) {
    await expect(this.breadcrumb.locator('[dir]').last()).toHaveText(name);
  }

  async expandNodes(...names) {
    for (const name of names) {
      const button = this.getButton(`Expand ${name}`);
      await button.hover();
      const collapsedText = await this.list.textContent();
      await button.click();
      // The children load after the tap, and move every item below them.
      await expect(this.list).not.toHaveText(collapsedText);
    }
  }

  async collapseNode(name) {
    await this.getButton(`Collapse ${name}`).click();
  }

  async enterNodes(...names) {
    for (const name of names) {
      await this.getNode(name).click();
      await this.expectLevel(name);
    }
  }

  async openRow(label) {
    await this.getRow(label).click();
  }

  async goBack() {
    await this.getButton('Back').click();
  }

  async swipeBack() {
    const { x, y, height } = await this.list.boundingBox();
    await this.page.mouse.move(x + 60, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 260, y + height / 2, { steps: 8 });
    await this.page.mouse.up();
  }

  async searchRows(query) {
    await this.searchField.fill(query);
  }

  async toggleIncompleteOnly() {
    await this.page.getByRole('checkbox', { name: 'Incomplete only' }).click();
  }

  /** Scrolls to the list's end, as often as it grows, until `locator` shows. */
  async scrollToEnd(locator) {
    await expect(async () => {
      await this.list.evaluate(element => {
        element.scrollTop = element.scrollHeight;
      });
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
  }

  async addRow() {
    await this.getButton('Add row').click();
  }

  async openNextMissing() {
    await this.getButton('Next missing').click();
  }

  async chooseAction(name) {
    await this.getButton('More actions').click();
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  /** Resolves the Fill sheet, with `columnName` chosen. */
  async openFill(columnName) {
    await this.chooseAction('Fill a column');
    const sheet = this.page.getByRole('dialog', { name: 'Fill a column' });
    await sheet
      .getByRole('combobox', { name: 'Column' })
      .selectOption({ label: columnName });
    return sheet;
  }

  /** `location` maps the names of the hierarchy columns that are asked for to values. */
  async addFibers({
    location = {},
    fiberCount,
    fibersPerTube = 12,
    scheme = 'TIA-598',
  }) {
    await this.chooseAction('Add fibers');
    const values = {
      ...location,
      'Fiber count': fiberCount,
      'Fibers per tube': fibersPerTube,
    };
    for (const [name, value] of Object.entries(values)) {
      await this.page
        .getByRole('textbox', { name, exact: true })
        .fill(String(value));
    }
    await this.page.getByRole('radio', { name: scheme }).click();
    await this.getButton(/^Add [\d,]+ fiber/).click();
    await expect(this.breadcrumb).toBeVisible();
  }

  /** Confirms the undo whose dialog contains `expectedText`. */
  async undoLastChange(expectedText) {
    await this.getButton('Undo last change').click();
    const dialog = this.page.getByRole('dialog', { name: /^Undo / });
    await expect(dialog).toContainText(expectedText);
    await dialog.getByRole('button', { name: 'Undo' }).click();
    await expect(dialog).toBeHidden();
  }
}
