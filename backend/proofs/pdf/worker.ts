// All that would hold up the main thread. The build bundles this file by itself.
import { move } from 'piscina';

import { rasterize, rasterizeKept } from './draw/rasterize';
import { type PdfInput, writePdf } from './draw/writePdf';

export { layOut } from './layout';

/** The caller gets these very bytes, and no copy. */
const handBack = (bytes: Uint8Array) => move(bytes) as Uint8Array;

export const makePdf = async (input: PdfInput) =>
  handBack(await writePdf(input));

export const drawFirstPage = async (input: PdfInput) =>
  handBack(
    await rasterize(await writePdf({ ...input, isForPicture: true }), 1)
  );

export async function drawKeptPage(input: Parameters<typeof rasterizeKept>[0]) {
  const pixels = await rasterizeKept(input);
  return pixels && handBack(pixels);
}
