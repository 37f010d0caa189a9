import '../support/ComponentSetup';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import useDialogs from '../../src/Hooks/useDialogs';
import { showToast } from '../../src/Utils/Toasts';
import { OverlayWrapper, pressButton } from '../support/Overlays';

jest.useFakeTimers();

const PROMPT = { title: 'Rename', label: 'Name', initialValue: 'North' };

/** Returns a mock that receives the dialog's result. */
const openDialog = async (functionName, props) => {
  const { result } = renderHook(useDialogs, { wrapper: OverlayWrapper });
  const onResult = jest.fn();
  await act(async () => {
    result.current[functionName](props).then(onResult);
  });
  return onResult;
};

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('%s resolves confirmAction to %s', async (buttonName, expected) => {
  const onResult = await openDialog('confirmAction', {
    title: 'Delete row?',
    confirmLabel: 'Delete',
  });

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expected);
});

test('a dialog does not resolve during its closing animation', async () => {
  const onResult = await openDialog('showMessage', { title: 'Done' });

  await act(async () => fireEvent.press(screen.getByText('OK')));

  expect(onResult).not.toHaveBeenCalled();
});

test.each([
  ['hides a toast that has an action', { label: 'Undo', onPress: () => {} }, 0],
  ['keeps a toast that has no action', undefined, 1],
])('opening a dialog %s', async (_, action, expectedCount) => {
  const { result } = renderHook(useDialogs, { wrapper: OverlayWrapper });
  act(() => showToast({ title: 'Added 24 fibers', action }));

  await act(async () => {
    result.current.showMessage({ title: 'Done' });
  });

  expect(screen.queryAllByText('Added 24 fibers')).toHaveLength(expectedCount);
});

test('chooseOption resolves a falsy option value', async () => {
  const onResult = await openDialog('chooseOption', {
    title: 'Level',
    options: [{ value: 0, label: 'Top' }],
  });

  await pressButton('Top');

  expect(onResult).toHaveBeenCalledWith(0);
});

test('promptText resolves the trimmed text', async () => {
  const onResult = await openDialog('promptText', PROMPT);

  fireEvent.changeText(screen.getByLabelText('Name'), ' South ');
  await pressButton('Save');

  expect(onResult).toHaveBeenCalledWith('South');
});

test('promptText stays open on a validation error', async () => {
  const onResult = await openDialog('promptText', {
    ...PROMPT,
    validate: () => 'That name is taken.',
  });

  await pressButton('Save');

  expect(screen.getByText('That name is taken.')).toBeOnTheScreen();
  expect(onResult).not.toHaveBeenCalled();
});

test('promptText keeps edited text when its dismissal is declined', async () => {
  await openDialog('promptText', PROMPT);

  fireEvent.changeText(screen.getByLabelText('Name'), 'South');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('South');
});
