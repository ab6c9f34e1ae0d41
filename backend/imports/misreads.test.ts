// Sheets that could be read in a way that looks right and is wrong.
import { describe, expect, it } from 'vitest';

import { chooseLayout } from './columns';
import { cleanCell } from './rows/cells';
import {
  DUE,
  HOUSTON,
  asRows,
  startImportOffice,
  statesOf,
} from './testing/importOffice';
import { workbookOf } from './testing/workbooks';

const { office, sendFile, previewFile, preview, readRow, newClient, addJob } =
  await startImportOffice();

const DALLAS = '1 Main St, Dallas, TX 75201';
const tableOf = (...lines: string[]) => lines.map((line) => line.split('|'));
const layoutOf = (...lines: string[]) =>
  chooseLayout({ rows: asRows(tableOf(...lines)) }, []);
const fieldsOf = (...lines: string[]) =>
  layoutOf(...lines)
    .columns.map((field) => field ?? '')
    .join('|');

describe('the columns', () => {
  it.each([
    ['Property Address|Service Address|Name', '|address|recipientName'],
    ['Property Address|Mailing Address|City|State|Zip', 'address||||'],
    ['Mailing Address|Mailing Zip|Service Address', '||address'],
    [
      'Mailing Address|Service Address|Mailing City|Service City',
      '|address||city',
    ],
    [
      'Mailing Address|Tenant|Unit|Property Address',
      '|recipientName|unit|address',
    ],
    ['Address|Email Address|City', 'address||city'],
    ['Address 1|City 1|Address 2|City 2', 'address|city||'],
    ['House #|Street Name|Unit/Suite', 'address|address|unit'],
    [
      'Index|Cause|Case ID|Docket No.|Party|Name',
      '|||caseNumber||recipientName',
    ],
    ['Due|Due Date|Serve By', '||dueDate'],
    ['Name|Last Name', 'firstName|lastName'],
    ['Defendant 1|Defendant 2|Address', 'defendant||address'],
  ])('of %s are %s', (headings, fields) => {
    expect(fieldsOf(headings)).toBe(fields);
  });

  it.each([
    [
      '|Plaintiff|||Defendant Information||',
      'Case #|Name|Address|Zip|Name|Address|Zip',
      'caseNumber|plaintiff|||defendant|address|postcode',
    ],
    [
      'Case #|Plaintiff||Defendant||Due date|Docs',
      '|Name|Address|Name|Address||',
      'caseNumber|plaintiff||defendant|address|dueDate|documents',
    ],
    [
      'Case|First|Last|Service||Serve',
      'Number|Name|Name|Address|City|By',
      'caseNumber|firstName|lastName|address|city|dueDate',
    ],
    ['Plaintiff|Sample Bank', 'Name|Address', 'recipientName|address'],
  ])('under %s and %s are %s', (upper, lower, fields) => {
    expect(fieldsOf(upper, lower)).toBe(fields);
  });

  it.each(['xlsx', 'xls'] as const)(
    'that an %s hides come last',
    async (bookType) => {
      const table = tableOf('Name|Address|Address', `Ana|${DALLAS}|${HOUSTON}`);
      const extras = { '!cols': [{ wch: 9 }, { wch: 9, hidden: true }] };
      expect(
        await previewFile(workbookOf({ Jobs: table }, { bookType, extras }))
      ).toMatchObject({
        headings: ['Name', 'Address (hidden)', 'Address'],
        columns: ['recipientName', null, 'address'],
      });
    }
  );
});

describe('no row is lost', () => {
  it.each([
    ['Name|Address', `Ana|${HOUSTON}`, 'Name|Address|Notes'],
    ['Who|Where|What|How', `Ana|${HOUSTON}|Writ`, `Bo|${HOUSTON}|Notice|Rush`],
  ])('above a later row that looks like headings, under %s', (...lines) => {
    expect(layoutOf(...lines).headingRow).toBe(1);
  });

  it.each([
    'Name,Notes\nAna,"call first\nBo,ok\nCy,"dog"\n',
    'Name\tNotes\nAna\t"\nBo\t"',
  ])('between two quotation marks in %j', async (text) => {
    expect((await sendFile(text)).body.message).toMatch(
      /^Row 2 .*never closed/
    );
  });

  it('though quotation marks and line breaks may stand in a cell', async () => {
    const { body } = await sendFile('"Bo" Li\t6\'2"\t"""Rex"" bites\nhard"');
    expect(body.sheets[0].rows[0].cells).toEqual([
      '"Bo" Li',
      '6\'2"',
      '"Rex" bites\nhard',
    ]);
  });

  it('as a total, if it names someone', async () => {
    const row = await readRow({ Address: '', Notes: 'Total due 500' });
    expect(row.state).toBe('fault');
  });
});

