import { expect, it, onTestFinished, vi } from 'vitest';

import { basisOf, jobEventSchema } from '@psf/core';

import { startJobOffice, typedAddress } from '../testing/jobOffice';
import { SERVED, WORKPLACE, mailingInput } from '../testing/office';
import { addToTray, lostAttempt } from '../unmatched/testing/tray';

const {
  office,
  server,
  client,
  addSignedInUser,
  addJob,
  jobInput,
  edit,
  eventsOf,
  changeStatus,
  amend,
  upload,
} = await startJobOffice();

const linesOf = async (job) =>
  (await eventsOf(job)).map(
    ({ kind, userName }) => `${kind} ${userName.split(' ')[0]}`
  );

it('tells what happened to a job, in order and by whom', async () => {
  const job = await addJob({ assignedUserId: null });
  await edit(job, { isRush: true, assignedUserId: server.id });
  await upload(job, { hazard: 'Dog loose' });
  const service = await upload(job, SERVED);
  const { body: mailing } = await server.post(
    `/jobs/${job.id}/mailings`,
    mailingInput()
  );
  await office.post(`/jobs/${job.id}/mailings/${mailing.id}/void`, {
    reason: 'Not sent',
  });
  await amend(service, 'void', { reason: 'Wrong tap' }, server);
  await changeStatus(job, 'nonserved', { reason: 'Moved away' });

  expect(await linesOf(job)).toEqual([
    ...['created Olive', 'edited Olive', 'assigned Olive'],
    ...['attempted Sam', 'edited Sam', 'attempted Sam', 'closed Sam'],
    ...['mailed Sam', 'mailingVoided Olive'],
    ...['amended Sam', 'reopened Sam', 'closed Olive'],
  ]);
  const events = await eventsOf(job);
  for (const event of events)
    jobEventSchema.validateSync(event, { strict: true });
  expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
  const attempt = {
    id: service.id,
    outcome: 'personal',
    isVoid: true,
    address: { addressLine: '901 Bagby St' },
  };
  expect(events.slice(5)).toMatchObject([
    { attempt, at: service.receivedAt },
    { from: 'open', to: 'served' },
    { mailing },
    { mailing: { id: mailing.id, voiding: { reason: 'Not sent' } } },
    { attempt, amendment: { kind: 'void', reason: 'Wrong tap' } },
    { from: 'served', to: 'open', reason: 'Wrong tap' },
    { from: 'open', to: 'nonserved', reason: 'Moved away' },
  ]);
});

it('keeps the old and new values of an edit, and no others', async () => {
  const job = await addJob({ otherAddresses: [WORKPLACE] });
  const { body: other } = await office.post('/clients', { name: 'Other Firm' });
  await edit(job, {
    ...{ caseNumber: null, documents: ['Subpoena'], clientId: other.id },
    addressLine: '903 Bagby St',
    otherAddresses: [{ ...WORKPLACE, addressLine: '1 Elm St' }],
  });
  expect((await eventsOf(job)).at(-1).changes).toMatchObject([
    { field: 'caseNumber', from: job.caseNumber, to: '' },
    { field: 'documents', from: job.documents, to: ['Subpoena'] },
    { field: 'clientName', from: client.name, to: 'Other Firm' },
    {
      field: 'address',
      from: { addressLine: '901 Bagby St' },
      to: { addressLine: '903 Bagby St' },
    },
    { field: 'otherAddress', from: WORKPLACE, to: null },
    { field: 'otherAddress', from: null, to: { addressLine: '1 Elm St' } },
  ]);
});

it('names each server as they were named then', async () => {
  const { id, name } = await addSignedInUser();
  const job = await addJob({ assignedUserId: id });
  await edit(job, { assignedUserId: null });
  await office.put(`/users/${id}`, { name: 'Renamed' });
  expect((await eventsOf(job)).slice(1)).toMatchObject([
    { kind: 'assigned', from: null, to: { id, name } },
    { kind: 'assigned', from: { id, name }, to: null },
  ]);
});

it('shows a move on both jobs, and later amendments on the new one', async () => {
  const [wrong, right] = [await addJob(), await addJob()];
  const service = await upload(wrong, SERVED);
  await amend(service, 'move', { jobId: right.id });
  await amend(service, 'review');
  expect((await eventsOf(wrong)).slice(2)).toMatchObject([
    { kind: 'attempted', attempt: { isMovedAway: true } },
    { kind: 'closed' },
    { kind: 'amended', amendment: { kind: 'move', to: { id: right.id } } },
    { kind: 'reopened' },
  ]);
  expect((await eventsOf(right)).slice(2)).toMatchObject([
    {
      kind: 'amended',
      attempt: { isMovedAway: false },
      amendment: { kind: 'move' },
    },
    { kind: 'closed' },
    { kind: 'amended', amendment: { kind: 'review' } },
  ]);
});

it('puts a filed attempt after the job that was made for it', async () => {
  const unmatched = await addToTray(office, server, lostAttempt(SERVED));
  const { body: job } = await unmatched.makeJob(jobInput());
  expect(await linesOf(job)).toEqual([
    'created Olive',
    'assigned Olive',
    'attempted Sam',
    'closed Olive',
  ]);
});

it('puts an attempt before what it caused, within one moment', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const job = await addJob();
  await upload(job, { ...SERVED, basis: basisOf(job, [], typedAddress()) });
  expect(await linesOf(job)).toEqual([
    'created Olive',
    'assigned Olive',
    'attempted Sam',
    'edited Sam',
    'closed Sam',
  ]);
});
