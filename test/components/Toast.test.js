import '../support/ComponentSetup';
import { act, render, screen } from '@testing-library/react-native';
import ToastHost from '../../src/Controls/ToastHost';
import { showToast } from '../../src/Utils/Toasts';

jest.useFakeTimers();

test('the action button stays the responder when the touch moves', () => {
  render(<ToastHost />);

  act(() =>
    showToast({
      title: 'Row deleted',
      action: { label: 'Undo', onPress: jest.fn() },
    }),
  );

  const button = screen.getByRole('button', { name: 'Undo' });
  expect(button.props.onResponderTerminationRequest()).toBe(false);
});
