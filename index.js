import 'react-native-get-random-values';
import './global.css';

import {AppRegistry} from 'react-native';

import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native';
import {createStore} from './src/store/createStore';
import {waitForSignOut} from './src/store/waitForSignOut';

const services = createNativeServices();
const store = createStore(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} store={store} />);

// Android only. CallActivity.kt renders this component, and ConnectionService.kt runs this task.
AppRegistry.registerComponent('LintelLockScreen', () => () => (
  <App services={services} store={store} isOverLockScreen />
));
AppRegistry.registerHeadlessTask('LintelConnection', () => () => waitForSignOut(store));
