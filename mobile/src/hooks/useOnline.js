import { useNetworkStore } from '../state/networkStore';

export const useOnline = () => useNetworkStore((network) => network.online);
