import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
  // An unknown state counts as online, so that it cannot block a purchase.
  getNetworkStateAsync().then(reportState, () => listener(true));
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}
