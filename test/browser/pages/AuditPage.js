import { expect } from '../support';

/** Problems, Photos, History, the review sheet and the overview's progress. */
export class AuditPage {
  constructor(page) {
    // Role locators skip the screens below, which are hidden from accessibility.
    const getItems = testId =>
      page.getByRole('button').and(page.getByTestId(testId));
    this.page = page;
    this.problems = getItems('problem');
    this.historyEntries = getItems('history-entry');
    this.nodeProgress = getItems('node-progress');
    this.exportProblems = getItems('export-problems');
    this.photoTiles = page.getByTestId('photo-tile');
    this.viewer = page.getByTestId('media-frame');
    this.reviewSheet = page.getByRole('dialog', { name: 'Review' });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Opens 'Problems', 'Photos' or 'History' from the report overview. */
  async openScreen(title) {
    await this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .click();
    await this.expectScreen(title);
  }

  expectScreen(title) {
    return expect(this.page.getByRole('heading').first()).toHaveText(title);
  }

  async goBackTo(title) {
    await this.getButton('Back').click();
    await this.expectScreen(title);
  }

  selectRadio(name) {
    return this.page.getByRole('radio', { name }).click();
  }

  /** `countsByLabel` maps the name of a problem kind to its count. */
  async expectProblemCounts(countsByLabel) {
    const kinds = this.page.getByRole('radiogroup', {
      name: 'Kind of problem',
    });
    for (const [label, count] of Object.entries(countsByLabel)) {
      await expect(
        kinds.getByLabel(`${label}: ${count}`, { exact: true }),
      ).toBeVisible();
    }
  }

  /** Fills the open review sheet, and presses `actionLabel`. */
  async submitReview({ mark, note }, actionLabel) {
    await this.reviewSheet.getByRole('radio', { name: mark }).click();
    if (note !== undefined) {
      await this.reviewSheet.getByRole('textbox').fill(note);
    }
    await this.getButton(actionLabel).click();
    await expect(this.reviewSheet).toHaveCount(0);
  }

  async swipeToNextPhoto() {
    const { width, height } = this.page.viewportSize();
    // Hovering waits for the end of the screen's transition.
    await this.getButton('Next photo').hover();
    await this.page.mouse.move(width - 30, height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(30, height / 2, { steps: 10 });
    await this.page.mouse.up();
  }
}
