import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppProvider from './src/Context/AppProvider';
import OverlayProvider from './src/Context/OverlayProvider';
import ThemeProvider from './src/Context/ThemeProvider';
import AutosaveBanner from './src/Controls/AutosaveBanner';
import ErrorBoundary from './src/Controls/ErrorBoundary';
import LaunchGate from './src/Controls/LaunchGate';
import ToastHost from './src/Controls/ToastHost';
import RootStack from './src/RootStack';

const App = ({ device }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <AppProvider device={device}>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <AutosaveBanner>
              <ErrorBoundary>
                <OverlayProvider>
                  <LaunchGate>
                    <RootStack />
                  </LaunchGate>
                </OverlayProvider>
              </ErrorBoundary>
              <ToastHost />
            </AutosaveBanner>
          </ThemeProvider>
        </AppProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
