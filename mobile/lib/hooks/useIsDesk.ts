import { useSyncExternalStore } from 'react';

import { Dimensions } from 'react-native';

import { DESK_WIDTH } from '@/constants/theme';

import { useIsCoordinator } from './useIsCoordinator';

function onResize(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isWide = () => Dimensions.get('window').width >= DESK_WIDTH;

/** True for a coordinator whose window has room for the sidebar and a table. */
export function useIsDesk() {
  const hasRoom = useSyncExternalStore(onResize, isWide);
  return useIsCoordinator() && hasRoom;
}
