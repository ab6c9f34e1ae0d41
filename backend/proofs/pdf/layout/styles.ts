import { PAGE } from '../marks';
import type { TextStyle } from '../text/line';

const MARGIN = 72;

/** Where the text goes. The footer and the mark of a draft lie outside it. */
export const BODY = {
  x: MARGIN,
  y: MARGIN,
  width: PAGE.width - 2 * MARGIN,
  height: PAGE.height - 2 * MARGIN,
};

export const FULL_WIDTH = { x: 0, width: BODY.width };

export interface Spacing {
  text: TextStyle;
  /** Between paragraphs. */
  gap: number;
  signatureHeight: number;
}

export const ROOMY: Spacing = {
  text: { size: 11, leading: 15 },
  gap: 8,
  signatureHeight: 60,
};
export const COMPACT: Spacing = {
  text: { size: 10.5, leading: 12.5 },
  gap: 5,
  signatureHeight: 48,
};

export const SMALL: TextStyle = { size: 9.5, leading: 12.5 };
export const GRAY = '#444444';

export const bold = (style: TextStyle, size = style.size): TextStyle => ({
  ...style,
  size,
  isBold: true,
});
