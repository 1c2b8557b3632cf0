export {PlaceInfoScreen} from './PlaceInfoScreen';
