import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createPhoneDevice } from './src/Native';
import { removeTemporaryImages } from './src/Native/TemporaryImages';
import { ignoreCleanupError } from './src/Storage/FileJournal';

const device = createPhoneDevice();
removeTemporaryImages().catch(ignoreCleanupError);

const PhoneApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
