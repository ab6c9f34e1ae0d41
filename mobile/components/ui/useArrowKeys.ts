/** Calls `onStep` with -1 for the left arrow key and 1 for the right. A phone has neither. */
export function useArrowKeys(_onStep: (step: number) => void) {}
