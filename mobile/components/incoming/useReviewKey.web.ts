import type { KeyboardEvent } from 'react';

/** Props that make R review, while the focus is inside their view. */
export const useReviewKey = (review: () => void) => ({
  // A click on a blank part leaves the focus inside.
  tabIndex: -1 as const,
  onKeyDown(event: KeyboardEvent) {
    const { key, repeat, ctrlKey, metaKey, altKey, currentTarget, target } =
      event;
    // React also passes up the keys of a dialog that was opened from the view.
    const isInside = target instanceof Node && currentTarget.contains(target);
    const isPlain = !repeat && !ctrlKey && !metaKey && !altKey;
    if (key.toLowerCase() === 'r' && isPlain && isInside) review();
  },
});

export const hasKeys = true;
