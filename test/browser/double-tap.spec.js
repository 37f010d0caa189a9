import { openImportedRow } from './pages/Flows';
import { openImportedTable } from './pages/TableSetup';
import { expect, test } from './support';

/**
 * Taps the center of `locator`, then whatever React has rendered there. No timer
 * runs between the taps, so the result does not depend on the machine's load.
 */
const doubleTap = async locator => {
  await locator.hover();
  await locator.evaluate(async element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const createClick = () => new MouseEvent('click', { bubbles: true });
    for (const click of [createClick(), createClick()]) {
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        .dispatchEvent(click);
      await Promise.resolve();
    }
  });
};

test('a double tap on Back goes up one level', async ({ page }) => {
  const tree = await openImportedTable(page, {
    lines: ['Area,Cabinet,Fiber', 'North,C1,F1'],
    hierarchy: ['Area', 'Cabinet'],
  });
  await tree.enterNodes('North', 'C1');

  await doubleTap(tree.getButton('Back'));

  await tree.getNode('C1').hover();
  await tree.expectLevel('North');
});

test('a double tap on the sign key changes the sign once', async ({ page }) => {
  const editor = await openImportedRow(page, { csv: 'Name,Light\nF1,19.4\n' });

  await doubleTap(editor.getButton('Change sign of Light'));

  await expect(editor.getInput('Light')).toHaveValue('-19.4');
});
