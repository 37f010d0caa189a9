/** Presses a button of the dialog named `title`, and waits until it has closed. */
export const answerDialog = async (page, title, buttonLabel) => {
  const dialog = page.getByRole('dialog', { name: title, exact: true });
  await dialog.getByRole('button', { name: buttonLabel, exact: true }).click();
  await dialog.waitFor({ state: 'detached' });
};

export const submitPrompt = async (page, title, text) => {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('textbox')
    .fill(text);
  await answerDialog(page, title, 'Save');
};