it('refuses a stray comma that pushes out only an empty cell', async () => {
  const shifted = 'Plaintiff,Defendant,Notes\nBank, N.A.,Ana,\nBank,Bo,';
  expect((await sendFile(shifted)).body.message).toMatch(/^Row 2 has 4 cells/);
  expect((await sendFile('Name,Notes\nAna,a,\nBo,b,')).status).toBe(200);
});

describe('a cell', () => {
  const IN_PARTS = { City: 'Houston', State: 'TX', ZIP: '77002' };

  it.each([
    [{ 'Co-Debtor': 'Bo Ruiz' }, /also names Bo Ruiz/],
    [{ Recipient: 'Ana and Bo Ruiz' }, /two people/],
    [{ Recipient: 'Ana Ruiz\nBo Ruiz' }, /two people/],
    [{ Address: '901 Bagby St or 5 Elm St', ...IN_PARTS }, /two addresses/],
    [{ Address: 'Unknown', ...IN_PARTS }, /no house number/],
  ])('is worth a look in %j', async (cells, message) => {
    expect((await readRow(cells)).notices).toMatchObject([
      { message: expect.stringMatching(message) },
    ]);
  });

  it.each([
    [{ Recipient: 'Ana Ruiz and all other occupants' }, {}],
    [{ Recipient: 'Ames & Li, LLC', 'Tenant 2': 'N/A' }, {}],
    [
      { Hazard: 'No', Unit: 'None' },
      { hazard: '', addressLine: '901 Bagby St' },
    ],
    [
      { Address: '901\nBagby St Apt 4', Unit: '4', ...IN_PARTS },
      { addressLine: '901 Bagby St Apt 4' },
    ],
    [
      { Address: '901 Bagby St', ...IN_PARTS, ZIP: '00007-7002' },
      { postcode: '77002' },
    ],
  ])('is plain in %j', async (cells, job) => {
    expect(await readRow(cells)).toMatchObject({
      state: 'ready',
      notices: [],
      job,
    });
  });

  it('gives a short ZIP code’s state only if the city agrees', async () => {
    const stateOf = async (City: string, ZIP: string) =>
      (await readRow({ Address: '55 Elm St', City, ZIP })).job.state;
    expect(await stateOf('Boston', '2108')).toBe('MA');
    expect(await stateOf('Houston', '7701')).toBe('');
  });

  it('is a fault if it is a ditto, or a unit that became a date', async () => {
    const table = [
      ['Case #', 'Name', 'Address', 'Unit', 'Due'],
      ['"', 'Ana', HOUSTON, { t: 'n', v: 46024, z: 'd-mmm' }, DUE],
    ];
    const { rows } = await previewFile(workbookOf({ Jobs: table }));
    expect(rows[0].faults).toMatchObject([{ cell: 'A2' }, { cell: 'D2' }]);
  });

  it('of any length is cut down before it is read, and is a fault', async () => {
    expect(cleanCell(`x${'\u0301\u0323'.repeat(1e6)}`)).toHaveLength(31);
    const long = 'a;'.repeat(1e6);
    const { faults } = await readRow({ County: long, Docs: long, Notes: long });
    expect(faults.map(({ cell }) => cell).sort()).toEqual(['C2', 'D2', 'E2']);
  });
});

describe('a duplicate', () => {
  it('is not another matter that has no case number yet', async () => {
    const table = tableOf(
      'Case #|File #|Plaintiff|Name|Address',
      ...['TBD|1|', 'TBD|2|', '||Ames Bank', '||Bayou Bank', 'TBD|2|'].map(
        (matter) => `${matter}|Ana|${HOUSTON}`
      )
    );
    expect(statesOf(await preview(table, { dueDate: DUE }))).toEqual([
      ...['ready', 'ready', 'ready', 'ready'],
      'duplicate',
    ]);
  });

  it('is each row of the office’s own export, which lists no documents', async () => {
    const { clientId } = await newClient();
    await addJob({ clientId, documents: ['Writ'] });
    const file = await office.get(`/jobs/export?clientId=${clientId}`);
    const { rows } = (await sendFile(file.body)).body.sheets[0];
    expect(statesOf(await preview([], { rows, clientId }))).toEqual([
      'duplicate',
    ]);
  });
});

it('says when the city of a whole address may be a building', async () => {
  const table = tableOf(
    'Name|Address|City',
    'Ana|12 Oak St, Willow Creek, TX 77002|',
    'Ben|12 Oak St, Willow Creek, Houston, TX 77002|',
    'Cy|9 Elm St, The Woodlands, TX 77380|The Woodlands'
  );
  const { rows } = await preview(table, { dueDate: DUE });
  expect(
    rows.map(({ notices }) => notices.filter((it) => it.field === 'address'))
  ).toMatchObject([
    [{ message: expect.stringMatching(/add Houston/) }],
    [],
    [],
  ]);
});
