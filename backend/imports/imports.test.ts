import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { LIMITS, jobSchema } from '@psf/core';

import { faultsOf } from '../testing/jobOffice';
import {
  DUE,
  HEADINGS,
  HOUSTON,
  asRows,
  startImportOffice,
  statesOf,
} from './testing/importOffice';

const {
  office,
  server,
  newClient,
  addJob,
  edit,
  changeStatus,
  eventsOf,
  list,
  addSignedInUser,
} = await startImportOffice();

const ANA = ['CV-1', 'Ana Ruiz', HOUSTON, DUE];
const BO = ['CV-1', 'Bo Ruiz', HOUSTON, DUE];
const BROKEN = ['CV-2', 'Cy Ames', '5 Elm St', DUE];
const MENDED = {
  fixes: [{ row: 3, field: 'address', text: '5 Elm St, Dallas, TX 75201' }],
};

describe('confirming', () => {
  it('makes jobs like any other, which reach their server', async () => {
    const client = await newClient();
    const choices = {
      assignedUserId: server.id,
      receivedAt: '2025-01-06T15:00:00Z',
    };
    await client.preview([HEADINGS, ANA, BO], choices);
    expect(await client.jobs()).toEqual([]);

    const { status, body } = await client.confirm([HEADINGS, ANA, BO], choices);
    expect([status, body.created, body.duplicates]).toEqual([201, 2, 0]);
    const [ana] = await client.jobs();
    expect(jobSchema.validateSync(ana, { strict: true })).toMatchObject({
      ...choices,
      recipientName: 'Ana Ruiz',
      county: 'Harris County',
      pinSource: 'zip',
      timeZone: 'America/Chicago',
      jurisdiction: 'TX',
    });
    expect(await eventsOf(ana)).toMatchObject([
      { kind: 'created', userId: office.id },
      { kind: 'assigned', to: { id: server.id } },
    ]);
    expect(await list('/jobs?assigned=me', server)).toContainEqual(ana);
    expect(await list(`/jobs?clientId=${client.clientId}&q=bo`)).toHaveLength(
      1
    );
  });

  it('stores nothing while one row has a fault', async () => {
    const client = await newClient();
    const table = [HEADINGS, ANA, BROKEN];
    expect(faultsOf(await client.confirm(table))).toEqual([422, 'Cell C3']);
    expect(await client.jobs()).toEqual([]);
    expect((await client.confirm(table, { leftOut: [3] })).body.created).toBe(
      1
    );
    expect((await client.confirm(table, MENDED)).body).toMatchObject({
      created: 1,
      duplicates: 1,
    });
  });

  it('answers a repeat as it answered the first', async () => {
    const client = await newClient();
    const choices = { id: randomUUID(), jobCount: 1, takenAnyway: [2] };
    const send = () => client.confirm([HEADINGS, ANA], choices);
    const replies = [...(await Promise.all([send(), send()])), await send()];
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(replies.map(({ body }) => body.created)).toEqual([1, 1, 1]);
    expect(await client.jobs()).toHaveLength(1);
  });

  it('lets only one of two colleagues import the same file', async () => {
    const client = await newClient();
    const send = () => client.confirm([HEADINGS, ANA, BO], { jobCount: 2 });
    const replies = await Promise.all([send(), send()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await client.jobs()).toHaveLength(2);
  });

  it('refuses an unknown client, a deactivated server and a future receipt', async () => {
    const { confirm } = await newClient();
    const gone = await addSignedInUser();
    await office.put(`/users/${gone.id}`, { active: false });
    for (const [name, value] of Object.entries({
      clientId: randomUUID(),
      assignedUserId: gone.id,
      receivedAt: '2099-01-01T00:00:00Z',
      headingRow: 9,
      rows: [{ number: 1, cells: [1] }],
    })) {
      expect(
        faultsOf(await confirm([HEADINGS, ANA], { [name]: value }))
      ).toEqual([422, name]);
    }
  });

  it('refuses more jobs than the limit', async () => {
    const rows = asRows([
      HEADINGS,
      ...Array(LIMITS.jobsPerImport + 1).fill(['CV-1']),
    ]);
    expect((await office.post('/imports/preview', { rows })).status).toBe(413);
  });

  it('remembers the columns for that client alone', async () => {
    const [client, other] = [await newClient(), await newClient()];
    const table = [
      ['DBTR', 'LOC'],
      ['Ana', HOUSTON],
    ];
    const columns = ['recipientName', 'address'];
    await client.confirm(table, { columns, dueDate: DUE });
    expect(await client.preview(table)).toMatchObject({
      columns,
      isRemembered: true,
    });
    expect((await other.preview(table)).columns).toEqual([null, null]);
  });
});

describe('the same work twice', () => {
  it('is known however its rows were mended and its jobs edited', async () => {
    const client = await newClient();
    await client.confirm([HEADINGS, ANA, BROKEN], MENDED);
    const [ana, cy] = await client.jobs();
    await edit(ana, { recipientName: 'Ana M. Ruiz', addressLine: '9 Oak St' });
    await changeStatus(cy, 'cancelled');

    const again = await client.preview([HEADINGS, ANA, BROKEN]);
    expect(again.rows.map(({ duplicateOf }) => duplicateOf)).toEqual([
      { jobId: ana.id, status: 'open' },
      { jobId: cy.id, status: 'cancelled' },
    ]);
    const respelled = ['cv 1', 'ANA RUIZ', HOUSTON, 'May 1, 2099', 'More'];
    expect(statesOf(await client.preview([HEADINGS, respelled]))).toEqual([
      'duplicate',
    ]);
  });

  it('is known if it was typed in, but not once it is deleted', async () => {
    const { clientId, preview } = await newClient();
    const job = await addJob({
      clientId,
      caseNumber: 'CV-1',
      recipientName: 'Ana Ruiz',
      documents: [],
    });
    expect(statesOf(await preview([HEADINGS, ANA, BO]))).toEqual([
      'duplicate',
      'ready',
    ]);
    await office.delete(`/jobs/${job.id}`);
    expect(statesOf(await preview([HEADINGS, ANA]))).toEqual(['ready']);
  });

  it('is known within one sheet, unless the first is left out', async () => {
    const { preview } = await newClient();
    const table = [HEADINGS, ANA, BO, ANA];
    expect((await preview(table, { only: [] })).rows).toMatchObject([
      { number: 4, state: 'duplicate', duplicateOf: { row: 2 } },
    ]);
    expect(statesOf(await preview(table, { leftOut: [2] }))).toEqual([
      'leftOut',
      'ready',
      'ready',
    ]);
    expect(
      statesOf(await preview(table, { takenAnyway: [4], only: [4] }))
    ).toEqual(['ready']);
  });

  it('is not another address, which is pointed out', async () => {
    const client = await newClient();
    await client.confirm([HEADINGS, ANA]);
    const moved = ['CV-1', 'Ana Ruiz', '5 Elm St, Houston, TX 77002', DUE];
    expect((await client.preview([HEADINGS, moved])).rows).toMatchObject([
      {
        state: 'ready',
        notices: [{ message: expect.stringContaining('901 Bagby St') }],
      },
    ]);
  });

  it('is not next month’s notice, once this month’s is closed', async () => {
    const client = await newClient();
    const notice = (due: string) => [HEADINGS, ['', 'Ana Ruiz', HOUSTON, due]];
    await client.confirm(notice(DUE));
    expect(statesOf(await client.preview(notice('2099-04-04')))).toEqual([
      'duplicate',
    ]);
    await changeStatus((await client.jobs())[0], 'nonserved');
    expect(statesOf(await client.preview(notice('2099-04-04')))).toEqual([
      'ready',
    ]);
    expect(statesOf(await client.preview(notice(DUE)))).toEqual(['duplicate']);
  });
});
