import {AppRegistry, DevSettings} from 'react-native';

import {createNativeServices} from '@/services/native/createNativeServices';

import {App} from '../../App';
import {name as appName} from '../../app.json';
import {simulateWalk} from './simulateWalk';

const {services, commands} = simulateWalk(createNativeServices());

for (const [title, runCommand] of Object.entries(commands)) {
  DevSettings.addMenuItem(title, runCommand);
}

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
