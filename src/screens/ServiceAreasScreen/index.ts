export {ServiceAreasScreen} from './ServiceAreasScreen';
