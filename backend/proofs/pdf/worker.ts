// All that would hold up the main thread. The build bundles this file by itself.
import { move } from 'piscina';

import { unshared } from './bytes';
import { rasterize } from './draw/rasterize';
import { type PdfInput, writePdf } from './draw/writePdf';

export { layOut } from './layout';

/** The caller gets these very bytes, and no copy. */
const handBack = (bytes: Uint8Array) => move(unshared(bytes)) as Uint8Array;

export const makePdf = async (input: PdfInput) =>
  handBack(await writePdf(input));

export const drawPage = async (input: { pdf: Uint8Array; page: number }) =>
  handBack(await rasterize(input.pdf, input.page));

export const drawFirstPage = async (input: PdfInput) =>
  drawPage({ pdf: await writePdf(input), page: 1 });
