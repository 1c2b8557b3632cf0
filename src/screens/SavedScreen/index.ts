export {SavedScreen} from './SavedScreen';
