import {AppRegistry} from 'react-native';

import {App} from '../App';
import {name as appName} from '../app.json';
import {createStore} from '../src/store/createStore';
import {createDevServices} from './services';

const services = createDevServices();
const store = createStore(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} store={store} />);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
