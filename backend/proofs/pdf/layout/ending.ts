// The closing and the signature, which hold on to the last lines before them.
import { type ProofDocument, SIGNATURE_ASPECT } from '@psf/core';

import { groupNeighbors } from '../groupNeighbors';
import type { Mark } from '../marks';
import { setText } from '../text/wrap';
import { type Block, HOLD } from './paginate';
import { BODY, FULL_WIDTH, GRAY, SMALL, type Spacing, bold } from './styles';

const SIGNER = { x: 216, width: BODY.width - 216 };
const SIGNER_TEXT = { size: 10, leading: 12.5 };
const FILLED_IN_BY_HAND = { size: 10, leading: 20 };
const SEAL = { x: 0, width: 190, height: 90 };
const ROOM_TO_SIGN = 44;

const lineToSignOn = (y: number): Mark => ({
  kind: 'rule',
  ...SIGNER,
  y,
  height: 0,
});

const hasBlank = (line: string) => line.includes('____');

function signatureBlock({ signatureHeight }: Spacing): Block {
  const width = signatureHeight * SIGNATURE_ASPECT;
  const y = signatureHeight;
  return {
    columns: [
      [[lineToSignOn(y), { kind: 'signature', x: SIGNER.x, y, width }]],
    ],
    leading: signatureHeight + 4,
    holdBefore: HOLD.tight,
  };
}

const signerBlocks = (lines: string[]) =>
  groupNeighbors(lines, (last, next) => hasBlank(last) === hasBlank(next)).map(
    (group, position): Block => {
      const style = hasBlank(group[0]) ? FILLED_IN_BY_HAND : SIGNER_TEXT;
      const column = group.flatMap((line, index) => {
        const isName = position === 0 && index === 0;
        return setText(line, isName ? bold(style) : style, SIGNER);
      });
      return {
        columns: [column],
        leading: style.leading,
        holdBefore: HOLD.tight,
        holdWithin: HOLD.firm,
      };
    }
  );

function notaryBlocks(lines: string[]): Block[] {
  const seal = setText(
    'Seal',
    { ...SMALL, leading: SEAL.height, color: GRAY },
    { ...SEAL, align: 'center' }
  ).flat();
  const signing: Mark[] = [
    lineToSignOn(ROOM_TO_SIGN),
    ...setText(
      lines.at(-1) ?? '',
      { ...SIGNER_TEXT, leading: 2 * (ROOM_TO_SIGN + 10) },
      SIGNER
    ).flat(),
    { kind: 'box', ...SEAL, y: 0, edge: '#aaaaaa' },
    ...seal,
  ];
  return [
    {
      columns: [
        lines
          .slice(0, -1)
          .flatMap((line) => setText(line, FILLED_IN_BY_HAND, FULL_WIDTH)),
      ],
      leading: FILLED_IN_BY_HAND.leading,
      spaceBefore: 12,
      padding: 6,
      holdBefore: HOLD.light,
      holdWithin: HOLD.tight,
      frame: () => [{ kind: 'rule', ...FULL_WIDTH, y: 0, height: 0 }],
    },
    { columns: [[signing]], leading: SEAL.height, holdBefore: HOLD.tight },
  ];
}

export const endingBlocks = (
  { closing, signer, notary }: ProofDocument,
  spacing: Spacing
): Block[] => [
  {
    columns: [setText(closing, spacing.text, FULL_WIDTH)],
    leading: spacing.text.leading,
    spaceBefore: spacing.gap * 1.5,
    holdBefore: HOLD.tight,
    holdWithin: HOLD.firm,
  },
  signatureBlock(spacing),
  ...signerBlocks(signer),
  ...(notary ? notaryBlocks(notary) : []),
];
