// What a page bears. Lengths are in points, from the page's top left corner.
import type { ProofExhibit } from '@psf/core';

import type { StagedBytes } from './bytes';

export const PAGE = { width: 612, height: 792 };

/** Of a page's picture: 162 to the inch, at which the smallest print can be read. */
export const PIXELS_PER_POINT = 2.25;

interface Lettering {
  text: string;
  font: string;
  size: number;
  color: string;
}

/** For text of any kind, `y` is the baseline. */
export type Mark = { x: number; y: number } & (
  | ({ kind: 'text' } & Lettering)
  /** Text that is drawn as shapes, and that a search does not find. */
  | ({
      kind: 'outline';
      isRightToLeft: boolean;
      degrees?: number;
      opacity?: number;
    } & Lettering)
  /** Text that only a search finds. Its characters go from left to right. */
  | { kind: 'hiddenText'; text: string; font: string; width: number }
  | { kind: 'rule'; width: number; height: number }
  | { kind: 'box'; width: number; height: number; fill?: string; edge?: string }
  /** `y` is the line that is signed on. */
  | { kind: 'signature'; width: number }
  /** Stands for a photo and its stamp, whose shape is not known yet. */
  | { kind: 'exhibit'; exhibit: ProofExhibit }
  | { kind: 'picture'; photoId: string; width: number; height: number }
);

/** In the order of reading. */
export type Page = Mark[];

export type MarkOf<Kind extends Mark['kind']> = Extract<Mark, { kind: Kind }>;

/** A JPEG that is ready to embed. Its sides are as it is shown, in pixels. */
/** One that cannot be decoded has no bytes. */
export interface EmbeddedPhoto extends StagedBytes {
  id: string;
  width: number;
  height: number;
  isReduced: boolean;
}

export const moved = (marks: Mark[], right: number, down: number) =>
  marks.map((mark): Mark => ({ ...mark, x: mark.x + right, y: mark.y + down }));
