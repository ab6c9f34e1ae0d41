import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { startJobOffice } from '../../testing/jobOffice';

export const HOUSTON = '901 Bagby St, Houston, TX 77002';
export const HEADINGS = ['Case number', 'Recipient', 'Address', 'Due date'];
export const DUE = '2099-03-04';

export const asRows = (table: string[][]) =>
  table.map((cells, index) => ({ number: index + 1, cells }));

/** A backend for one test file, with short ways to import into it. */
export async function startImportOffice() {
  const people = await startJobOffice();
  const { office } = people;

  function sendFile(bytes: Uint8Array | string) {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'jobs');
    return office.post('/imports/sheets', form);
  }

  async function preview(table: string[][], choices = {}) {
    const request = { rows: asRows(table), ...choices };
    const { status, body } = await office.post('/imports/preview', request);
    expect(status, body.message).toBe(200);
    return body;
  }

  /** A client that no other test imports for. */
  async function newClient() {
    const { body } = await office.post('/clients', { name: randomUUID() });
    const clientId: string = body.id;
    return {
      clientId,
      preview: (table: string[][], choices = {}) =>
        preview(table, { clientId, ...choices }),
      confirm: (table: string[][], choices = {}) =>
        office.post('/imports', {
          ...{ id: randomUUID(), clientId, rows: asRows(table) },
          ...choices,
        }),
      jobs: () => people.list(`/jobs?clientId=${clientId}&sort=-newest`),
    };
  }

  return {
    ...people,
    sendFile,
    preview,
    newClient,
    /** The preview of one row, given as its cells under their headings. */
    async readRow(cells: Record<string, string>, choices = {}) {
      const row = { Recipient: 'Ana Ruiz', Address: HOUSTON, ...cells };
      const table = [Object.keys(row), Object.values(row)];
      return (await preview(table, { dueDate: DUE, ...choices })).rows[0];
    },
    async previewFile(bytes: Uint8Array | string) {
      const { status, body } = await sendFile(bytes);
      expect(status, body.message).toBe(200);
      return preview([], { rows: body.sheets[0].rows });
    },
  };
}

export const statesOf = ({ rows }) => rows.map(({ state }) => state);

export const jobsOf = ({ rows }) =>
  rows.filter(({ state }) => state !== 'skipped').map(({ job }) => job);
