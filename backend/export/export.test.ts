import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import { startDeskOffice } from '../desk/testing/deskOffice';
import { SERVED } from '../testing/office';
import { readReportedJobs } from './records';
import { exportJobs } from './service';

vi.mock('../../core/common/limits', async (original) => ({
  LIMITS: { ...(await original()).LIMITS, jobsPerExport: 120 },
}));

vi.mock('./records', { spy: true });

const desk = await startDeskOffice();
const { backend, office, addJob, addJobs, addClient, upload, amend } = desk;

const download = (filter) =>
  office.get(`/jobs/export?${new URLSearchParams(filter)}`);

async function readCsv(filter) {
  const { body } = await download({ ...filter, format: 'csv' });
  return parse(body, { bom: true, columns: true });
}

/** Each row by its headings, with text as strings and all else as numbers. */
async function readWorkbook(filter) {
  const { status, body } = await download(filter);
  expect(status, body.message).toBe(200);
  const files = unzipSync(body);
  const [sheet, shared] = ['worksheets/sheet1', 'sharedStrings'].map((name) =>
    strFromU8(files[`xl/${name}.xml`])
  );
  expect(sheet).not.toContain('<f>');
  const texts = [...shared.matchAll(/<t\b[^>]*>(.*?)<\/t>/gs)].map(([, text]) =>
    text
      .replaceAll('&lt;', '<')
      .replaceAll('&gt;', '>')
      .replaceAll('&amp;', '&')
  );
  const cell = /<c r="([A-Z]+)\d+"([^>]*)><v>(.*?)<\/v>/g;
  const [headings, ...rows] = [...sheet.matchAll(/<row .*?<\/row>/g)].map(
    ([row]) =>
      [...row.matchAll(cell)].map(([, column, more, value]) => [
        column,
        more.includes('t="s"') ? texts[value] : Number(value),
      ])
  );
  const headingOf = Object.fromEntries(headings);
  return rows.map((row) =>
    Object.fromEntries(row.map(([column, value]) => [headingOf[column], value]))
  );
}

const IN_BOSTON = {
  ...{ addressLine: '12 Brighton Ave', city: 'Allston', state: 'MA' },
  ...{ county: 'Suffolk', postcode: '02134', lat: 42.353, lon: -71.132 },
};

it('tells a client where a job stands, and nothing of the office’s', async () => {
  const clientId = await addClient('Báker & "Lowe"');
  const job = await addJob({
    ...{ ...IN_BOSTON, clientId, caseNumber: '000123', isRush: true },
    ...{ recipientName: 'José "Pepe" Đỗ, <Jr.>', clientReference: '007' },
    ...{ hazard: 'Secret dog', instructions: 'Secret gate code' },
  });
  await addJob();
  await upload(job, { notes: 'Secret note', hazard: 'Secret gun' });
  await upload(job, {
    ...{ ...SERVED, outcome: 'substitute', personServed: 'Ana\nĐỗ' },
    attemptedAt: '2025-07-02T03:15:00Z',
  });

  const texts = {
    'Case number': '000123',
    Recipient: 'José "Pepe" Đỗ, <Jr.>',
    Status: 'Served',
    'Last result': 'Substitute service',
    'Last attempt zone': 'EDT',
    'Last attempt address': '12 Brighton Ave, Allston, MA 02134',
    'Person served': 'Ana Đỗ',
    ...{ Rush: 'Yes', Address: '12 Brighton Ave', City: 'Allston' },
    ...{ State: 'MA', 'ZIP code': '02134', Client: 'Báker & "Lowe"' },
    ...{ 'Client reference': '007', 'Assigned to': 'Sam Server' },
  };
  expect(await readCsv({ clientId })).toEqual([
    {
      ...{ ...texts, Court: '', Plaintiff: '', Defendant: '', Attempts: '2' },
      ...{ 'Last attempt': '2025-07-01 23:15', 'Served on': '2025-07-01' },
      'Due date': '2027-03-01',
    },
  ]);
  // Excel counts days from the end of 1899.
  expect(await readWorkbook({ clientId })).toEqual([
    {
      ...{ ...texts, Attempts: 2, 'Served on': 45_839, 'Due date': 46_447 },
      'Last attempt': expect.closeTo(45_839 + 23.25 / 24, 6),
    },
  ]);

  const { body, headers } = await download({ clientId, format: 'csv' });
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toMatch(
    /^attachment; filename="jobs-baker-lowe-\d{4}-\d\d-\d\d\.csv"$/
  );
});

