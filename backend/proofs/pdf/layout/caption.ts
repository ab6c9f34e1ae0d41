import type { ProofCaption, ProofDocument } from '@psf/core';

import { moved } from '../marks';
import { type Line, setText, widthOfText } from '../text/wrap';
import type { Block } from './paginate';
import { BODY, FULL_WIDTH, TEXT, bold } from './styles';

const MIDDLE = BODY.width / 2;
const GUTTER = 14;
const PARTIES = { x: 0, width: MIDDLE - GUTTER };
const CASE = { x: MIDDLE + GUTTER, width: MIDDLE - GUTTER };
const COURT = { size: 13, leading: 17, isBold: true };
const BLANK_LINE: Line = [];

const indented = (text: string, x: number) =>
  setText(text, TEXT, { x, width: PARTIES.width - x });

const party = (name: string) =>
  setText(name.replace(/,?\s*$/, ','), TEXT, PARTIES);

const partyLines = ({ plaintiff, defendant }: ProofCaption) =>
  defendant
    ? [
        ...party(plaintiff),
        ...indented('Plaintiff,', 108),
        ...indented('v.', 36).map((line) => moved(line, 0, TEXT.leading / 2)),
        BLANK_LINE,
        ...party(defendant),
        ...indented('Defendant.', 108),
      ]
    : setText(plaintiff, TEXT, PARTIES);

/** The lines are made about equal, so that no last word stands alone. */
function courtLines(court: string) {
  const whole = widthOfText(court, COURT);
  const even = whole / Math.ceil(whole / BODY.width || 1);
  const width = Math.min(BODY.width, even + 6 * COURT.size);
  const x = (BODY.width - width) / 2;
  return setText(court, COURT, { x, width, align: 'center' });
}

export const captionBlocks = ({ caption, title }: ProofDocument): Block[] => [
  { columns: [courtLines(caption.court)], leading: COURT.leading },
  {
    columns: [
      partyLines(caption),
      [
        ...setText(caption.caseNumber, TEXT, CASE),
        BLANK_LINE,
        ...setText(title, bold(TEXT, 13), CASE),
      ],
    ],
    leading: TEXT.leading,
    spaceBefore: 14,
    padding: 8,
    frame: (height) => [
      { kind: 'rule', ...FULL_WIDTH, y: 0, height: 0 },
      { kind: 'rule', x: MIDDLE, y: 0, width: 0, height },
      { kind: 'rule', ...FULL_WIDTH, y: height, height: 0 },
    ],
  },
];
