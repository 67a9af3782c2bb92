import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ online: true }));

const record = ({ isConnected, isInternetReachable }) =>
  useNetworkStore.setState({ online: isConnected !== false && isInternetReachable !== false });

/** Follows the connection until the returned function is called. */
export function watchNetwork() {
  getNetworkStateAsync().then(record, () => {});
  const listener = addNetworkStateListener(record);
  return () => listener.remove();
}
