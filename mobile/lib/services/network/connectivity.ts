import { AppState } from 'react-native';

import {
  type NetworkState,
  NetworkStateType,
  addNetworkStateListener,
  getNetworkStateAsync,
} from 'expo-network';

import type { Connectivity } from '@/lib/services/types';

const listeners = new Set<() => void>();
let known: NetworkState = {};
let eventCount = 0;

function learn(state: NetworkState) {
  // Android repeats itself whenever the signal strength moves.
  const isSame =
    state.type === known.type &&
    state.isInternetReachable === known.isInternetReachable;
  known = state;
  if (!isSame) listeners.forEach((listener) => listener());
}

async function ask() {
  const askedAt = eventCount;
  const state = await getNetworkStateAsync().catch(() => ({}));
  if (askedAt === eventCount) learn(state);
}

addNetworkStateListener((state) => {
  eventCount += 1;
  learn(state);
});
// A suspended app can miss an event, and a stale "offline" would stop uploads.
AppState.addEventListener('change', (status) => {
  if (status === 'active') void ask();
});
void ask();

export const connectivity: Connectivity = {
  // Not `isConnected`, which Android also clears for a network it cannot name.
  isOffline: () => known.type === NetworkStateType.NONE,
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
