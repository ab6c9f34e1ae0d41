import { expect, it } from 'vitest';

import { COORDINATOR } from '../testing';
import {
  SERVED,
  WORKPLACE,
  attemptOn,
  mailingInput,
  signInAt,
} from '../testing/office';
import { backUp } from './backup';
import { restore } from './restore';
import { startLiveOffice } from './testing/liveOffice';

it("carries a job's addresses, amendments, mailings and timeline", async () => {
  const live = await startLiveOffice();
  const { office, server, folder, target } = live;
  const job = await live.addJob({
    hazard: 'Dog loose',
    otherAddresses: [WORKPLACE],
  });
  const amend = (caller, { id }, amendment) =>
    caller.post(`/attempts/${id}/amendments`, {
      reason: 'A slip',
      ...amendment,
    });
  await amend(office, (await live.upload()).attempt, {
    kind: 'move',
    jobId: job.id,
  });
  const service = attemptOn(job, SERVED);
  await server.post('/attempts', service);
  await server.post(`/jobs/${job.id}/mailings`, mailingInput());
  await amend(office, service, { kind: 'void' });

  const readAll = (caller) =>
    Promise.all(
      ['', '/attempts', '/photos', '/mailings', '/events'].map(
        async (part) => (await caller.get(`/jobs/${job.id}${part}`)).body
      )
    );
  const before = await readAll(office);
  expect(before.slice(1).map(({ items }) => items.length)).toEqual([
    2, 1, 1, 8,
  ]);
  await backUp(live.config, folder);
  await restore(target, folder);

  await live.withRestored(target, async (author, { url }) => {
    const again = await signInAt(url, COORDINATOR.email, COORDINATOR.password);
    expect(await readAll(again)).toEqual(before);
    const { body } = await amend(author, service, { kind: 'reinstate' });
    expect(body.job).toMatchObject({ status: 'served', attemptCount: 2 });
  });
});
