import { HomePage } from './pages/HomePage';
import { ReportPage } from './pages/ReportPage';
import { RowEditorPage } from './pages/RowEditorPage';
import { ColumnEditorPage } from './pages/ColumnEditorPage';
import { openImportedTable } from './pages/TableSetup';
import { expect, expectAccessible, restartApp, test } from './support';

const SHUFFLED_TABLE = {
  lines: [
    'Area,Cabinet,Point,Status',
    ',C0,P1,',
    'South,C9,Boîtier,Done',
    'North,C1,P3,Done',
    'south,C2,P4,',
    'South,C9,P5,',
  ],
  hierarchy: ['Area', 'Cabinet'],
  required: ['Status'],
};

const createLongTable = (rowCount, hierarchy) => ({
  lines: [
    'Area,Point,Status',
    ...Array.from({ length: rowCount }, (_, index) => `North,P${index + 1},`),
  ],
  hierarchy,
  required: ['Status'],
});

test('a chevron expands and collapses its node in place', async ({ page }) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.expandNodes('South', 'C9');
  await expect(tree.nodeNames).toHaveText([
    'South',
    'C9',
    'C2',
    'North',
    '(blank)',
  ]);
  await expect(tree.rowLabels).toHaveText(['Boîtier · Done', 'P5']);

  await tree.collapseNode('South');
  await expect(tree.nodeNames).toHaveText(['South', 'North', '(blank)']);
  await expectAccessible(page);
});

test('each way back goes up one level, and leaves only from the top', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.expandNodes('South');
  await tree.enterNodes('C9');
  await tree.getRow('P5').hover();

  await tree.swipeBack();
  await tree.expectLevel('South');
  await tree.goBack();
  await tree.expectLevel('All');
  await tree.goBack();
  await expect(new ReportPage(page).title).toBeVisible();
});

test('the breadcrumb of a node continued from Home leads up', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.enterNodes('South', 'C9');
  await restartApp(page);
  await new HomePage(page).continueButton.click();
  await tree.expectLevel('C9');

  await tree.breadcrumb.getByRole('button', { name: 'All' }).click();
  await expect(tree.getNode('North')).toBeVisible();
});

test('changing the hierarchy from a node returns to the top', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.enterNodes('South', 'C9');
  await tree.chooseAction('Columns');
  const columnEditor = new ColumnEditorPage(page);
  await columnEditor.setInHierarchy('Area', false);
  await columnEditor.save();

  await tree.expectLevel('All');
  await expect(tree.nodeNames).toHaveText(['C0', 'C9', 'C1', 'C2']);
});

test('search ignores accents, shows paths and widens to the table', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.enterNodes('North');
  await tree.searchRows('BOITIER');
  await tree.getButton('Search the whole table').click();
  await expect(tree.rows).toHaveText([/^South › C9Boîtier/]);
});

test('Incomplete only hides complete nodes and rows on each level', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.toggleIncompleteOnly();
  await expect(tree.nodeNames).toHaveText(['South', '(blank)']);
  await tree.enterNodes('South', 'C9');
  await expect(tree.rowLabels).toHaveText(['P5']);
});

test('a double tap on + adds one row under the node and opens it', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.enterNodes('South', 'C9');
  await tree.getButton('Add row').dblclick();
  const editor = new RowEditorPage(page);
  await editor.fillField('Point', 'P6');
  await editor.goBack();
  await expect(tree.rowLabels).toHaveText(['Boîtier · Done', 'P5', 'P6']);
});

test('an edit shows at the end of a node of 10,000 that stays expanded and scrolled', async ({
  page,
}) => {
  const tree = await openImportedTable(
    page,
    createLongTable(10000, ['Area', 'Point']),
  );
  await tree.expandNodes('North');
  await tree.scrollToEnd(tree.getNode('P10000'));
  await tree.expandNodes('P9998');
  await tree.openRow('Row in P9998');
  const editor = new RowEditorPage(page);
  await editor.fillField('Status', 'Done');
  await editor.goBack();

  await expect(tree.getRow('Done')).toBeInViewport();
  await tree.expectBadge('P9998', '100%, complete');
});

test('a node names the level of the children that it counts', async ({
  page,
}) => {
  const tree = await openImportedTable(page, SHUFFLED_TABLE);
  await tree.expandNodes('South');
  await expect(tree.getNode('South')).toContainText('2 × Cabinet');
  await expect(tree.getNode('C9')).toContainText('2 rows');
});
