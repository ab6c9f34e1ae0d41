import { useEffect, useState } from 'react';

const DELAY_MS = 250;

/** Follows a text, but only once typing has paused. */
export function useDebouncedValue(text: string) {
  const [debounced, setDebounced] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(text), DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debounced;
}
