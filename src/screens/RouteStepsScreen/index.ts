export {RouteStepsScreen} from './RouteStepsScreen';
