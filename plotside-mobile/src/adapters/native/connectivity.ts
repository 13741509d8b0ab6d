import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // The reachability probe contacts a third party, and the server may be on a network without one.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
