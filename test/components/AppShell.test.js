import '../support/ComponentSetup';
import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import Toast from 'react-native-toast-message';
import { Provider } from 'react-redux';
import AppProvider from '../../src/Context/AppProvider';
import OverlayProvider from '../../src/Context/OverlayProvider';
import AutosaveBanner from '../../src/Controls/AutosaveBanner';
import ErrorBoundary from '../../src/Controls/ErrorBoundary';
import LaunchGate from '../../src/Controls/LaunchGate';
import { createTestDevice } from '../support/TestDevice';

const findText = text => screen.findByText(text, {}, { timeout: 30000 });

test('LaunchGate retries after the database fails to open', async () => {
  const device = createTestDevice();
  jest
    .spyOn(device.sql, 'query')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  render(
    <AppProvider device={device}>
      <OverlayProvider>
        <LaunchGate>
          <Text>Reports</Text>
        </LaunchGate>
      </OverlayProvider>
    </AppProvider>,
  );

  fireEvent.press(await findText('Try again'));

  expect(await findText('Reports')).toBeOnTheScreen();
});

test('ErrorBoundary remounts its children after a render error', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  const Child = () => {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Reports</Text>;
  };
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  shouldThrow = false;
  fireEvent.press(screen.getByText('Back to reports'));

  expect(screen.getByText('Reports')).toBeOnTheScreen();
});

test.each([
  [{ kind: 'storageFull' }, 1],
  [null, 0],
])('autosave error %j renders %d banners', (error, expectedCount) => {
  const store = configureStore({ reducer: () => ({ autosave: { error } }) });

  render(
    <Provider store={store}>
      <AutosaveBanner />
    </Provider>,
  );

  expect(screen.queryAllByText('Changes not saved yet')).toHaveLength(
    expectedCount,
  );
});

test('a discarded edit is reported with its value', () => {
  const showToast = jest.spyOn(Toast, 'show');
  const discardedEdit = { value: '0.25', errorKind: 'columnLocked' };
  const store = configureStore({
    reducer: () => ({ autosave: { error: null, discardedEdit } }),
  });

  render(
    <Provider store={store}>
      <AutosaveBanner />
    </Provider>,
  );

  expect(showToast.mock.calls[0][0].text2).toBe(
    'Its field was locked. The value was “0.25”.',
  );
});
