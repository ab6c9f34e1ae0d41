import { PDFiumLibrary } from '@hyzyla/pdfium';

/** 180 to the inch, at which the smallest print can still be read. */
const PIXELS_PER_POINT = 2.5;

let library: Promise<PDFiumLibrary> | undefined;

/** Gives red, green, blue and alpha for each pixel. Pages count from 1. */
export async function rasterize(pdf: Uint8Array, page: number) {
  library ??= PDFiumLibrary.init();
  const document = await (await library).loadDocument(pdf);
  try {
    if (page < 1 || page > document.getPageCount()) {
      throw new Error(`The PDF has no page ${page}.`);
    }
    const { data, width, height } = await document
      .getPage(page - 1)
      .render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
    return { data, width, height };
  } finally {
    document.destroy();
  }
}
