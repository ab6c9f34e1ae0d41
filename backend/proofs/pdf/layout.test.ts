import { describe, expect, test } from 'vitest';

import {
  CAPTION,
  DRAFT,
  NO_PHOTOS,
  SIGNED,
  documentOf,
  pdfOf,
  rowOf,
  upTo,
  wordsUpTo,
} from '../../testing/proofDocuments';
import {
  openPdf,
  readPdf,
  readPdfPages,
  readPdfPieces,
} from '../../testing/readPdf';
import { countPages, makePdf } from './index';
import { layOut } from './layout';

const withoutSpaces = (text: string) => text.replace(/\s/g, '');
const HEADER = 'No. Date and time Address Result';

async function expectInsideMargins(pdf: Buffer) {
  const pieces = (await readPdfPieces(pdf)).flat();
  const outside = pieces.filter(
    ({ text, x, y, width, isInMargin }) =>
      text.trim() &&
      (x < 71.9 || x + width > 540.1 || (isInMargin && (y < 740 || y > 756)))
  );
  expect(outside).toEqual([]);
}

test('a proof reads in order, on US Letter, and says what it is', async () => {
  const bytes = await pdfOf();
  const [page] = await readPdfPages(bytes);
  expect(page).toBe(
    [
      CAPTION.court,
      'Bayou Credit Union, Plaintiff(s), v. Dana Whitfield, Defendant(s).',
      'Cause No. 2025-01234 Return of Service',
      'I, Sam Ortega, declare as follows:',
      '1. I am at least 18 years old, and I am not a party to this case.',
      '2. The office received: (a) Citation (b) Original Petition',
      `3. I made the following attempts: ${HEADER}`,
      `1 ${rowOf(1).when} ${rowOf(1).address} There was no answer.`,
      `2 ${rowOf(2).when} ${rowOf(2).address} There was no answer.`,
      documentOf().closing,
      'Sam Ortega Texas certification number PSC-14402',
      'Cause No. 2025-01234 · Return of Service Page 1 of 1',
    ].join(' ')
  );

  const pdf = await openPdf(bytes);
  expect((await pdf.getPage(1)).view).toEqual([0, 0, 612, 792]);
  expect((await pdf.getMetadata()).info).toMatchObject({
    Title: 'Return of Service',
    Author: 'Sam Ortega',
    Language: 'en-US',
    CreationDate: 'D:20250302034000Z',
    ModDate: 'D:20250302034000Z',
  });
  await pdf.destroy();
});

test('the same proof gives the same bytes', async () => {
  expect((await pdfOf()).equals(await pdfOf())).toBe(true);
});

test('a case with one party names no plaintiff or defendant', async () => {
  const caption = {
    ...CAPTION,
    plaintiff: 'In re Estate of Lee',
    defendant: '',
  };
  expect(await readPdf(await pdfOf({ caption }))).toContain(
    'District In re Estate of Lee Cause No.'
  );
});

test('a text is set closer only if that saves a page', () => {
  const settings = [150, 270, 500].map((count) => {
    const pages = layOut(
      documentOf({ paragraphs: [{ text: wordsUpTo(count) }] })
    );
    return [pages.length, pages[0].find((it) => it.text === '1.').size];
  });
  expect(settings).toEqual([
    [1, 11],
    [1, 10.5],
    [2, 11],
  ]);
});

test("a court's long name is broken after a comma", () => {
  const lines = [
    'Circuit Court of the Thirteenth Judicial Circuit,',
    'in and for Hillsborough County, Florida',
  ];
  const [page] = layOut(
    documentOf({ caption: { ...CAPTION, court: lines.join(' ') } })
  );
  expect(page.slice(0, 2).map(({ text }) => text)).toEqual(lines);
});

test('a long title leaves the footer its whole case number', async () => {
  const caseNumber = 'Case No. 50-2025-CA-012345-XXXX-MB-Division-AF';
  const title = 'Second Amended Verified Return of Non-Service';
  const pdf = await pdfOf({ title, caption: { ...CAPTION, caseNumber } });
  expect(await readPdf(pdf)).toMatch(
    new RegExp(`${caseNumber} · Second Amended [\\w -]+… Page 1 of 1$`)
  );
});

test('only a draft is marked, once on each page and outside its sentences', async () => {
  const text = wordsUpTo(1500);
  const draft = await pdfOf({ paragraphs: [{ text }] }, DRAFT);
  const pages = await readPdfPages(draft);
  expect(pages.length).toBeGreaterThan(2);
  for (const page of pages) expect(page.match(/DRAFT/g)).toHaveLength(1);
  expect(await readPdf(draft)).toContain(text);
  expect(await readPdf(await pdfOf())).not.toContain('DRAFT');
});

describe('no text is lost, or leaves the margins', () => {
  test('30 attempts, 50 documents and notes of 10,000 characters', async () => {
    const notes = wordsUpTo(1200).replace(/(0) /g, '$1\n');
    const items = upTo(50).map((n) => `Paper ${n} ${wordsUpTo(n % 20)}`.trim());
    const attempts = upTo(30).map((n) =>
      rowOf(n, [`Visit ${n}.`, n % 15 ? wordsUpTo(n * 2) : notes])
    );
    const document = documentOf({
      paragraphs: [
        { text: notes, items },
        { text: 'Attempts:', attempts },
      ],
      closing: wordsUpTo(220, 'sworn'),
    });
    const { bytes, pageCount } = await makePdf(NO_PHOTOS, document, SIGNED);

    const text = (await readPdf(bytes)).replaceAll(`${HEADER} `, '');
    for (const typed of [
      notes,
      document.closing,
      `(z) ${items[25]} (aa) ${items[26]}`,
      ...items,
      ...attempts.map(({ result }) => result.join(' ')),
    ]) {
      expect(text).toContain(typed.replaceAll('\n', ' '));
    }
    await expectInsideMargins(bytes);

    const pages = await readPdfPages(bytes);
    expect([pageCount, await countPages(document)]).toEqual([
      pages.length,
      pages.length,
    ]);
    const first = pages.findIndex((page) => page.includes('Visit 1.'));
    const last = pages.findLastIndex((page) => page.includes('word1200'));
    pages.forEach((page, index) => {
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      if (index > first && index <= last) expect(page).toMatch(/^No\. Date/);
    });
  });

  test.each([
    ['a word', 'W'.repeat(500)],
    ['an address on the web', `https://example.com/${'a1?b=2&'.repeat(68)}`],
    ['Chinese', '我到了门口，没有人应门。'.repeat(41)],
    ['Arabic', 'بم'.repeat(250)],
    ['short lines', 'x\n'.repeat(250).trim()],
  ])('%s of 500 characters, in every place', async (_name, long) => {
    const row = { number: 1, when: long, address: long, result: [long] };
    const bytes = await pdfOf({
      caption: {
        ...{ court: long, plaintiff: long, defendant: long },
        caseNumber: `No. ${long}`,
      },
      paragraphs: [{ text: long, items: [long], attempts: [row] }],
      closing: long,
      signer: [long, long],
      notary: [long, 'Notary public'],
    });
    await expectInsideMargins(bytes);

    const pages = await readPdfPieces(bytes);
    const body = pages.flat().filter(({ isInMargin }) => !isInMargin);
    const [letter] = withoutSpaces(long).slice(-1);
    const count = (text: string) => text.split(letter).length - 1;
    expect(count(body.map(({ text }) => text).join(''))).toBe(13 * count(long));
    for (const page of await readPdfPages(bytes)) {
      expect(page).toMatch(/… · Return of Service Page \d+ of \d+$/);
    }
  });
});
