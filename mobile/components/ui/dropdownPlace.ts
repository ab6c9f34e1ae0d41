export interface Anchor {
  left: number;
  top: number;
  bottom: number;
  width: number;
}

const GAP = 4;
const MARGIN = 12;
const MIN_WIDTH = 280;
const MAX_WIDTH = 480;
const MAX_HEIGHT = 400;
/** With less room than this under its control, a list opens on the roomier side. */
const ROOMY = 280;

/** Where a list stands beside its control, wholly inside the window. */
export function placeBeside(
  anchor: Anchor,
  window: { width: number; height: number }
) {
  const width = Math.max(MIN_WIDTH, Math.min(MAX_WIDTH, anchor.width));
  const left = Math.min(anchor.left, window.width - width - MARGIN);
  const below = window.height - anchor.bottom - GAP - MARGIN;
  const above = anchor.top - GAP - MARGIN;
  const opensBelow = below >= Math.min(ROOMY, above);
  return {
    left,
    width,
    maxHeight: Math.min(MAX_HEIGHT, opensBelow ? below : above),
    ...(opensBelow
      ? { top: anchor.bottom + GAP }
      : { bottom: window.height - anchor.top + GAP }),
  };
}
