export {LaunchScreen} from './LaunchScreen';
