import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import {
  createStackNavigator,
  TransitionPresets,
} from '@react-navigation/stack';
import { useMemo } from 'react';
import DoubleTapBlocker from './Controls/DoubleTapBlocker';
import IncomingFileHost from './Controls/IncomingFileHost';
import useTheme from './Hooks/useTheme';
import ExportScreen from './Screens/Export/ExportScreen';
import FilesScreen from './Screens/Files/FilesScreen';
import ColumnsScreen from './Screens/Columns/ColumnsScreen';
import ColumnRunScreen from './Screens/ColumnRun/ColumnRunScreen';
import AddFibersScreen from './Screens/AddFibers/AddFibersScreen';
import HierarchyScreen from './Screens/Hierarchy/HierarchyScreen';
import HomeScreen from './Screens/Home/HomeScreen';
import ImportScreen from './Screens/Import/ImportScreen';
import HandOverScreen from './Screens/HandOver/HandOverScreen';
import MergePreviewScreen from './Screens/MergePreview/MergePreviewScreen';
import UpdateCsvScreen from './Screens/UpdateCsv/UpdateCsvScreen';
import NewReportScreen from './Screens/NewReport/NewReportScreen';
import HistoryScreen from './Screens/History/HistoryScreen';
import PhotoReviewScreen from './Screens/Photos/PhotoReviewScreen';
import PhotosScreen from './Screens/Photos/PhotosScreen';
import ProblemsScreen from './Screens/Problems/ProblemsScreen';
import ReportScreen from './Screens/Report/ReportScreen';
import SettingsScreen from './Screens/Settings/SettingsScreen';
import CameraScreen from './Screens/Camera/CameraScreen';
import PhotoViewerScreen from './Screens/PhotoViewer/PhotoViewerScreen';
import RowEditorScreen from './Screens/RowEditor/RowEditorScreen';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  ...TransitionPresets.SlideFromRightIOS,
  headerShown: false,
  gestureEnabled: true,
  // Bounds each screen to the window, so that its lists scroll inside it.
  cardStyle: { flex: 1 },
};

// A swipe must not discard a capture, and in the viewer it changes the photo.
const MEDIA_SCREEN_OPTIONS = { gestureEnabled: false };

// The back swipe would cancel a sliding tap on a key at the left edge.
const KEYPAD_SCREEN_OPTIONS = { gestureEnabled: false };

const ScreenLayout = ({ children }) => {
  const isFocused = useIsFocused();

  return (
    <>
      {children}
      <DoubleTapBlocker isParentActive={isFocused} />
    </>
  );
};

const renderScreenLayout = ({ children }) => (
  <ScreenLayout>{children}</ScreenLayout>
);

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
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Files" component={FilesScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="HandOver" component={HandOverScreen} />
        <Stack.Screen name="MergePreview" component={MergePreviewScreen} />
        <Stack.Screen name="UpdateCsv" component={UpdateCsvScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="NewReport" component={NewReportScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Columns" component={ColumnsScreen} />
        <Stack.Screen name="Hierarchy" component={HierarchyScreen} />
        <Stack.Screen
          name="ColumnRun"
          component={ColumnRunScreen}
          options={KEYPAD_SCREEN_OPTIONS}
        />
        <Stack.Screen name="AddFibers" component={AddFibersScreen} />
        <Stack.Screen name="RowEditor" component={RowEditorScreen} />
        <Stack.Screen
          name="Camera"
          component={CameraScreen}
          options={MEDIA_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={MEDIA_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name="PhotoReview"
          component={PhotoReviewScreen}
          options={MEDIA_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Photos" component={PhotosScreen} />
        <Stack.Screen name="Problems" component={ProblemsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
      </Stack.Navigator>
      <IncomingFileHost />
    </NavigationContainer>
  );
};

export default RootStack;
