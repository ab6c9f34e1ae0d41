import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A text, once the typing of it has paused. */
export function useDebouncedValue(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
