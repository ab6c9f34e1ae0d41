import { expect, it } from 'vitest';

import { JOB_SORTS } from '@psf/core';

import { fuzzWith, replaceValue } from '../testing/fuzz';
import { startDeskOffice } from './testing/deskOffice';

const { office, server, client, addJob, upload } = await startDeskOffice();
const [job, other] = [await addJob(), await addJob()];
await upload(job, { flags: ['tooFar'] });
const expectNo5xx = fuzzWith([job.id, client.id, server.id]);

const asText = (value) =>
  typeof value === 'string' ? value : JSON.stringify(value);

it('has no bulk change that gives a 5xx', () =>
  expectNo5xx(400, (place, value) => {
    const change = {
      ...{ assignedUserId: server.id, dueDate: '2027-03-02', isRush: true },
      ...{ status: 'open', from: 'open', reason: 'Why' },
    };
    const body = { ids: [job.id, other.id], change };
    return office.post('/jobs/bulk', replaceValue(body, place, value));
  }));

it.each(['/jobs', '/jobs/ids', '/jobs/export', '/attempts'])(
  'has no query of %s that gives a 5xx',
  (path) =>
    expectNo5xx(300, (place, value) => {
      const query = {
        ...{ queue: 'flagged', status: 'open', q: 'dana', format: 'csv' },
        ...{ clientId: client.id, assignedUserId: server.id, sort: 'client' },
      };
      const names = [...Object.keys(query), 'cursor'];
      query[names[place % names.length]] = asText(value);
      return office.get(`${path}?${new URLSearchParams(query)}`);
    })
);

it('has no value in a cursor that gives a 5xx', async () => {
  await Promise.all(Array.from({ length: 50 }, () => addJob()));
  const cursors = [];
  for (const sort of JOB_SORTS) {
    const { nextCursor } = (await office.get(`/jobs?sort=${sort}`)).body;
    cursors.push(`sort=${sort}&cursor=${nextCursor.split('.')[0]}`);
  }
  await expectNo5xx(300, (place, value) => {
    const hex = Buffer.from(asText(value) ?? '').toString('hex');
    return office.get(`/jobs?${cursors[place % cursors.length]}.${hex}`);
  });
});

it('refuses a filter that is given twice', async () => {
  const { status } = await office.get('/jobs?queue=proof&queue=mailing');
  expect(status).toBe(422);
});

it.each(['1000-01-01', '2999-12-31'])(
  'lists and exports a job that is due on %s',
  async (dueDate) => {
    const { id } = await addJob({ dueDate, recipientName: `Due ${dueDate}` });
    const query = `q=due+${dueDate}`;
    expect((await office.get(`/jobs/ids?${query}`)).body.ids).toEqual([id]);
    expect((await office.get(`/jobs/export?${query}`)).status).toBe(200);
  }
);
