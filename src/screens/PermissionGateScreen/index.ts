export {PermissionGateScreen} from './PermissionGateScreen';
