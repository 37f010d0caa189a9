import '../support/ComponentSetup';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as fieldCardModule from '../../src/Screens/RowEditor/Items/FieldCard';
import RowEditorScreen from '../../src/Screens/RowEditor/RowEditorScreen';
import { renderScreen } from '../support/RenderScreen';
import { launchTestApp, readTableValues, seedReport } from '../support/TestApp';

const AUTOSAVE_DELAY_MS = 500;
const LOSS_COLUMN = { name: 'Loss', type: 'number' };

let app;
let table;

beforeEach(() => jest.useFakeTimers());

const openEditor = async (
  columns = [LOSS_COLUMN],
  valueLists = [['9'], []],
) => {
  app = await launchTestApp();
  const seed = await seedReport(app, { columns, rows: valueLists });
  ({ table } = seed);
  return renderScreen(app.device, RowEditorScreen, {
    reportId: seed.report.id,
    tableId: table.id,
    rowId: seed.rows[0].id,
  });
};

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const getLossInput = () => screen.getByLabelText('Loss');

const typeLoss = text => {
  fireEvent(getLossInput(), 'focus');
  fireEvent.changeText(getLossInput(), text);
};

const blurLoss = () => act(async () => fireEvent(getLossInput(), 'blur'));

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: Date.now(),
  });
  await advanceTime(1);
};

const readLosses = async () =>
  (await readTableValues(app, table.id)).map(([loss]) => loss);

test('typing in a 200-column row renders one field', async () => {
  const otherColumns = Array.from({ length: 199 }, (_, index) => ({
    name: `Column ${index}`,
    type: ['text', 'number', 'date', 'choice', 'photo'][index % 5],
  }));
  const renderCard = jest.spyOn(fieldCardModule, 'default');
  await openEditor([LOSS_COLUMN, ...otherColumns]);
  renderCard.mockClear();

  typeLoss('0.02');
  await advanceTime(AUTOSAVE_DELAY_MS);

  const names = renderCard.mock.calls.map(([props]) => props.column.name);
  renderCard.mockRestore();
  expect(await readLosses()).toEqual(['0.02', '']);
  expect(new Set(names)).toEqual(new Set(['Loss']));
});

test('a 200-column row mounts only the fields near the viewport', async () => {
  await openEditor(
    Array.from({ length: 200 }, (_, index) => ({ name: `Column ${index}` })),
  );
  expect(screen.getAllByTestId(/^field-/).length).toBeLessThan(30);
});

describe('a number', () => {
  test.each(['-', '12,', '12,5'])(
    'typed as %j is not rewritten by its save',
    async text => {
      await openEditor();
      typeLoss(text);
      await advanceTime(AUTOSAVE_DELAY_MS);
      expect(screen.getByText('Saved')).toBeOnTheScreen();
      expect(getLossInput()).toHaveDisplayValue(text);
    },
  );

  test('shows its stored form after the input loses focus', async () => {
    await openEditor();
    typeLoss('12,5');
    await blurLoss();
    expect(getLossInput()).toHaveDisplayValue('12.5');
  });

  test('that is only a minus is an error after the input loses focus', async () => {
    await openEditor();
    typeLoss('-');
    expect(screen.queryByText(/^Not a number/)).toBeNull();
    await blurLoss();
    expect(screen.getByText(/^Not a number/)).toBeOnTheScreen();
  });
});

describe('the last keystroke is saved without the delay', () => {
  test('on going back', async () => {
    const { closeScreen } = await openEditor();
    typeLoss('1');
    await closeScreen();
    expect(await readLosses()).toEqual(['1', '']);
  });

  test('on opening the next row', async () => {
    await openEditor();
    typeLoss('1');
    await pressButton('Next row');
    expect(await readLosses()).toEqual(['1', '']);
  });

  test('on opening the camera', async () => {
    await openEditor([LOSS_COLUMN, { name: 'Photo', type: 'photo' }]);
    typeLoss('1');
    await pressButton('Camera');
    expect(await readLosses()).toEqual(['1', '']);
  });

  test('on going to the background', async () => {
    AppState.addEventListener.mockClear();
    await openEditor();
    typeLoss('1');
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('background'),
      ),
    );
    expect(await readLosses()).toEqual(['1', '']);
  });
});

test('a saved value stays on screen without another read', async () => {
  await openEditor();
  const { batch } = app.device.sql;
  jest.spyOn(app.device.sql, 'batch').mockImplementation(statements => {
    jest.spyOn(app.device.sql, 'query').mockReturnValue(new Promise(() => {}));
    return batch(statements);
  });
  typeLoss('1');
  await blurLoss();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(getLossInput()).toHaveDisplayValue('1');
});

test('an edit whose save failed is shown when the row is reopened', async () => {
  const { closeScreen, openScreen } = await openEditor();
  jest
    .spyOn(app.device.sql, 'batch')
    .mockRejectedValue(new Error('database or disk is full'));
  typeLoss('1');
  await closeScreen();
  await openScreen();
  expect(await readLosses()).toEqual(['9', '']);
  expect(getLossInput()).toHaveDisplayValue('1');
});

test('each visit to a field is one change record', async () => {
  await openEditor();
  typeLoss('1');
  await advanceTime(AUTOSAVE_DELAY_MS);
  typeLoss('12');
  await blurLoss();
  typeLoss('13');
  await blurLoss();
  expect(await app.device.sql.query('SELECT new_value FROM changes')).toEqual([
    { new_value: '12' },
    { new_value: '13' },
  ]);
});

test('an input that keeps its focus writes to the row on screen', async () => {
  await openEditor();
  typeLoss('1');
  await pressButton('Next row');
  expect(getLossInput()).toHaveDisplayValue('');
  fireEvent.changeText(getLossInput(), '2');
  await advanceTime(AUTOSAVE_DELAY_MS);
  expect(await readLosses()).toEqual(['1', '2']);
});

test('a double tap on the next arrow moves one row', async () => {
  await openEditor([LOSS_COLUMN], [[], [], []]);
  await pressButton('Next row');
  await advanceTime(100);
  await pressButton('Next row');
  expect(screen.getByText('Row 2 of 3')).toBeOnTheScreen();
});

test('N/A fills a column that allows it in one tap', async () => {
  await openEditor([{ ...LOSS_COLUMN, allowsNotApplicable: true }], [[]]);
  await pressButton('N/A');
  expect(await readLosses()).toEqual(['N/A']);
  expect(screen.getByLabelText('Filled')).toBeOnTheScreen();
});

test('a value outside the pass range is flagged and counts as filled', async () => {
  await openEditor([{ ...LOSS_COLUMN, rangeMax: 0.3 }], [['2.0']]);
  expect(screen.getByText('Out of range')).toBeOnTheScreen();
  expect(screen.getByLabelText('100%, complete')).toBeOnTheScreen();
});

test('a locked field offers no way to change it', async () => {
  await openEditor(
    [{ ...LOSS_COLUMN, isLocked: true, allowsNotApplicable: true }],
    [[]],
  );
  expect(getLossInput()).toHaveProp('readOnly', true);
  expect(screen.queryByRole('button', { name: /sign|N\/A/ })).toBeNull();
});

test('a row that was sent back shows its Redo note', async () => {
  const { closeScreen, openScreen } = await openEditor();
  await closeScreen();
  const [row] = await app.storage.loadRows(table);
  const review = { status: 'redo', note: 'Measure again' };
  await app.storage.runTransaction(transaction =>
    transaction.saveRows(table, [{ ...row, review }]),
  );
  await openScreen();
  expect(screen.getByText('Measure again')).toBeOnTheScreen();
});
