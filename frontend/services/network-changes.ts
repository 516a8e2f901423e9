import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a Google address. Only its word on the link is used; our own calls tell the rest.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
