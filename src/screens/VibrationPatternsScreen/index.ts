export {VibrationPatternsScreen} from './VibrationPatternsScreen';
