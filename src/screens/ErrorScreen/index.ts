export {ErrorScreen} from './ErrorScreen';
