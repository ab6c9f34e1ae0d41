import { PixelRatio } from 'react-native';

import type { PointerProps } from './types';

/** A tablet's table is worked by touch. */
export const pointerProps: PointerProps = {
  rowHeight: () => 48 * Math.max(1, PixelRatio.getFontScale()),
  grid: () => ({}),
  row: {},
  cell: { role: 'cell' },
  focus: () => {},
};
