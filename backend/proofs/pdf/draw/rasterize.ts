// Gives a page's pixels, each as red, green, blue and alpha. Pages count from 1.
import { type PDFiumDocument, PDFiumLibrary } from '@hyzyla/pdfium';
import { LRUCache } from 'lru-cache';

import { type StagedBytes, readStaged, release } from '../bytes';
import { PIXELS_PER_POINT } from '../marks';
import { KEPT_MS } from '../memo';

const MOST_BYTES_KEPT = 24 * 2 ** 20;

let library: PDFiumLibrary | undefined;

const kept = new LRUCache<string, PDFiumDocument>({
  maxSize: MOST_BYTES_KEPT,
  ttl: KEPT_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  dispose: (document) => document.destroy(),
});

async function open(pdf: Uint8Array) {
  library ??= await PDFiumLibrary.init();
  return library.loadDocument(pdf);
}

async function pixelsOf(document: PDFiumDocument, page: number) {
  if (page < 1 || page > document.getPageCount()) {
    throw new Error(`The PDF has no page ${page}.`);
  }
  const { data } = await document
    .getPage(page - 1)
    .render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
  return data;
}

export async function rasterize(pdf: Uint8Array, page: number) {
  const document = await open(pdf);
  try {
    return await pixelsOf(document, page);
  } finally {
    document.destroy();
  }
}

/** Null if the PDF is neither given nor still open from an earlier page. */
export async function rasterizeKept({
  sha256,
  page,
  pdf,
}: {
  sha256: string;
  page: number;
  pdf?: StagedBytes;
}) {
  if (pdf) {
    // One that is over the limit is kept too, but alone, and takes the others' room.
    if (pdf.length >= MOST_BYTES_KEPT) kept.clear();
    const size = Math.min(pdf.length, MOST_BYTES_KEPT);
    const bytes = readStaged(pdf);
    kept.set(sha256, await open(bytes), { size });
    release(bytes);
  }
  const document = kept.get(sha256);
  return document ? pixelsOf(document, page) : null;
}
