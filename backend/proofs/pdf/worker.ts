// All that would hold up the main thread. The build bundles this file by itself.
import sharp from 'sharp';

import { rasterize } from './draw/rasterize';
import { type PdfInput, writePdf } from './draw/writePdf';

export { layOut } from './layout';
export { writePdf };

sharp.cache(false);

export async function drawPage(input: { pdf: Uint8Array; page: number }) {
  const { data, width, height } = await rasterize(input.pdf, input.page);
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: 75, effort: 1 })
    .toBuffer();
}

export const drawFirstPage = async (input: PdfInput) =>
  drawPage({ pdf: await writePdf(input), page: 1 });
