export {RouteSetupScreen} from './RouteSetupScreen';