it('gives the last result as amended, by when it happened', async () => {
  const clientId = await addClient();
  const job = await addJob({ clientId });
  async function standing() {
    const [row] = await readCsv({ clientId });
    const names = [
      'Status',
      'Attempts',
      'Last result',
      'Last attempt',
      'Served on',
    ];
    return names.map((name) => row[name]).join('|');
  }
  const on = (day) => ({ attemptedAt: `2025-03-0${day}T09:00:00-06:00` });
  expect(await standing()).toBe('Open|0|||');
  const later = await upload(job, on(5));
  await upload(job, { ...on(1), nonServiceReason: 'vacant' });
  await amend(later, 'correct', {
    changes: { ...on(4), nonServiceReason: 'refused' },
  });
  expect(await standing()).toBe('Open|2|Not served: refused|2025-03-04 09:00|');
  await upload(job, { ...on(3), ...SERVED });
  expect(await standing()).toBe(
    'Served|3|Not served: refused|2025-03-04 09:00|2025-03-03'
  );
  await amend(later, 'void');
  await desk.changeStatus(job, 'open');
  expect(await standing()).toBe(
    'Open|2|Served personally (set aside)|2025-03-03 09:00|'
  );
});

it('lets no cell run as a formula', async () => {
  const clientId = await addClient();
  const names = ['=1+1', '+1', '-2+3', '@SUM(A1)', '＝1', '"=1', 'A;=1', 'A-1'];
  await addJobs(names.map((recipientName) => ({ clientId, recipientName })));
  const filter = { clientId, sort: '-newest' };
  const namesIn = (rows) => rows.map((row) => row.Recipient);
  expect(namesIn(await readWorkbook(filter))).toEqual(names);
  expect(namesIn(await readCsv(filter))).toEqual([
    ...names.slice(0, -2).map((name) => `'${name}`),
    ...["A;'=1", 'A-1'],
  ]);
});

it('writes only the headings when nothing matches', async () => {
  expect(await readCsv({ q: 'nobody' })).toEqual([]);
  expect(await readWorkbook({ q: 'nobody' })).toEqual([]);
});

it('holds as many jobs as its limit, in order, and refuses more', async () => {
  const clientId = await addClient();
  const cases = Array.from({ length: 120 }, (_, n) => `Many ${n + 1}`);
  await addJobs(
    cases.toReversed().map((caseNumber) => ({ clientId, caseNumber }))
  );
  const files = await Promise.all([
    readCsv({ clientId, sort: 'caseNumber' }),
    readWorkbook({ q: 'many', sort: 'caseNumber' }),
  ]);
  for (const rows of files) {
    expect(rows.map((row) => row['Case number'])).toEqual(cases);
  }

  await addJob({ clientId, caseNumber: 'Many more' });
  for (const filter of [{ clientId }, { q: 'many' }]) {
    const { status, body } = await download(filter);
    expect([status, body.message]).toEqual([
      413,
      'An export holds at most 120 jobs, and more match. Narrow the list by client, server or status.',
    ]);
  }
});

it('lets other work run meanwhile, and stops when its caller has left', async () => {
  const clientId = await addClient();
  await addJobs(Array(101).fill({ clientId }));
  let hasLeft = false;
  function leaveSoon() {
    setImmediate(() => (hasLeft = true));
    return hasLeft;
  }
  await expect(
    exportJobs(backend.db, { clientId }, 'xlsx', leaveSoon)
  ).rejects.toThrow('The caller has left.');
  expect(await readWorkbook({ clientId })).toHaveLength(101);
});

it('leaves out a job that becomes another client’s while the file is made', async () => {
  const [clientId, otherId] = [await addClient(), await addClient()];
  await addJob({ clientId, caseNumber: 'STAYS' });
  const moved = await addJob({ clientId, caseNumber: 'MOVES' });
  vi.mocked(readReportedJobs).mockImplementationOnce(async (...args) => {
    await office.put(`/jobs/${moved.id}`, { ...moved, clientId: otherId });
    return readReportedJobs(...args);
  });
  const rows = await readCsv({ clientId });
  expect(rows.map((row) => row['Case number'])).toEqual(['STAYS']);
});

it.each([
  ['personal', 'person', 'Dana Whitfield'],
  ['personal', 'business', ''],
  ['substitute', 'person', ''],
])(
  'with no name typed, reports a %s service on a %s as made on "%s"',
  async (outcome, recipientKind, name) => {
    const clientId = await addClient();
    const job = await addJob({ clientId, recipientKind });
    await upload(job, { ...SERVED, outcome, personServed: null });
    expect(await readCsv({ clientId })).toMatchObject([
      { Status: 'Served', 'Person served': name },
    ]);
  }
);
