import { useEffect, useSyncExternalStore } from 'react';

import { Dimensions } from 'react-native';

import { DESK_WIDTH } from '@/constants/theme';
import { textScale } from '@/hooks/textScale';
import { Observable } from '@/lib/storage/observable';

import { useIsCoordinator } from './useIsCoordinator';

/** Whether there was room, once for each component that keeps the layout. */
const kept = new Observable<boolean[]>([]);

function onChange(listener: () => void) {
  const resizing = Dimensions.addEventListener('change', listener);
  const unsubscribe = kept.subscribe(listener);
  return () => {
    resizing.remove();
    unsubscribe();
  };
}

// Larger text needs a wider window, as it does when the page is zoomed.
const isWide = () =>
  kept.get()[0] ?? Dimensions.get('window').width >= DESK_WIDTH * textScale();

/** True for a coordinator whose window has room for the sidebar and a table. */
export function useIsDesk() {
  const isCoordinator = useIsCoordinator();
  return useSyncExternalStore(onChange, () => isCoordinator && isWide());
}

/** Puts off a change of layout, which would unmount a dialog and its typed text. */
export function useKeepLayout() {
  useEffect(() => {
    kept.set([...kept.get(), isWide()]);
    return () => kept.set(kept.get().slice(1));
  }, []);
}
