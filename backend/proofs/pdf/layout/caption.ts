import type { ProofCaption, ProofDocument } from '@psf/core';

import { moved } from '../marks';
import type { TextStyle } from '../text/line';
import { type Line, setText, widthOfText } from '../text/wrap';
import type { Block } from './paginate';
import { BODY, FULL_WIDTH, type Spacing, bold } from './styles';

const MIDDLE = BODY.width / 2;
const GUTTER = 14;
const PARTIES = { x: 0, width: MIDDLE - GUTTER };
const CASE = { x: MIDDLE + GUTTER, width: MIDDLE - GUTTER };
const COURT = { size: 13, leading: 17, isBold: true };
const BLANK_LINE: Line = [];

function partyLines({ plaintiff, defendant }: ProofCaption, style: TextStyle) {
  if (!defendant) return setText(plaintiff, style, PARTIES);
  const indented = (text: string, x: number) =>
    setText(text, style, { x, width: PARTIES.width - x });
  const party = (name: string) =>
    indented(`${name.trim().replace(/,$/, '')},`, 0);
  return [
    ...party(plaintiff),
    ...indented('Plaintiff(s),', 108),
    ...indented('v.', 36).map((line) => moved(line, 0, style.leading / 2)),
    BLANK_LINE,
    ...party(defendant),
    ...indented('Defendant(s).', 108),
  ];
}

/** A name that needs two lines is broken in the middle, after a comma if it can be. */
function balanced(court: string) {
  const widthOf = (text: string) => widthOfText(text, COURT);
  if (court.includes('\n') || widthOf(court) <= BODY.width) return court;
  if (widthOf(court) > 2 * BODY.width) return court;
  const [best] = [...court.matchAll(/ /g)]
    .map(({ index }) => `${court.slice(0, index)}\n${court.slice(index + 1)}`)
    .map((text) => ({
      text,
      width: widthOf(text),
      isAtComma: text.includes(',\n'),
    }))
    .filter(({ width }) => width <= BODY.width)
    .sort(
      (a, b) => Number(b.isAtComma) - Number(a.isAtComma) || a.width - b.width
    );
  return best?.text ?? court;
}

export const captionBlocks = (
  { caption, title }: ProofDocument,
  { text, gap }: Spacing
): Block[] => [
  {
    columns: [
      setText(balanced(caption.court), COURT, {
        ...FULL_WIDTH,
        align: 'center',
      }),
    ],
    leading: COURT.leading,
  },
  {
    columns: [
      partyLines(caption, text),
      [
        ...setText(caption.caseNumber, text, CASE),
        BLANK_LINE,
        ...setText(title, bold(text, text.size + 1.5), CASE),
      ],
    ],
    leading: text.leading,
    spaceBefore: gap * 1.75,
    padding: gap,
    frame: (height) => [
      { kind: 'rule', ...FULL_WIDTH, y: 0, height: 0 },
      { kind: 'rule', x: MIDDLE, y: 0, width: 0, height },
      { kind: 'rule', ...FULL_WIDTH, y: height, height: 0 },
    ],
  },
];
