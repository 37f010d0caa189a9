import '../support/ComponentSetup';
import { act, renderHook, screen } from '@testing-library/react-native';
import { AppError } from '../../src/Core/AppError';
import useTask from '../../src/Hooks/useTask';
import {
  finishAnimations,
  OverlayWrapper,
  pressButton,
} from '../support/Overlays';

jest.useFakeTimers();

/** Returns `startTask(work)`, which resolves a mock that receives the outcome. */
const renderTaskHook = () => {
  const { result } = renderHook(useTask, { wrapper: OverlayWrapper });
  return async work => {
    const onOutcome = jest.fn();
    await act(async () => {
      result.current({ title: 'Exporting' }, work).then(onOutcome);
    });
    return onOutcome;
  };
};

const runUntilAborted = ({ signal, onProgress }) =>
  new Promise((_resolve, reject) => {
    onProgress(0.4);
    signal.addEventListener('abort', () => reject(new AppError('cancelled')));
  });

test('resolves the result of the work', async () => {
  const startTask = renderTaskHook();

  const onOutcome = await startTask(async () => 7);

  expect(onOutcome).toHaveBeenCalledWith({ isDone: true, result: 7 });
});

test('ignores a call while a task is running', async () => {
  const startTask = renderTaskHook();
  const secondWork = jest.fn();

  await startTask(runUntilAborted);
  await startTask(secondWork);

  expect(secondWork).not.toHaveBeenCalled();
});

test('shows progress only after a delay', async () => {
  const startTask = renderTaskHook();

  await startTask(runUntilAborted);
  expect(screen.queryByText('40%')).toBeNull();

  await finishAnimations();
  expect(screen.getByText('40%')).toBeOnTheScreen();
});

test('Cancel ends the task without a message', async () => {
  const startTask = renderTaskHook();
  const onOutcome = await startTask(runUntilAborted);
  await finishAnimations();

  await pressButton('Cancel');

  expect(onOutcome).toHaveBeenCalledWith(
    expect.objectContaining({ isDone: false }),
  );
  expect(screen.queryByText(/Cancel/)).toBeNull();
});

test('reports a short error in a toast', async () => {
  const startTask = renderTaskHook();

  await startTask(() => Promise.reject(new AppError('storageFull')));

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.queryByTestId('overlay-layer')).toBeNull();
});

test('reports a long error in a sheet', async () => {
  const startTask = renderTaskHook();

  await startTask(() => Promise.reject(new AppError('databaseTooNew')));

  expect(
    screen.getByRole('heading', { name: 'Update Splicebook' }),
  ).toBeOnTheScreen();
});
