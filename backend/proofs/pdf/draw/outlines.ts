// Draws text as shapes. Each glyph is stored once, and placed wherever it is used.
import type { Glyph } from 'fontkit';

import type { MarkOf } from '../marks';
import { openFont, shapeWords } from '../text/shaping';

const rounded = (numbers: number[], digits: number) =>
  numbers.map((it) => Number(it.toFixed(digits))).join(' ');

/** PDF has only cubic curves. */
function toCubic([x = 0, y = 0]: number[], curve: number[]) {
  const [controlX = 0, controlY = 0, endX = 0, endY = 0] = curve;
  const between = (end: number, control: number) => (end + 2 * control) / 3;
  return [
    ...[between(x, controlX), between(y, controlY)],
    ...[between(endX, controlX), between(endY, controlY)],
    ...[endX, endY],
  ];
}

const OPERATORS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'c',
  bezierCurveTo: 'c',
  closePath: 'h',
};

/** Null for a glyph with no ink, such as a space. */
function storeGlyph(pdf: PDFKit.PDFDocument, { path }: Glyph, em: number) {
  if (path.commands.length === 0) return null;
  let pen: number[] = [];
  const steps = path.commands.map(({ command, args }) => {
    const points = command === 'quadraticCurveTo' ? toCubic(pen, args) : args;
    pen = args.slice(-2);
    return `${rounded(points, 1)} ${OPERATORS[command]}`;
  });
  const { minX, minY, maxX, maxY } = path.cbox;
  const form = pdf.ref({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [minX - em, minY - em, maxX + em, maxY + em],
    Resources: {},
  });
  form.end(`${steps.join(' ')} f`);
  return form;
}

export function outlineDrawer(pdf: PDFKit.PDFDocument) {
  const forms = new Map<string, PDFKit.PDFKitReference | null>();

  return (mark: MarkOf<'outline'>) => {
    const { font } = openFont(mark.font);
    const em = font.unitsPerEm;
    const steps: string[] = [];
    let pen = 0;
    for (const { glyphs, width } of shapeWords(mark)) {
      for (const { id, x, y } of glyphs) {
        const name = `${font.postscriptName}-${id}`;
        if (!forms.has(name)) {
          forms.set(name, storeGlyph(pdf, font.getGlyph(id), em));
        }
        const form = forms.get(name);
        if (!form) continue;
        pdf.page.xobjects[name] = form;
        const place = rounded([(pen + x) * em, y * em], 0);
        steps.push(`q 1 0 0 1 ${place} cm /${name} Do Q`);
      }
      pen += width;
    }
    pdf
      .save()
      .fillColor(mark.color, mark.opacity ?? 1)
      .translate(mark.x, mark.y)
      .rotate(-(mark.degrees ?? 0))
      .scale(mark.size / em, -mark.size / em)
      .addContent(steps.join('\n'))
      .restore();
  };
}
