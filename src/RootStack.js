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
import AddFibersScreen from './Screens/AddFibers/AddFibersScreen';
import CameraScreen from './Screens/Camera/CameraScreen';
import ColumnRunScreen from './Screens/ColumnRun/ColumnRunScreen';
import ColumnsScreen from './Screens/Columns/ColumnsScreen';
import ExportScreen from './Screens/Export/ExportScreen';
import FilesScreen from './Screens/Files/FilesScreen';
import HandOverScreen from './Screens/HandOver/HandOverScreen';
import HierarchyScreen from './Screens/Hierarchy/HierarchyScreen';
import HistoryScreen from './Screens/History/HistoryScreen';
import HomeScreen from './Screens/Home/HomeScreen';
import ImportScreen from './Screens/Import/ImportScreen';
import MergePreviewScreen from './Screens/MergePreview/MergePreviewScreen';
import NewReportScreen from './Screens/NewReport/NewReportScreen';
import PhotoViewerScreen from './Screens/PhotoViewer/PhotoViewerScreen';
import PhotoReviewScreen from './Screens/Photos/PhotoReviewScreen';
import PhotosScreen from './Screens/Photos/PhotosScreen';
import ProblemsScreen from './Screens/Problems/ProblemsScreen';
import ReportScreen from './Screens/Report/ReportScreen';
import RowEditorScreen from './Screens/RowEditor/RowEditorScreen';
import SettingsScreen from './Screens/Settings/SettingsScreen';
import UpdateCsvScreen from './Screens/UpdateCsv/UpdateCsvScreen';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  ...TransitionPresets.SlideFromRightIOS,
  headerShown: false,
  gestureEnabled: true,
  // Bounds each screen to the window, so that its lists scroll inside it.
  cardStyle: { flex: 1 },
};

// A swipe must not discard a capture, and in the viewer it changes the photo.
const MEDIA_OPTIONS = { gestureEnabled: false };

// The back swipe would cancel a sliding tap on a key at the left edge.
const KEYPAD_OPTIONS = { gestureEnabled: false };

const ROUTES = [
  { name: 'Home', component: HomeScreen },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Files', component: FilesScreen },
  { name: 'Import', component: ImportScreen },
  { name: 'NewReport', component: NewReportScreen },
  { name: 'Columns', component: ColumnsScreen },
  { name: 'Report', component: ReportScreen },
  { name: 'Hierarchy', component: HierarchyScreen },
  { name: 'AddFibers', component: AddFibersScreen },
  { name: 'RowEditor', component: RowEditorScreen },
  { name: 'ColumnRun', component: ColumnRunScreen, options: KEYPAD_OPTIONS },
  { name: 'Camera', component: CameraScreen, options: MEDIA_OPTIONS },
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: MEDIA_OPTIONS },
  { name: 'Photos', component: PhotosScreen },
  { name: 'PhotoReview', component: PhotoReviewScreen, options: MEDIA_OPTIONS },
  { name: 'Problems', component: ProblemsScreen },
  { name: 'History', component: HistoryScreen },
  { name: 'Export', component: ExportScreen },
  { name: 'HandOver', component: HandOverScreen },
  { name: 'UpdateCsv', component: UpdateCsvScreen },
  { name: 'MergePreview', component: MergePreviewScreen },
];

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
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      <IncomingFileHost />
    </NavigationContainer>
  );
};

export default RootStack;
