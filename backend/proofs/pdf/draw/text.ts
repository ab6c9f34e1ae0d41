import type { Content } from 'pdfmake/interfaces';

import type { MarkOf } from '../marks';
import { reversed } from '../text/line';
import { openFont, unshaped } from '../text/shaping';

export function textContent({ x, y, text, font, size, color }: MarkOf<'text'>) {
  const { ascent, unitsPerEm } = openFont(font).font;
  return {
    ...{ text, font, color, fontSize: size },
    noWrap: true,
    preserveLeadingSpaces: true,
    absolutePosition: { x, y: y - (ascent / unitsPerEm) * size },
  } satisfies Content;
}

/** Sized to lie just where its outlines are, so that a match is shown there. */
export function hiddenTextContent(mark: MarkOf<'hiddenText'>): Content[] {
  const { font } = openFont(mark.font);
  const { advanceWidth, direction } = font.layout(mark.text, unshaped());
  if (advanceWidth === 0 || mark.width === 0) return [];
  const content = textContent({
    ...mark,
    kind: 'text',
    // The font turns a right-to-left script round once more.
    text: direction === 'rtl' ? reversed(mark.text) : mark.text,
    size: (mark.width * font.unitsPerEm) / advanceWidth,
    color: 'black',
  });
  // PDFKit documents this way to turn features off. The types have only lists.
  const fontFeatures = unshaped() as unknown as [];
  return [{ ...content, fontFeatures, opacity: 0 }];
}
