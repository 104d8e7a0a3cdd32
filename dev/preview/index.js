// Browser entry: passes fake adapters to App.
import { AppRegistry } from 'react-native';

import App from '../../src/App';
import { createPreviewDevice } from './createPreviewDevice';

const rootTag = document.getElementById('root');
const device = createPreviewDevice(rootTag.dataset.apiUrl);

AppRegistry.registerComponent('Firmstead', () => App);
AppRegistry.runApplication('Firmstead', { rootTag, initialProps: { device } });
