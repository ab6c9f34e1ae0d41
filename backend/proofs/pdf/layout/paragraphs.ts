import type { ProofDocument, ProofParagraph } from '@psf/core';

import type { TextStyle } from '../text/line';
import { setText } from '../text/wrap';
import { type Block, HOLD } from './paginate';
import { BODY, FULL_WIDTH, type Spacing } from './styles';
import { tableBlocks } from './table';

const INDENT = 28;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** As in a statute, (z) is followed by (aa) and (bb). */
const letterOf = (index: number) =>
  ALPHABET.charAt(index % ALPHABET.length).repeat(
    Math.floor(index / ALPHABET.length) + 1
  );

const hanging = (
  label: string,
  text: string,
  x: number,
  style: TextStyle
): Block => ({
  columns: [
    setText(label, style, { x, width: INDENT }),
    setText(text, style, { x: x + INDENT, width: BODY.width - x - INDENT }),
  ],
  leading: style.leading,
});

const blocksOf = (
  { text, items = [], attempts = [] }: ProofParagraph,
  number: number,
  { text: style, gap }: Spacing
): Block[] => [
  { ...hanging(`${number}.`, text, 0, style), spaceBefore: gap },
  ...items.map((item, index) => ({
    ...hanging(`(${letterOf(index)})`, item, INDENT, style),
    spaceBefore: index === 0 ? gap / 3 : 1,
    holdBefore: index === 0 ? HOLD.tight : HOLD.none,
  })),
  ...tableBlocks(attempts),
];

export const paragraphBlocks = (
  { opening, paragraphs }: ProofDocument,
  spacing: Spacing
): Block[] => [
  {
    columns: [setText(opening, spacing.text, FULL_WIDTH)],
    leading: spacing.text.leading,
    spaceBefore: spacing.gap * 1.75,
  },
  ...paragraphs.flatMap((paragraph, index) =>
    blocksOf(paragraph, index + 1, spacing)
  ),
];
