import { useEffect, useEffectEvent } from 'react';

import { useIsFocused } from '@react-navigation/native';

import type { ListKeys } from './types';

export function useListKeys({ onSearch, onRows, onEscape }: ListKeys) {
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    const { key, target } = event;
    const isModified = event.ctrlKey || event.metaKey || event.altKey;
    if (isModified || event.isComposing || !(target instanceof Element)) return;
    if (document.querySelector('[aria-modal=true]')) return;
    const isSearching = target.matches('input');
    if (key === 'Escape') return onEscape(isSearching);
    if (key === '/' && !isSearching) onSearch();
    else if (key === 'ArrowDown' && !target.closest('[role=grid]')) onRows();
    else return;
    event.preventDefault();
  });

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent) => handleKey(event);
    // A text box lets no key bubble up.
    addEventListener('keydown', listener, true);
    return () => removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
