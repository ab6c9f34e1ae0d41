// Bounds the memory of rendering. Large proofs queue apart, and delay no small one.
import { Semaphore } from 'async-mutex';

import type { ProofExhibit } from '@psf/core';

import type { MediaStore } from '../../media';
import { readIntactFile } from '../../photos/files';
import type { EmbeddedPhoto, Page } from './marks';
import { toEmbedded } from './photos';

/** For all the photos of one proof. Each has an equal share. */
const PHOTO_BUDGET_BYTES = 60 * 2 ** 20;

const SMALL = { photos: 20, photoBytes: 12 * 2 ** 20 };
const READS_AT_ONCE = 3;

/** How many renders hold photos, or a page's pixels, at once. */
export const smallLane = new Semaphore(2);
const largeLane = new Semaphore(1);

interface Rendering {
  media: MediaStore;
  pages: Page[];
  /** Of the whole proof, of which `pages` may be a part. */
  exhibitCount: number;
  /** Whether its text alone takes long to draw. */
  isLong: boolean;
  /** A higher one goes first. */
  priority: number;
}

const photosOn = (pages: Page[]): ProofExhibit['photo'][] =>
  pages
    .flat()
    .flatMap((mark) => (mark.kind === 'exhibit' ? mark.exhibit.photo : []));

/** Gives up with null once the originals come to more than `mostBytes`. */
async function readPhotos(
  { media, pages, exhibitCount }: Rendering,
  mostBytes: number
) {
  const unread = photosOn(pages);
  const share = PHOTO_BUDGET_BYTES / exhibitCount;
  const photos: EmbeddedPhoto[] = [];
  let total = 0;
  while (unread.length > 0) {
    const batch = unread.splice(0, READS_AT_ONCE).map(async (photo) => {
      const original = await readIntactFile(media, { ...photo, kind: 'photo' });
      total += original.length;
      if (total > mostBytes) return;
      photos.push(await toEmbedded(photo.id, original, share));
    });
    await Promise.all(batch);
    if (total > mostBytes) return null;
  }
  return photos;
}

/** A photo's size is known only once it is read, so a proof may change lanes. */
export async function withPhotos(
  rendering: Rendering,
  render: (photos: EmbeddedPhoto[]) => Promise<Buffer>
) {
  const runIn = (lane: Semaphore, mostBytes: number) =>
    lane.runExclusive(
      async () => {
        const photos = await readPhotos(rendering, mostBytes);
        return photos && render(photos);
      },
      1,
      rendering.priority
    );
  const mayBeSmall =
    !rendering.isLong && photosOn(rendering.pages).length <= SMALL.photos;
  const rendered =
    (mayBeSmall ? await runIn(smallLane, SMALL.photoBytes) : null) ??
    (await runIn(largeLane, Infinity));
  if (!rendered) throw new Error('The photos of a proof were not read.');
  return rendered;
}
