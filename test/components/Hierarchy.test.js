import '../support/ComponentSetup';
import { screen } from '@testing-library/react-native';
import HierarchyScreen from '../../src/Screens/Hierarchy/HierarchyScreen';
import { pressButton } from '../support/Overlays';
import { renderScreen } from '../support/RenderScreen';
import { launchTestApp, seedReport } from '../support/TestApp';

beforeEach(() => jest.useFakeTimers());

/** Renders an expanded node with two rows, which both have `rowFields`. */
const renderRows = async rowFields => {
  const app = await launchTestApp();
  const { report, table, rows } = await seedReport(app, {
    columns: [
      { name: 'Cabinet', hierarchyLevel: 0 },
      { name: 'Loss', type: 'number', rangeMax: 0.3 },
    ],
    rows: [['C1'], ['C1']],
  });
  await app.storage.runTransaction(transaction =>
    transaction.saveRows(
      table,
      rows.map(row => ({ ...row, ...rowFields })),
    ),
  );
  await renderScreen(app.device, HierarchyScreen, {
    reportId: report.id,
    tableId: table.id,
  });
  await screen.findByText('C1');
  await pressButton('Expand C1');
};

test.each([
  ['Out of range', { values: ['C1', '2.0'] }],
  ['Invalid', { values: ['C1', 'abc'] }],
  ['Redo', { review: { status: 'redo', note: '' } }],
  ['Approved', { review: { status: 'approved', note: '' } }],
])(
  '%s is flagged on each row and counted on their node',
  async (label, rowFields) => {
    await renderRows(rowFields);
    expect(screen.getAllByText(label)).toHaveLength(2);
    expect(screen.getByText(`2 ${label.toLowerCase()}`)).toBeOnTheScreen();
  },
);

test('a Redo row shows its note', async () => {
  await renderRows({ review: { status: 'redo', note: 'Tray is cracked' } });
  expect(screen.getAllByText('Tray is cracked')).toHaveLength(2);
});

test('a row that the design no longer has says so', async () => {
  await renderRows({ isGoneFromDesign: true });
  expect(screen.getAllByText('Not in design')).toHaveLength(2);
});
