import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createStackNavigator,
  TransitionPresets,
} from '@react-navigation/stack';
import { useMemo } from 'react';
import useTheme from './Hooks/useTheme';
import ExportScreen from './Screens/Export/ExportScreen';
import FilesScreen from './Screens/Files/FilesScreen';
import HomeScreen from './Screens/Home/HomeScreen';
import ImportScreen from './Screens/Import/ImportScreen';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  ...TransitionPresets.SlideFromRightIOS,
  headerShown: false,
  gestureEnabled: true,
  // Bounds each screen to the window, so that its lists scroll inside it.
  cardStyle: { flex: 1 },
};

const RootStack = () => {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Files" component={FilesScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
