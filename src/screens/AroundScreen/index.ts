export {AroundScreen} from './AroundScreen';
