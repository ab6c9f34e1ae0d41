import { describe, expect, it } from 'vitest';

import { HOUSTON, startImportOffice, statesOf } from './testing/importOffice';

const { readRow, preview, server, office } = await startImportOffice();

const fix = (field: string, text: string) => ({
  fixes: [{ row: 2, field, text }],
});
const BAGBY = {
  addressLine: '901 Bagby St',
  city: 'Houston',
  state: 'TX',
  postcode: '77002',
};
const STREET = { Address: '901 Bagby St' };

describe('an address', () => {
  it.each([
    { Address: '901 Bagby St Houston TX 77002' },
    { ...STREET, City: 'Houston', State: 'texas', ZIP: '77,002' },
    { ...STREET, City: 'Houston', ZIP: '77002.0' },
    { ...STREET, 'City, State, ZIP': 'Houston, TX 77002' },
    { Address: '901 Bagby St, Houston', State: 'TX', ZIP: '="77002"' },
    { Address: '901 Bagby St, Houston, TX', ZIP: '77002' },
    { Address: HOUSTON, City: 'HOUSTON', ZIP: '77002' },
  ])('is read from %j', async (cells) => {
    expect(await readRow(cells)).toMatchObject({ state: 'ready', job: BAGBY });
  });

  it.each([
    ['2108', '02108'],
    ['21081234', '02108-1234'],
    ['2108-1234', '02108-1234'],
  ])('gets back the zero of the ZIP code %s', async (ZIP, postcode) => {
    const row = await readRow({ ...STREET, City: 'Boston', State: 'MA', ZIP });
    expect(row.job.postcode).toBe(postcode);
  });

  it('gains the unit of its own column', async () => {
    expect((await readRow({ Apt: '4B' })).job.addressLine).toBe(
      '901 Bagby St Unit 4B'
    );
    expect((await readRow({ Unit: 'Ste 9' })).job.addressLine).toBe(
      '901 Bagby St Ste 9'
    );
  });

  it('takes given coordinates as its pin', async () => {
    const row = await readRow({
      Address: 'B12 Calle 3, San Juan, PR 00926',
      Coordinates: '18.3617, -66.0561',
    });
    expect(row).toMatchObject({ state: 'ready', job: { pinSource: 'manual' } });
  });
});

