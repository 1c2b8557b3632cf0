export {RoutePlacePickerScreen} from './RoutePlacePickerScreen';
