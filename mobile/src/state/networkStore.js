import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';

/** `reconnectedAt` is when the connection last came back (epoch ms). */
export const useNetworkStore = create(() => ({ online: true, reconnectedAt: 0 }));

function record({ isConnected, isInternetReachable }) {
  const online = isConnected !== false && isInternetReachable !== false;
  useNetworkStore.setState((last) => ({
    online,
    reconnectedAt: online && !last.online ? Date.now() : last.reconnectedAt,
  }));
}

/** Asks the system afresh, since an app in the background may not hear of a change. */
export const checkNetwork = () => getNetworkStateAsync().then(record, () => {});

/** Follows the connection until the returned function is called. */
export function watchNetwork() {
  checkNetwork();
  const listener = addNetworkStateListener(record);
  return () => listener.remove();
}
