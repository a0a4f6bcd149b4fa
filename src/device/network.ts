import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '@/types/place.types';

const isReachable = (state: NetworkState) => state.isInternetReachable !== false;

export const network: Network = {
  isOnline: async () => isReachable(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isReachable(state)));
    return () => subscription.remove();
  },
};
