// A proof's photos wait in a temporary file, so that memory holds one at a time.
import { Semaphore } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { MediaStore } from '../../media';
import { Spool } from '../../media/spool';
import { copyIntactFile } from '../../photos/files';
import { release } from './bytes';
import type { EmbeddedPhoto, Page } from './marks';
import { toEmbedded } from './photos';

/** For all the photos of one proof. Each has an equal share. */
const PHOTO_BUDGET_BYTES = 60 * 2 ** 20;
const READS_AT_ONCE = 3;

// Decoding can take much memory, and one of the four threads that files need.
const inMemory = new Semaphore(1);

/** `exhibitCount` is of the whole proof, of which `pages` may be a part. */
export async function withPhotos<Result>(
  media: MediaStore,
  { pages, exhibitCount }: { pages: Page[]; exhibitCount: number },
  render: (photos: EmbeddedPhoto[]) => Promise<Result>
) {
  const unread = pages
    .flat()
    .flatMap((mark) => (mark.kind === 'exhibit' ? mark.exhibit.photo : []));
  if (unread.length === 0) return render([]);

  const path = join(media.temporaryFolder, randomUUID());
  const file = await open(path, 'ax+', 0o600);
  const photos: EmbeddedPhoto[] = [];
  let offset = 0;

  async function append(id: string, spool: Spool) {
    const original = await spool.toBuffer();
    const share = PHOTO_BUDGET_BYTES / exhibitCount;
    const { bytes, ...photo } = await toEmbedded(id, original, share);
    await file.appendFile(bytes);
    photos.push({ id, ...photo, fd: file.fd, offset, length: bytes.length });
    offset += bytes.length;
    release(original);
  }

  async function stage({ id, sha256 }: (typeof unread)[number]) {
    const spool = new Spool(media.temporaryFolder);
    try {
      await copyIntactFile(media, { kind: 'photo', id, sha256 }, spool);
      // Small ones go first.
      await inMemory.runExclusive(() => append(id, spool), 1, -spool.size);
    } finally {
      await spool.close();
    }
  }

  try {
    // An open file needs no name, and without one it cannot outlive a crash.
    await rm(path);
    while (unread.length > 0) {
      await Promise.all(unread.splice(0, READS_AT_ONCE).map(stage));
    }
    return await render(photos);
  } finally {
    await file.close();
  }
}
