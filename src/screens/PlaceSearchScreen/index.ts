export {PlaceSearchScreen} from './PlaceSearchScreen';