describe('a fault names its cell and its cause', () => {
  it.each([
    [{ Recipient: ' ' }, 'A2', /recipient is missing/],
    [{ Recipient: 'a'.repeat(501) }, 'A2', /at most 500/],
    [{ Address: '901 Bagby St' }, 'B2', /street, city, state and ZIP/],
    [
      { Address: '901 Bagby St, Rear, TX 77002' },
      'B2',
      /comma before the city/,
    ],
    [
      { Address: `${HOUSTON}; 5 Elm St, Dallas, TX 75201` },
      'B2',
      /two addresses/,
    ],
    [{ Address: '901 Bagby St, Houston, TX 10001' }, 'B2', /ZIP code/],
    [{ Address: 'PSC 2 Box 9, APO, AE 09012' }, 'B2', /military/i],
    [{ ZIP: '77003' }, 'C2', /address says 77002/],
    [
      { ...STREET, City: 'Houston', State: 'TX', ZIP: '7700' },
      'E2',
      /ZIP code/,
    ],
    [
      { ...STREET, City: 'Houston', State: 'Texus', ZIP: '77002' },
      'D2',
      /not a US state/,
    ],
    [
      { ...STREET, City: '', State: 'TX', ZIP: '77002' },
      'C2',
      /city is missing/,
    ],
    [
      { State: 'Texs', ...STREET, City: 'Houston', ZIP: '77002' },
      'C2',
      /mean Texas\?$/,
    ],
    [{ County: 'Haris' }, 'C2', /is in Harris County\.$/],
    [{ 'Case #': '2.027E+11' }, 'C2', /digits are lost/],
    [{ Court: '#REF!' }, 'C2', /shows #REF!/],
    [{ Due: 'ASAP' }, 'C2', /not a due date/],
    [{ Due: '2/30/2099' }, 'C2', /not a due date/],
    [{ Due: '46450' }, 'C2', /Format the column as dates/],
    [{ Rush: 'maybe' }, 'C2', /rush/],
    [{ Server: 'Nobody' }, 'C2', /No active user/],
  ])('for %j', async (cells, cell, message) => {
    const { state, faults } = await readRow(cells);
    expect(state).toBe('fault');
    expect(faults).toMatchObject([
      { cell, message: expect.stringMatching(message) },
    ]);
  });
});

describe('a county', () => {
  it('that does not fit is questioned, and believed once it is chosen', async () => {
    const { faults } = await readRow({ County: 'Dallas' });
    expect(faults).toMatchObject([
      { field: 'county', choices: ['Harris County', 'Dallas County'] },
    ]);
    const [unread] = (await readRow({ County: 'LA' })).faults;
    expect(unread.choices).toEqual(['Harris County']);
    const mended = await readRow(
      { County: 'Dallas' },
      fix('county', 'Dallas County')
    );
    expect([mended.state, mended.job.county]).toEqual([
      'ready',
      'Dallas County',
    ]);
  });

  it('near a border is kept if given, and pointed out if not', async () => {
    const Address = '10 Harvard Ave, Allston, MA 02134';
    expect(await readRow({ Address, County: 'Norfolk' })).toMatchObject({
      job: { county: 'Norfolk County' },
      faults: [],
    });
    expect(await readRow({ Address })).toMatchObject({
      job: { county: 'Suffolk County' },
      notices: [
        {
          field: 'county',
          choices: expect.arrayContaining(['Norfolk County']),
        },
      ],
    });
  });
});

describe('a due date', () => {
  const read = (dates: string[], choices = {}) =>
    preview(
      [
        ['Name', 'Address', 'Due'],
        ...dates.map((day, n) => [`Ana ${n}`, HOUSTON, day]),
      ],
      choices
    );
  const daysOf = ({ rows }) => rows.map(({ job }) => job.dueDate);

  it('is read in any spelling', async () => {
    const spellings = [
      '3/4/2099 0:00',
      '03-04-99',
      'Wed, March 4th, 2099',
      '20990304',
      '2099-03-04T17:00:00Z',
    ];
    expect(new Set(daysOf(await read(spellings)))).toEqual(
      new Set(['2099-03-04'])
    );
  });

  it('has its month first, which is said once if no date shows it', async () => {
    const { rows } = await read(['3/4/99', '5/6/99']);
    expect(rows.map(({ notices }) => notices.length)).toEqual([1, 0]);
    expect((await read(['3/4/99', '5/16/99'])).rows[0].notices).toEqual([]);
  });

  it('is asked about if another has its day first, even once that is mended', async () => {
    const dates = ['25/3/99', '3/4/99'];
    const asked = await read(dates, fix('dueDate', 'March 25, 2099'));
    expect(asked.needsDateOrder).toBe(true);
    expect(asked.rows[1].faults).toMatchObject([
      { choices: ['March 4, 2099', 'April 3, 2099'] },
    ]);
    const told = await read(dates, { dateOrder: 'dayFirst' });
    expect(daysOf(told)).toEqual(['2099-03-25', '2099-04-03']);
  });

  it('is asked for once if there is no column, and pointed out if it has passed', async () => {
    const table = [
      ['Name', 'Address'],
      ['Ana', HOUSTON],
    ];
    expect((await preview(table)).missing).toEqual(['dueDate']);
    expect((await read(['2001-01-05'])).rows[0].notices).toMatchObject([
      { message: 'This date has passed.' },
    ]);
  });
});

it('takes the defendant for the recipient only where no column names one', async () => {
  const table = [
    ['Defendant', 'Address'],
    ['Bo Li', HOUSTON],
  ];
  const { rows } = await preview(table);
  expect(rows[0].job).toMatchObject({
    recipientName: 'Bo Li',
    defendant: 'Bo Li',
  });
  expect((await readRow({ Recipient: '', Defendant: 'Bo Li' })).state).toBe(
    'fault'
  );
});

it('uses the chosen server and documents only where the row gives none', async () => {
  const chosen = { assignedUserId: office.id, documents: ['Notice'] };
  const own = { Server: server.email.toUpperCase(), Docs: '1. Writ\n2. Order' };
  expect((await readRow(own, chosen)).job).toMatchObject({
    assignedUserId: server.id,
    documents: ['Writ', 'Order'],
  });
  expect((await readRow({ Server: '', Docs: '' }, chosen)).job).toMatchObject(
    chosen
  );
});

it('skips totals and repeated headings, but no recipient named Total', async () => {
  const headings = ['Name', 'Address', 'Balance', 'Notes'];
  const read = await preview(
    [
      headings,
      ['Total Wine', HOUSTON, '10'],
      ['Total Wine', '', '10'],
      headings,
      ['Grand total:', '', '20', 'checked'],
      ['', '', '20'],
      ['2 records'],
    ],
    { dueDate: '2099-01-05' }
  );
  expect(statesOf(read).slice(0, 2)).toEqual(['ready', 'fault']);
  expect(read.rows.slice(2).map(({ skippedAs }) => skippedAs)).toEqual([
    'headings',
    'total',
    'noJob',
    'total',
  ]);
});
