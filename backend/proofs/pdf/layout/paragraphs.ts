import type { ProofDocument, ProofParagraph } from '@psf/core';

import { setText } from '../text/wrap';
import { type Block, HOLD } from './paginate';
import { BODY, FULL_WIDTH, PARAGRAPH_GAP, TEXT } from './styles';
import { tableBlocks } from './table';

const INDENT = 28;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** As in a statute, (z) is followed by (aa) and (bb). */
const letterOf = (index: number) =>
  ALPHABET.charAt(index % ALPHABET.length).repeat(
    Math.floor(index / ALPHABET.length) + 1
  );

const hanging = (label: string, text: string, x: number): Block => ({
  columns: [
    setText(label, TEXT, { x, width: INDENT }),
    setText(text, TEXT, { x: x + INDENT, width: BODY.width - x - INDENT }),
  ],
  leading: TEXT.leading,
});

const blocksOf = (
  { text, items = [], attempts = [] }: ProofParagraph,
  number: number
): Block[] => [
  { ...hanging(`${number}.`, text, 0), spaceBefore: PARAGRAPH_GAP },
  ...items.map((item, index) => ({
    ...hanging(`(${letterOf(index)})`, item, INDENT),
    spaceBefore: index === 0 ? 3 : 1,
    holdBefore: index === 0 ? HOLD.tight : HOLD.none,
  })),
  ...tableBlocks(attempts),
];

export const paragraphBlocks = ({
  opening,
  paragraphs,
}: ProofDocument): Block[] => [
  {
    columns: [setText(opening, TEXT, FULL_WIDTH)],
    leading: TEXT.leading,
    spaceBefore: 14,
  },
  ...paragraphs.flatMap((paragraph, index) => blocksOf(paragraph, index + 1)),
];
