import { useEffect } from 'react';

import type { useArrowKeys as onPhones } from './useArrowKeys';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export const useArrowKeys: typeof onPhones = (onStep) => {
  useEffect(() => {
    function handleKey({ key, altKey, metaKey }: KeyboardEvent) {
      const step = STEPS[key];
      // With these, an arrow is the browser's own Back or Forward.
      if (step && !altKey && !metaKey) onStep(step);
    }
    addEventListener('keydown', handleKey);
    return () => removeEventListener('keydown', handleKey);
  }, [onStep]);
};
