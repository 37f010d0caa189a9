import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import AppProvider from '../../src/Context/AppProvider';
import LaunchGate from '../../src/Controls/LaunchGate';
import { finishAnimations, OverlayWrapper } from './Overlays';

const Stack = createStackNavigator();
const BlankScreen = () => null;

/**
 * Renders one screen above a blank one, on `device`. Requires Jest's fake
 * timers. Resolves functions that close the screen and open it again.
 */
export const renderScreen = async (device, ScreenComponent, params) => {
  const navigationRef = createNavigationContainerRef();
  render(
    <AppProvider device={device}>
      <OverlayWrapper>
        <LaunchGate>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator
              screenOptions={{ headerShown: false, animation: 'none' }}
            >
              <Stack.Screen name="Blank" component={BlankScreen} />
              <Stack.Screen name="Camera" component={BlankScreen} />
              <Stack.Screen name="Subject" component={ScreenComponent} />
            </Stack.Navigator>
          </NavigationContainer>
        </LaunchGate>
      </OverlayWrapper>
    </AppProvider>,
  );

  const openScreen = async () => {
    await act(async () => navigationRef.navigate('Subject', params));
    await finishAnimations();
  };
  const closeScreen = () => act(async () => navigationRef.goBack());

  await finishAnimations();
  await openScreen();
  return { openScreen, closeScreen };
};
