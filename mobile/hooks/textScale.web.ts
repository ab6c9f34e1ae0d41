import type { textScale as onPhones } from './textScale';

const USUAL_REM = 16;

let rem: number | undefined;

/** A browser's `fontScale` is always 1. Its text size is read once, since that costs a style pass. */
export const textScale: typeof onPhones = () => {
  rem ??= parseFloat(getComputedStyle(document.documentElement).fontSize);
  return Math.max(1, rem / USUAL_REM);
};
