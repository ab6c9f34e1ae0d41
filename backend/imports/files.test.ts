import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { LIMITS } from '@psf/core';

import {
  HOUSTON,
  jobsOf,
  startImportOffice,
  statesOf,
} from './testing/importOffice';
import { workbookOf } from './testing/workbooks';

const { office, sendFile, previewFile } = await startImportOffice();

const CLEAN = [
  'Case number,Recipient,Address,City,State,ZIP,County,Documents,Due date,Reference',
  '99-CV-17,Renée Okafor,55 Court St Apt 2,Boston,MA,02108,Suffolk,Summons; Complaint,2099-05-06,0042',
  ',"Ames Glass, Inc.",18 Richmond Ter,Staten Island,NY,10301,Richmond,Subpoena,2099-11-20,0043',
].join('\n');
const expected = jobsOf(await previewFile(CLEAN));

const HEADINGS = [
  ...['Acct #', 'Docket No.', 'Debtor First Name', 'Debtor Last Name'],
  ...['Service Address', 'Papers', 'Serve by'],
];
const AS_SENT = [
  ['Placements, week 18'],
  [],
  HEADINGS,
  [
    '0042',
    ' 99-CV-17\u00a0',
    'Rene\u0301e',
    'Okafor',
    '55 Court St Apt 2\nBoston, Mass. 2108\u200b',
    'Summons\nComplaint',
    '5/6/99',
  ],
  [],
  [
    '0043',
    'N/A',
    '',
    'Ames Glass, Inc.',
    '18 Richmond Ter, Staten Island, New York 10301',
    'Subpoena',
    '20-Nov-2099',
  ],
  ['TOTAL', '2'],
];
const quoted = (cell: string) => (/[,\n]/.test(cell) ? `"${cell}"` : cell);
const separatedBy = (separator: string, end = '\r\n') =>
  AS_SENT.map((row) => row.map(quoted).join(separator)).join(end);

const refusalOf = async (bytes: Uint8Array | string) => {
  const { status, body } = await sendFile(bytes);
  return `${status} ${body.message}`;
};

it('reads a clean file', () => {
  expect(expected).toMatchObject([
    {
      caseNumber: '99-CV-17',
      recipientName: 'Renée Okafor',
      recipientKind: 'person',
      postcode: '02108',
      county: 'Suffolk County',
      pinSource: 'zip',
      documents: ['Summons', 'Complaint'],
      dueDate: '2099-05-06',
      clientReference: '0042',
    },
    { caseNumber: '', recipientKind: 'business', county: 'Richmond County' },
  ]);
});

describe('a file as people save it', () => {
  it.each([
    ['commas', separatedBy(',')],
    ['commas and spaces', separatedBy(', ')],
    ['semicolons and a byte order mark', `\ufeff${separatedBy(';')}`],
    ['tabs', separatedBy('\t', '\n')],
    ['bars and old line ends', separatedBy('|', '\r')],
    ['a workbook', workbookOf({ Jobs: AS_SENT })],
    ['an old workbook', workbookOf({ Jobs: AS_SENT }, { bookType: 'xls' })],
    [
      'a workbook with a cover',
      workbookOf({ Cover: [['Hello']], Jobs: AS_SENT }),
    ],
  ])('gives the same jobs with %s', async (_, bytes) => {
    const preview = await previewFile(bytes);
    expect(statesOf(preview)).toEqual(['ready', 'ready', 'skipped']);
    expect(preview.rows.map(({ number }) => number)).toEqual([4, 6, 7]);
    expect(jobsOf(preview)).toEqual(expected);
  });

  it('takes pasted rows, whose commas divide nothing', async () => {
    const text = `Ana Ruiz\t${HOUSTON}\nBo Li\t${HOUSTON}`;
    const { body } = await office.post('/imports/sheets', { text });
    expect(body.sheets[0].rows[1].cells).toEqual(['Bo Li', HOUSTON]);
  });

  it('reads a web page that is named as a workbook', async () => {
    const { body } = await sendFile(
      '<html><table><tr><td>Zoë &amp; Co</td><td>02134</td></tr></table></html>'
    );
    expect(body.sheets[0].rows[0].cells).toEqual(['Zoë & Co', '02134']);
  });
});

