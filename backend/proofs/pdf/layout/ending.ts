// The closing and the signature, which hold on to the last lines before them.
import type { ProofDocument } from '@psf/core';

import type { Mark } from '../marks';
import { setText } from '../text/wrap';
import { type Block, HOLD } from './paginate';
import { BODY, FULL_WIDTH, GRAY, SMALL, TEXT, bold } from './styles';

const SIGNER = { x: 216, width: BODY.width - 216 };
const SIGNER_TEXT = { size: 10, leading: 13 };
/** These lines are filled in by hand. */
const NOTARY_TEXT = { size: 10, leading: 20 };
const SIGNATURE = { width: 160, room: 58 };
const SEAL = { x: 0, width: 190, height: 90 };
const ROOM_TO_SIGN = 44;

const lineToSignOn = (y: number): Mark => ({
  kind: 'rule',
  ...SIGNER,
  y,
  height: 0,
});

function signatureBlocks([name = '', ...details]: string[]): Block[] {
  const { width, room } = SIGNATURE;
  const signature: Mark = { kind: 'signature', x: SIGNER.x, y: room, width };
  return [
    {
      columns: [[[lineToSignOn(room), signature]]],
      leading: room,
      spaceBefore: 2,
      holdBefore: HOLD.tight,
    },
    {
      columns: [
        [
          ...setText(name, bold(SIGNER_TEXT, TEXT.size), SIGNER),
          ...details.flatMap((line) => setText(line, SIGNER_TEXT, SIGNER)),
        ],
      ],
      leading: SIGNER_TEXT.leading,
      spaceBefore: 4,
      holdBefore: HOLD.tight,
      holdWithin: HOLD.firm,
    },
  ];
}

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
          .flatMap((line) => setText(line, NOTARY_TEXT, FULL_WIDTH)),
      ],
      leading: NOTARY_TEXT.leading,
      spaceBefore: 12,
      padding: 6,
      holdBefore: HOLD.light,
      holdWithin: HOLD.tight,
      frame: () => [{ kind: 'rule', ...FULL_WIDTH, y: 0, height: 0 }],
    },
    { columns: [[signing]], leading: SEAL.height, holdBefore: HOLD.tight },
  ];
}

export const endingBlocks = ({
  closing,
  signer,
  notary,
}: ProofDocument): Block[] => [
  {
    columns: [setText(closing, TEXT, FULL_WIDTH)],
    leading: TEXT.leading,
    spaceBefore: 12,
    holdBefore: HOLD.tight,
    holdWithin: HOLD.firm,
  },
  ...signatureBlocks(signer),
  ...(notary ? notaryBlocks(notary) : []),
];
