import { expect, openApp } from '../support';
import { answerDialog } from './Dialogs';
import { HierarchyPage } from './HierarchyPage';
import { NewReportPage } from './NewReportPage';
import { ReportPage } from './ReportPage';

const KEY_NAMES = { '-': 'Minus', '.': 'Decimal mark' };

/** The names of the keys that type `number`; the keypad supplies a leading zero. */
export const toKeyNames = number =>
  Array.from(number.replace(/^(-?)0\./, '$1.'), key => KEY_NAMES[key] ?? key);

export class ColumnRunPage {
  constructor(page) {
    this.page = page;
    this.position = page.getByTestId('run-position');
    this.currentRow = page.getByTestId('run-row');
    this.title = page.getByTestId('run-title');
    this.value = page.getByTestId('run-value');
    this.endCard = page.getByTestId('run-end');
    this.pad = page.getByTestId('run-pad');
    this.previousRow = this.getButton(/^Previous row/);
    this.nextRow = this.getButton(/^Next row/);
    this.quickKeys = page.getByLabel('Quick keys').getByRole('button');
    this.skipCheckbox = page.getByRole('checkbox', {
      name: 'Skip filled rows',
    });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getKey(name) {
    return this.pad.getByLabel(name, { exact: true });
  }

  /** Starts from the tree. */
  async open(columnName) {
    await this.getButton('Column run').click();
    await answerDialog(this.page, 'Column run', columnName);
    await expect(this.position).toBeVisible();
  }

  async pressKeys(...names) {
    for (const name of names) {
      await this.getKey(name).tap();
    }
  }

  /** Taps the quick key of `number` if it has one, or else types it and Next. */
  async enterNumber(number) {
    const quickKeyName = `Enter ${number}`;
    const hasQuickKey = await this.getKey(quickKeyName).isVisible();
    await this.pressKeys(
      ...(hasQuickKey ? [quickKeyName] : [...toKeyNames(number), 'Next']),
    );
  }

  async leave(buttonName = 'Back') {
    await this.getButton(buttonName).click();
    await expect(this.position).toHaveCount(0);
  }
}

/** Launches the app, and resolves the tree of a new splice sheet with one cable. */
export const openSpliceSheet = async (page, fiberCount) => {
  await openApp(page);
  await new NewReportPage(page).createReport({
    name: 'Harbour Road',
    template: 'Splice sheet',
  });
  await new ReportPage(page).openTable('Splices');
  const tree = new HierarchyPage(page);
  await tree.addFibers({
    location: { Closure: 'CL-1', Cable: 'Feeder' },
    fiberCount,
  });
  return tree;
};
