// What every page bears besides its text.
import type { ProofDocument } from '@psf/core';

import { type Mark, PAGE, moved } from '../marks';
import { setText, shortened, widthOfText } from '../text/wrap';
import { BODY, FULL_WIDTH } from './styles';

const FOOTER = { size: 9, leading: 18 };
const FOOTER_TOP = BODY.y + BODY.height + 16;
const ROOM_FOR_PAGE_NUMBER = 90;
const NOTICE = { size: 11, leading: 14, isBold: true, color: '#a3241c' };
const NOTICE_TOP = 38;
const WATERMARK = { size: 150, leading: 0, isBold: true };
const WATERMARK_DEGREES = 45;
const WATERMARK_OPACITY = 0.07;

/** The title is cut short before the case number is. The caption has all of both. */
export function footerMaker({ caption, title }: ProofDocument) {
  const width = BODY.width - ROOM_FOR_PAGE_NUMBER;
  const start = `${shortened(caption.caseNumber, FOOTER, width * 0.7)} ·`;
  const room = width - widthOfText(start, FOOTER) - FOOTER.size;
  const label = `${start} ${shortened(title, FOOTER, room)}`;
  const constant: Mark[] = [
    { kind: 'rule', ...FULL_WIDTH, y: 0, height: 0 },
    ...setText(label, FOOTER, FULL_WIDTH).flat(),
  ];
  return (page: number, pageCount: number) => {
    const number = setText(`Page ${page} of ${pageCount}`, FOOTER, {
      ...FULL_WIDTH,
      align: 'right',
    });
    return moved([...constant, ...number.flat()], BODY.x, FOOTER_TOP);
  };
}

export const draftNotice = () =>
  moved(
    setText('DRAFT', NOTICE, { ...FULL_WIDTH, align: 'right' }).flat(),
    BODY.x,
    NOTICE_TOP
  );

/** It is drawn as shapes, because as text it would fall among the sentences. */
export function watermark() {
  const angle = (WATERMARK_DEGREES * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const centered = { x: -PAGE.width / 2, width: PAGE.width };
  return setText('DRAFT', WATERMARK, { ...centered, align: 'center' })
    .flat()
    .filter((mark) => mark.kind === 'text')
    .map(({ x, y, ...lettering }): Mark => ({
      ...lettering,
      kind: 'outline',
      isRightToLeft: false,
      degrees: WATERMARK_DEGREES,
      opacity: WATERMARK_OPACITY,
      x: PAGE.width / 2 + x * cos + y * sin,
      y: PAGE.height / 2 - x * sin + y * cos,
    }));
}
