import type { PointerProps } from './types';

/** A tablet's table is worked by touch. */
export const pointerProps: PointerProps = {
  rowHeight: 48,
  grid: () => ({}),
  row: {},
  cell: { role: 'cell' },
  focus: () => {},
};
