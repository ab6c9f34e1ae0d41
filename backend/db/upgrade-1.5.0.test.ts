import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { sha256Of } from '../sha256';
// Written by release 1.5.0: a backup's schema, rows and files, and its replies.
// It must never be edited.
import released from '../testing/storage-1.5.0.json';
import { startOnReleased } from './testing/releasedStorage';

const { rows, replies } = released;

/** The offsets of a job's addresses move on at New Year. */
const lasting = ({ zoneOffsets, otherAddresses, ...rest }) => ({
  ...rest,
  ...(otherAddresses && { otherAddresses: otherAddresses.map(lasting) }),
});

describe.each([
  ['storage', false],
  ['backup', true],
])('the %s of 1.5.0', (_name, isRestored) => {
  let office;

  beforeAll(async () => {
    const started = await startOnReleased(released, isRestored);
    ({ office } = started);
    return started.close;
  });

  it.each(Object.keys(replies))('lists %s as before', async (path) => {
    expect((await office.get(path)).body.items).toMatchObject(
      replies[path].map(lasting)
    );
  });

  it('gives its signed proof unchanged', async () => {
    const [{ jobId, sha256 }] = rows.proofs;
    const [proof] = (await office.get(`/jobs/${jobId}/proofs`)).body.items;
    expect(proof.state).toBe('signed');
    expect(sha256Of((await office.get(proof.pdfUrl)).body)).toBe(sha256);
  });

  it('knows its jobs in a client’s spreadsheet', async () => {
    const [job] = replies['/jobs'];
    const address = `${job.addressLine}, ${job.city}, ${job.state} ${job.postcode}`;
    const table = [
      ['Case', 'Name', 'Address'],
      [job.caseNumber, job.recipientName, address],
      [job.caseNumber, 'Another Person', address],
    ];
    const { body } = await office.post('/imports', {
      id: randomUUID(),
      rows: table.map((cells, index) => ({ number: index + 1, cells })),
      ...{ clientId: job.clientId, documents: job.documents },
      dueDate: job.dueDate,
    });
    expect(body).toMatchObject({ created: 1, duplicates: 1 });
  });
});
