import '../support/ComponentSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as touchableModule from '../../src/Controls/Touchable';
import ColumnRunScreen from '../../src/Screens/ColumnRun/ColumnRunScreen';
import { renderScreen } from '../support/RenderScreen';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

beforeEach(() => jest.useFakeTimers());

/** Resolves a function that reads the column's stored values. */
const openRun = async (type, rowCount = 3) => {
  const app = await launchTestApp();
  const { table } = await seedReport(app, {
    columns: [{ name: 'Reading', type }],
    rows: Array.from({ length: rowCount }, () => []),
  });
  await renderScreen(app.device, ColumnRunScreen, {
    reportId: table.reportId,
    tableId: table.id,
    columnId: table.columns[0].id,
  });
  return async () => {
    await act(() => jest.advanceTimersByTimeAsync(1));
    return (await readTableValues(app, table.id)).flat();
  };
};

/** Presses all the keys before React can render between them. */
const pressKeys = (...labels) => {
  const keys = labels.map(label => screen.getByLabelText(label));
  return act(async () =>
    keys.forEach(key => fireEvent.press(key, { timeStamp: 0 })),
  );
};

/** Presses the key `label`, and resolves the labels of the controls that rendered. */
const listRenderedControls = async label => {
  const renderTouchable = jest.spyOn(touchableModule, 'default');
  await openRun('number', 5);
  await pressKeys('1', 'Next');
  renderTouchable.mockClear();
  await pressKeys(label);
  const labels = renderTouchable.mock.calls.map(
    ([props]) => props['aria-label'].split(':')[0],
  );
  renderTouchable.mockRestore();
  return [...new Set(labels)];
};

test('a digit renders neither a key nor a neighboring row', async () => {
  expect(await listRenderedControls('2')).toEqual([]);
});

test('a repeated quick key renders the neighboring rows and no key', async () => {
  expect(await listRenderedControls('Enter 1')).toEqual([
    'Previous row',
    'Next row',
  ]);
});

test('a repeated key counts each time, even within one render', async () => {
  const readValues = await openRun('number');
  await pressKeys('1', '1', 'Next', 'Next', '2', '2', 'Next');
  expect(await readValues()).toEqual(['11', '', '22']);
});

test('going to the background saves a number that is still being typed', async () => {
  AppState.addEventListener.mockClear();
  const readValues = await openRun('number');
  await pressKeys('Decimal mark', '4');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  expect(await readValues()).toEqual(['0.4', '', '']);
});

test('the next key of the keyboard empties the same input for the next row', async () => {
  await openRun('text');
  const input = screen.getByLabelText('Reading');
  await act(async () => fireEvent.changeText(input, 'Tray 1'));
  await act(async () => fireEvent(input, 'submitEditing'));
  expect(input).toHaveDisplayValue('');
  expect(screen.getByLabelText(/^Previous row: .*Tray 1/)).toBeOnTheScreen();
});
