import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import OverlayProvider from '../../src/Context/OverlayProvider';
import ToastHost from '../../src/Controls/ToastHost';

export const OverlayWrapper = ({ children }) => (
  <GestureHandlerRootView>
    <OverlayProvider>{children}</OverlayProvider>
    <ToastHost />
  </GestureHandlerRootView>
);

/** Advances Jest's fake timers past any sheet animation. */
export const finishAnimations = () =>
  act(() => jest.advanceTimersByTimeAsync(500));

export const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
};
