import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types/device';

export function createNetwork(): Network {
  // The app's own calls show whether the server answers. Left on, this would
  // also call Google every minute from iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(connected: boolean) => void>();
  let connected = true;
  let connectionType: string | undefined;

  NetInfo.addEventListener(({ isConnected, type }) => {
    // Leaving a dead Wi-Fi for mobile data is a reconnection too.
    const switched = connectionType !== undefined && connectionType !== type;
    const changed = switched || connected !== (isConnected ?? true);
    connected = isConnected ?? true;
    connectionType = type;
    if (changed) {
      listeners.forEach(listener => listener(connected));
    }
  });

  return {
    isConnected: () => connected,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
