// A proof as a PDF, and its pages as pictures. The work is done in threads.
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';

import type { ProofDocument } from '@psf/core';

import type { MediaFile, MediaStore } from '../../media';
import { sha256Of } from '../../sha256';
import { type StagedBytes, asBuffer, release } from './bytes';
import type { PdfInput, PdfOptions } from './draw/writePdf';
import { PAGE, PIXELS_PER_POINT, type Page } from './marks';
import { cachedWork, sharedWork } from './memo';
import { withPhotos, withStoredFile } from './staging';
import { RenderThread } from './thread';

export type { PdfOptions };

export const PAGE_PICTURE_TYPE = 'image/jpeg';

/** Of a document as JSON. A longer one can take seconds. */
const LONG_TEXT = 80_000;
const MANY_MARKS = 3000;
const MOST_MARKS_KEPT = 50_000;
const MOST_PICTURE_BYTES_KEPT = 8 * 2 ** 20;

const usualThread = new RenderThread({ idleMs: 5 * 60_000, heapMb: 256 });
/** Keeps a very long text from holding up other proofs. It may need a large heap. */
const spareThread = new RenderThread({ idleMs: 1000, heapMb: 384 });

const layouts = cachedWork<Page[]>(MOST_MARKS_KEPT, (it) => it.flat().length);
const pictures = cachedWork<Buffer>(MOST_PICTURE_BYTES_KEPT, (it) => it.length);
const pdfs = sharedWork<Buffer>();
/** Pages that are asked for together read their PDF once. */
const signedPdfReader = new Semaphore(1);

async function layoutOf(document: ProofDocument) {
  const json = JSON.stringify(document);
  const key = sha256Of(json);
  const thread = json.length > LONG_TEXT ? spareThread : usualThread;
  const pages = await layouts(key, () => thread.run('layOut', document));
  return { key, pages };
}

/** WebP would be half the size, but takes thrice the time and much more memory. */
function toPicture(pixels: Uint8Array) {
  const width = PAGE.width * PIXELS_PER_POINT;
  const height = PAGE.height * PIXELS_PER_POINT;
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 70, optimizeCoding: false })
    .toBuffer()
    .finally(() => release(pixels));
}

/** The lowest `page` goes first, so nobody's first page waits for a long proof. */
function render(
  task: 'makePdf' | 'drawFirstPage',
  media: MediaStore,
  { title, caption, signer, exhibits }: ProofDocument,
  input: PdfOptions & Pick<PdfInput, 'pages'>,
  page: number
) {
  const about = { title, author: signer[0] ?? '', subject: caption.caseNumber };
  const { pages } = input;
  const thread = pages.flat().length > MANY_MARKS ? spareThread : usualThread;
  return withPhotos(media, { pages, exhibitCount: exhibits.length }, (photos) =>
    thread.run(task, { ...input, ...about, photos }, { priority: -page })
  );
}

/** The same document and options always give the same bytes. */
export async function makePdf(
  media: MediaStore,
  document: ProofDocument,
  options: PdfOptions
) {
  const { key, pages } = await layoutOf(document);
  // A PDF's dates have no milliseconds.
  const createdAt = new Date(new Date(options.createdAt).setMilliseconds(0));
  const settings = { ...options, createdAt };
  const bytes = await pdfs(key + JSON.stringify(settings), () =>
    render(
      'makePdf',
      media,
      document,
      { ...settings, pages },
      pages.length
    ).then(asBuffer)
  );
  return { bytes, pageCount: pages.length };
}

/** It reads no photo. */
export const countPages = async (document: ProofDocument) =>
  (await layoutOf(document)).pages.length;

/** Pages count from 1. Null if the draft has no such page. */
export async function drawDraftPage(
  media: MediaStore,
  document: ProofDocument,
  page: number
) {
  const { key, pages } = await layoutOf(document);
  const marks = pages[page - 1];
  if (!marks) return null;
  // Only this page is made, and only its photos are read.
  const input = { isDraft: true, strokes: null, createdAt: new Date() };
  return pictures(`${key} ${page}`, () =>
    render(
      'drawFirstPage',
      media,
      document,
      { ...input, pages: [marks] },
      page
    ).then(toPicture)
  );
}

/** The thread keeps the PDF open, for its next pages. */
export function drawSignedPage(
  media: MediaStore,
  { id, sha256 }: Omit<MediaFile, 'kind'>,
  page: number
) {
  const priority = -page;
  const draw = (pdf?: StagedBytes) =>
    usualThread.run('drawKeptPage', { sha256, page, pdf }, { priority });
  const rasterize = async () =>
    (await draw()) ??
    withStoredFile(media, { kind: 'proof', id, sha256 }, draw);
  return pictures(`${sha256} ${page}`, async () => {
    const pixels = await signedPdfReader.runExclusive(rasterize, 1, priority);
    if (!pixels) throw new Error('The PDF was not opened.');
    return toPicture(pixels);
  });
}
