import { PDFiumLibrary } from '@hyzyla/pdfium';

import { PIXELS_PER_POINT } from '../marks';

let library: Promise<PDFiumLibrary> | undefined;

/** Gives red, green, blue and alpha for each pixel. Pages count from 1. */
export async function rasterize(pdf: Uint8Array, page: number) {
  library ??= PDFiumLibrary.init();
  const document = await (await library).loadDocument(pdf);
  try {
    if (page < 1 || page > document.getPageCount()) {
      throw new Error(`The PDF has no page ${page}.`);
    }
    const { data } = await document
      .getPage(page - 1)
      .render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
    return data;
  } catch (error) {
    // After a failure, such as a lack of memory, the library is not to be trusted.
    library = undefined;
    throw error;
  } finally {
    document.destroy();
  }
}
