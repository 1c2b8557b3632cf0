export {GuidanceScreen} from './GuidanceScreen';
