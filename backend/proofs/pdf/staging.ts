// Photos and PDFs go to a thread in a temporary file, and so do not wait in memory.
import { Mutex, Semaphore } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { ProofExhibit } from '@psf/core';

import type { MediaFile, MediaStore } from '../../media';
import { Spool } from '../../media/spool';
import { copyIntactFile } from '../../photos/files';
import { type StagedBytes, release } from './bytes';
import type { EmbeddedPhoto, Page } from './marks';
import { toEmbedded } from './photos';

/** For all the photos of one proof. Each has an equal share. */
const PHOTO_BUDGET_BYTES = 60 * 2 ** 20;
const READS_AT_ONCE = 3;
const MANY_PHOTOS = 20;

/** Made together, their PDFs would all be in memory together. */
const largeProofs = new Mutex();

// Decoding can take much memory, and one of the four threads that files need.
const inMemory = new Semaphore(1);

type Photo = ProofExhibit['photo'];

async function withTemporaryFile<Result>(
  { temporaryFolder }: MediaStore,
  work: (file: FileHandle) => Promise<Result>
) {
  const path = join(temporaryFolder, randomUUID());
  const file = await open(path, 'ax+', 0o600);
  try {
    // An open file needs no name, and without one it cannot outlive a crash.
    await rm(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

async function stagePhotos(
  media: MediaStore,
  unread: Photo[],
  mostBytesEach: number,
  file: FileHandle
) {
  const photos: EmbeddedPhoto[] = [];
  let offset = 0;

  async function append(id: string, spool: Spool) {
    const original = await spool.toBuffer();
    const { bytes, ...photo } = await toEmbedded(original, mostBytesEach);
    await file.appendFile(bytes);
    photos.push({ id, ...photo, fd: file.fd, offset, length: bytes.length });
    offset += bytes.length;
    release(original);
  }

  async function stage({ id, sha256 }: Photo) {
    const spool = new Spool(media.temporaryFolder);
    try {
      await copyIntactFile(media, { kind: 'photo', id, sha256 }, spool);
      // Small ones go first.
      await inMemory.runExclusive(() => append(id, spool), 1, -spool.size);
    } finally {
      await spool.close();
    }
  }

  for (let at = 0; at < unread.length; at += READS_AT_ONCE) {
    await Promise.all(unread.slice(at, at + READS_AT_ONCE).map(stage));
  }
  return photos;
}

/** `exhibitCount` is of the whole proof, of which `pages` may be a part. */
export function withPhotos<Result>(
  media: MediaStore,
  { pages, exhibitCount }: { pages: Page[]; exhibitCount: number },
  render: (photos: EmbeddedPhoto[]) => Promise<Result>
) {
  const shown = pages
    .flat()
    .flatMap((mark) => (mark.kind === 'exhibit' ? mark.exhibit.photo : []));
  if (shown.length === 0) return render([]);
  const share = PHOTO_BUDGET_BYTES / exhibitCount;
  const work = () =>
    withTemporaryFile(media, async (file) =>
      render(await stagePhotos(media, shown, share, file))
    );
  return shown.length > MANY_PHOTOS ? largeProofs.runExclusive(work) : work();
}

export const withStoredFile = <Result>(
  media: MediaStore,
  stored: MediaFile,
  render: (bytes: StagedBytes) => Promise<Result>
) =>
  withTemporaryFile(media, async (file) => {
    await copyIntactFile(media, stored, {
      append: (chunk) => file.appendFile(chunk),
    });
    const { size } = await file.stat();
    return render({ fd: file.fd, offset: 0, length: size });
  });
