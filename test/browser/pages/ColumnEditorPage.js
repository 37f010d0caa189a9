import { expect } from '@playwright/test';

/** The column editor of Import CSV, New report and Columns. */
export class ColumnEditorPage {
  constructor(page) {
    this.page = page;
    this.addButton = page.getByRole('button', { name: 'Add column' });
    this.saveButton = page.getByRole('button', { name: 'Save', exact: true });
    this.searchField = page.getByRole('searchbox', { name: 'Find a column' });
    this.sheet = page.getByRole('dialog', { name: 'Column settings' });
  }

  getCard(name) {
    return this.page.getByRole('group', {
      name: `Column ${name}`,
      exact: true,
    });
  }

  /** Resolves the card. A long list mounts it only once it is searched for. */
  async findCard(name) {
    await this.addButton.waitFor();
    if (await this.searchField.isVisible()) {
      await this.searchField.fill(name);
    } else {
      await this.addButton.evaluate(element => element.scrollIntoView());
    }
    return this.getCard(name);
  }

  async setToggle(name, toggleLabel, isChecked) {
    const card = await this.findCard(name);
    const toggle = card.getByRole('checkbox', { name: toggleLabel });
    if ((await toggle.isChecked()) !== isChecked) {
      await toggle.click();
    }
    await expect(toggle).toBeChecked({ checked: isChecked });
  }

  setRequired(name, isRequired = true) {
    return this.setToggle(name, `${name} required`, isRequired);
  }

  /** A column joins the hierarchy as its lowest level. */
  setInHierarchy(name, isInHierarchy = true) {
    return this.setToggle(name, `${name} in hierarchy`, isInHierarchy);
  }

  /** `typeLabel` is 'Text', 'Number', 'Date', 'Choice' or 'Photo'. */
  async setType(name, typeLabel) {
    const card = await this.findCard(name);
    await card.getByRole('button', { name: `${name} type` }).click();
    await this.page
      .getByRole('dialog', { name: `Type of ${name}` })
      .getByRole('button', { name: typeLabel })
      .click();
    await this.page
      .getByLabel(`${name} type: ${typeLabel}`, { exact: true })
      .waitFor();
  }

  async openSettings(name) {
    const card = await this.findCard(name);
    await card.getByRole('button', { name: `Edit ${name}` }).click();
  }

  async closeSettings() {
    await this.sheet.getByRole('button', { name: 'Done', exact: true }).click();
    await this.sheet.waitFor({ state: 'detached' });
  }

  /** Applies the given settings in the open sheet, and closes it. */
  async submitSettings({
    name,
    type,
    choices = [],
    unit,
    rangeMin,
    rangeMax,
    switches = [],
    level,
  }) {
    const getTextbox = label =>
      this.sheet.getByRole('textbox', { name: label });
    const getRadio = label =>
      this.sheet.getByRole('radio', { name: label, exact: true });

    if (type !== undefined) {
      await getRadio(type).click();
    }
    for (const [label, text] of [
      ['Column name', name],
      ['Unit', unit],
      ['Lowest pass', rangeMin],
      ['Highest pass', rangeMax],
    ]) {
      if (text !== undefined) {
        await getTextbox(label).fill(text);
      }
    }
    for (const choice of choices) {
      await getTextbox('New choice').fill(choice);
      await getTextbox('New choice').press('Enter');
    }
    for (const label of switches) {
      await this.sheet.getByRole('switch', { name: label }).click();
    }
    if (level !== undefined) {
      await getRadio(String(level)).click();
    }
    await this.closeSettings();
  }

  /** `settings.switches` toggles 'Required', 'Allow N/A' or 'Locked'. */
  async addColumn(settings) {
    await this.addButton.click();
    await this.submitSettings(settings);
  }

  async editColumn(name, settings) {
    await this.openSettings(name);
    await this.submitSettings(settings);
  }

  async deleteColumn(name) {
    await this.openSettings(name);
    await this.sheet.getByRole('button', { name: 'Delete column' }).click();
  }

  async save() {
    await this.saveButton.click();
  }
}
