import '../support/ComponentSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import ColumnRunScreen from '../../src/Screens/ColumnRun/ColumnRunScreen';
import { renderScreen } from '../support/RenderScreen';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

beforeEach(() => jest.useFakeTimers());

/** Resolves a function that reads the column's stored values. */
const openRun = async type => {
  const app = await launchTestApp();
  const { table } = await seedReport(app, {
    columns: [{ name: 'Reading', type }],
    rows: [[], [], []],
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
