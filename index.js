// Device entry: creates the adapters and passes them to App.
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { camera } from './src/device/camera';
import { clock } from './src/device/clock';
import { readConfig } from './src/device/config';
import { createCrashReporter } from './src/device/crashReporter';
import DateTimePickerDialog from './src/device/DateTimePickerDialog';
import { documentPicker } from './src/device/documentPicker';
import { files } from './src/device/files';
import { keychain } from './src/device/keychain';
import { location } from './src/device/location';
import { createNetwork } from './src/device/network';
import { pdf } from './src/device/pdf';
import { random } from './src/device/random';
import RichTextEditor from './src/device/RichTextEditor';
import { share } from './src/device/share';
import { storage } from './src/device/storage';

const config = readConfig();
const device = {
    config,
    crashReporter: createCrashReporter(config),
    network: createNetwork(config),
    camera,
    clock,
    documentPicker,
    files,
    keychain,
    location,
    pdf,
    random,
    share,
    storage,
    DateTimePickerDialog,
    RichTextEditor,
};

const DeviceApp = () => <App device={device} />;

AppRegistry.registerComponent(appName, () => DeviceApp);
