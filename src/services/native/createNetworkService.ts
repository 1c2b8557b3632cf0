import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../platform';

export function createNetworkService(): NetworkService {
  // By default the library polls a Google host on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown, which must not block a request.
    watchConnectivity: onChange =>
      NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