describe('a workbook’s cells', () => {
  const read = async (cells: unknown[], options?) =>
    (await sendFile(workbookOf({ Jobs: [cells] }, options))).body.sheets[0]
      .rows[0];

  it('are read as they are shown, with every digit of a long number', async () => {
    const row = await read([
      { t: 'n', v: 2134, z: '00000' },
      202700417001234,
      { t: 'e', v: 0x2a },
    ]);
    expect(row.cells).toEqual(['02134', '202700417001234', '#N/A']);
  });

  it.each([
    [46450, 'dd/mm/yyyy', false, '2027-03-04'],
    [46450, 'd-mmm', false, '2027-03-04'],
    [46449.9999999, 'm/d/yy h:mm', false, '2027-03-04'],
    [44988, 'm/d/yy', true, '2027-03-04'],
  ])('give the day behind %s as %s', async (v, z, date1904, day) => {
    expect((await read([{ t: 'n', v, z }], { date1904 })).days).toEqual({
      0: day,
    });
  });

  it('belong to each row that they span, and a hidden row is skipped', async () => {
    const table = [
      ['Case #', 'Name', 'Address', 'Due'],
      ['CV-1', 'Ana', HOUSTON, '3/14/2099'],
      [null, 'Bo', HOUSTON, '3/14/2099'],
      ['CV-2', 'Cy', HOUSTON, '3/14/2099'],
    ];
    const extras = {
      '!merges': [{ s: { r: 1, c: 0 }, e: { r: 2, c: 0 } }],
      '!rows': [{}, {}, {}, { hidden: true }],
    };
    const { rows } = await previewFile(workbookOf({ Jobs: table }, { extras }));
    expect(rows).toMatchObject([
      { state: 'ready', job: { caseNumber: 'CV-1' } },
      { state: 'ready', job: { caseNumber: 'CV-1' } },
      { state: 'skipped', skippedAs: 'hidden' },
    ]);
  });

  it('are a fault where a formula was never worked out', async () => {
    const table = [
      ['Name', 'Address', 'Due'],
      ['Ana', HOUSTON, { t: 'n', f: 'TODAY()+9' }],
    ];
    const { rows } = await previewFile(workbookOf({ Jobs: table }));
    expect(rows[0].faults).toMatchObject([
      { cell: 'C2', message: expect.stringContaining('no saved result') },
    ]);
  });
});

describe('a file that cannot be read', () => {
  const workbook = workbookOf({ Jobs: AS_SENT });

  it.each([
    ['Windows text', Buffer.from('Name\nZoë', 'latin1'), /^422 .*CSV UTF-8/],
    ['UTF-16', Buffer.from('Name\nAna', 'utf16le'), /^422 .*CSV UTF-8/],
    ['nothing', ' \n,,\n', /^422 This spreadsheet is empty/],
    [
      'an open quotation mark',
      'Name,Zip\n\n"Ana,1',
      /^422 Row 3 .*never closed/,
    ],
    ['a stray comma', 'Name,Zip\nLi, Bo,1', /^422 Row 2 has 3 cells/],
    ['half a workbook', workbook.subarray(0, 2000), /^422 .*cut short/],
    ['another zip', zipSync({ 'a.txt': strToU8('a') }), /^422 .*no workbook/],
    [
      'too many rows',
      'Ana,1\n'.repeat(LIMITS.sheetRows + 1),
      /^413 .*10,000 rows/,
    ],
    ['too many columns', 'a,'.repeat(300), /^413 Row 1 .*200 columns/],
    [
      'too many bytes',
      Buffer.alloc(LIMITS.sheetBytes + 1, 'a'),
      /^413 .*20 MB/,
    ],
  ])('is refused by name: %s', async (_, bytes, refusal) => {
    expect(await refusalOf(bytes)).toMatch(refusal);
  });

  it('is refused if it unzips to a huge size, even if it says otherwise', async () => {
    const size = 50 * 2 ** 20;
    const parts = { ...unzipSync(workbook), filler: new Uint8Array(size) };
    const zip = Buffer.from(zipSync(parts, { level: 1 }));
    expect(await refusalOf(zip)).toMatch(/^413 This workbook unzips/);

    const stated = Buffer.alloc(4);
    stated.writeUInt32LE(size);
    zip.writeUInt32LE(10, zip.lastIndexOf(stated));
    expect(await refusalOf(zip)).toMatch(/^422 This workbook is damaged/);
  });
});
