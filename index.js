import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/Native';

const device = createPhoneDevice();

const PhoneApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
