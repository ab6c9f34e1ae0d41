// Each exhibit has the same room whatever its shape, so no photo moves a page.
import type { ProofExhibit } from '@psf/core';

import { type EmbeddedPhoto, type Mark, type MarkOf, moved } from '../marks';
import type { TextStyle } from '../text/line';
import { type Line, setText, widthOfText } from '../text/wrap';
import { type Block, HOLD } from './paginate';
import { BODY, FULL_WIDTH, GRAY, bold } from './styles';

const WORDS = { x: 0, width: 126 };
const PHOTO = { x: 140, width: BODY.width - 140 };
const DESCRIPTION = { size: 10, leading: 14 };
const STAMP = { size: 9, leading: 12, isBold: true, color: 'white' };
const SMALLEST_STAMP_SIZE = 7.75;
const STAMP_PADDING = 4;
const SMALL_PRINT = { size: 7, leading: 9, color: GRAY };
const GAP = 8;
const PADDING = 6;
/** Two exhibits fill a page. */
const LINES = 22;
const NO_PICTURE =
  'The company holds this file as it was received, but it cannot be shown as a picture.';

const stacked = (lines: Line[], { leading }: TextStyle) =>
  lines.flatMap((line, index) => moved(line, 0, index * leading));

const setAll = (texts: string[], style: TextStyle, inset: number) =>
  texts.flatMap((text) =>
    setText(text, style, { x: inset, width: PHOTO.width - 2 * inset })
  );

function blockOf(exhibit: ProofExhibit): Block {
  const room = Array.from({ length: LINES - 1 }, (): Line => []);
  return {
    columns: [
      [
        ...setText(exhibit.title, bold(DESCRIPTION, 13), WORDS),
        ...setText(exhibit.description, DESCRIPTION, WORDS).map((line) =>
          moved(line, 0, PADDING / 2)
        ),
      ],
      [[{ kind: 'exhibit', x: PHOTO.x, y: 2, exhibit }], ...room],
    ],
    leading: DESCRIPTION.leading,
    spaceBefore: GAP,
    padding: PADDING,
    holdWithin: HOLD.tight,
    frame: () => [{ kind: 'rule', ...FULL_WIDTH, y: 0, height: 0 }],
  };
}

export const exhibitBlocks = (exhibits: ProofExhibit[]) =>
  exhibits.map(blockOf);

/** The stamp shrinks a little to fit an upright photo. A narrower one gets borders. */
function fitStamp(lines: string[], photoWidth: number) {
  const needed = Math.max(1, ...lines.map((line) => widthOfText(line, STAMP)));
  const room = photoWidth - 2 * STAMP_PADDING;
  const scale = Math.min(
    1,
    Math.max(room / needed, SMALLEST_STAMP_SIZE / STAMP.size)
  );
  const width = Math.max(photoWidth, needed * scale + 2 * STAMP_PADDING);
  return {
    style: { ...STAMP, size: STAMP.size * scale },
    width: Math.min(PHOTO.width, width),
  };
}

function noPictureMarks(
  place: Record<'x' | 'y' | 'width' | 'height', number>
): Mark[] {
  const lines = setAll([NO_PICTURE], DESCRIPTION, 4 * PADDING);
  return [
    { kind: 'box', ...place, fill: 'white', edge: 'black' },
    ...moved(
      stacked(lines, DESCRIPTION),
      0,
      place.height / 2 - DESCRIPTION.leading
    ),
  ];
}

/** The photo and its stamp share one black frame. The hash stands below it. */
export function photoMarks(
  { x, y, exhibit }: MarkOf<'exhibit'>,
  photo: EmbeddedPhoto
) {
  const setStamp = (style: TextStyle) =>
    setAll(exhibit.stamp, style, STAMP_PADDING);
  const copy = photo.isReduced ? 'This is a reduced copy. ' : '';
  const smallPrint = setAll(
    [`${copy}SHA-256 of the original file:`, exhibit.photo.sha256],
    SMALL_PRINT,
    0
  );
  const stampHeight =
    setStamp(STAMP).length * STAMP.leading + 2 * STAMP_PADDING;
  const room =
    LINES * DESCRIPTION.leading -
    stampHeight -
    smallPrint.length * SMALL_PRINT.leading;

  const scale = Math.min(PHOTO.width / photo.width, room / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const stamp = fitStamp(exhibit.stamp, width);
  const frame = { width: stamp.width, height: height + stampHeight };
  const place = { x: (frame.width - width) / 2, y: 0, width, height };
  const marks: Mark[] = [
    { kind: 'box', x: 0, y: 0, ...frame, fill: 'black' },
    ...(photo.length > 0
      ? [{ kind: 'picture' as const, photoId: photo.id, ...place }]
      : noPictureMarks(place)),
    ...moved(stacked(setStamp(stamp.style), STAMP), 0, height + STAMP_PADDING),
    ...moved(stacked(smallPrint, SMALL_PRINT), 0, frame.height + 2),
  ];
  return moved(marks, x, y);
}
