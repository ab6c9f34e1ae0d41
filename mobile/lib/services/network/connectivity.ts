import { AppState } from 'react-native';

import {
  type NetworkState,
  NetworkStateType,
  addNetworkStateListener,
  getNetworkStateAsync,
} from 'expo-network';

import type { Connectivity } from '@/lib/services/types';

const listeners = new Set<() => void>();
let networkState: NetworkState = {};
let eventCount = 0;

function setNetworkState(state: NetworkState) {
  // Android repeats itself whenever the signal strength moves.
  const isSame =
    state.type === networkState.type &&
    state.isInternetReachable === networkState.isInternetReachable;
  networkState = state;
  if (!isSame) listeners.forEach((listener) => listener());
}

export async function refreshNetworkState() {
  const eventsBefore = eventCount;
  const state = await getNetworkStateAsync().catch(() => ({}));
  if (eventsBefore === eventCount) setNetworkState(state);
}

addNetworkStateListener((state) => {
  eventCount += 1;
  setNetworkState(state);
});
// A suspended app can miss an event, and a stale "offline" would stop uploads.
AppState.addEventListener('change', (status) => {
  if (status === 'active') void refreshNetworkState();
});
void refreshNetworkState();

export const connectivity: Connectivity = {
  // Not `isConnected`, which Android also clears for a network it cannot name.
  isOffline: () => networkState.type === NetworkStateType.NONE,
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
