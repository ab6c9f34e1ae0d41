import type { ProofDocument, Strokes } from '@psf/core';

import type { MediaStore } from '../../media';

export const PAGE_PICTURE_TYPE = 'image/webp';

export interface PdfOptions {
  isDraft: boolean;
  strokes: Strokes | null;
  createdAt: Date;
}

/** The distinct characters of a text that no font has. */
export declare function findUnprintable(text: string): string[];

export declare function makePdf(
  media: MediaStore,
  document: ProofDocument,
  options: PdfOptions
): Promise<{ bytes: Buffer; pageCount: number }>;

/** Of the draft. It reads no photo. */
export declare function countPages(document: ProofDocument): Promise<number>;

/** Pages count from 1. Null if the draft has no such page. */
export declare function drawDraftPage(
  media: MediaStore,
  document: ProofDocument,
  page: number
): Promise<Buffer | null>;

export declare function drawSignedPage(
  sha256: string,
  readPdf: () => Promise<Buffer>,
  page: number
): Promise<Buffer>;
