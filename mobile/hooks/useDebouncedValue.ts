import { useEffect, useState } from 'react';

const DELAY_MS = 250;

/** Follows a value, but only once it has stood still for a moment. */
export function useDebouncedValue<Value>(value: Value) {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debounced;
}
