import {AppRegistry} from 'react-native';

import {createNativeServices} from '@/services/native/createNativeServices';

import {App} from './App';
import {name as appName} from './app.json';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
