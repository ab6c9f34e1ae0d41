import { act, screen } from '@testing-library/react-native';

import { basisOf } from '@psf/core';

import { PASSWORD, aDraft, aJob, bodyOf } from '@/testing/fixtures';

import {
  backend,
  client,
  office,
  open,
  phone,
  pickDueDate,
  press,
  server,
  type,
} from './testing/openOffice';

let lostJob, unmatchedId;

beforeEach(async () => {
  lostJob = aJob({
    clientId: client.id,
    assignedUserId: server.id,
    pinSource: 'manual',
  });
  const sender = await backend.signIn({ ...server, password: PASSWORD });
  const attempt = { ...bodyOf(aDraft(lostJob)), basis: basisOf(lostJob, []) };
  await sender.sendForReview({ attempt, photos: [], refusal: null });
  [{ id: unmatchedId }] = (await office.listUnmatched('waiting')).items;
  await open('Unmatched');
  await press(/Its job was missing/);
});

const enterJobAgain = () => office.createJob({ ...lostJob, id: undefined });

async function colleagueVoidsIt() {
  const account = { email: 'cole@example.com', password: PASSWORD };
  await office.addUser({ ...account, name: 'Cole', role: 'coordinator' });
  const colleague = await backend.signIn(account);
  await colleague.voidUnmatched(unmatchedId, 'A training run');
}

async function leaveAndReturn() {
  await act(async () => phone.device.appActivity.setActive(false));
  await act(async () => phone.device.appActivity.setActive(true));
}

it('files an attempt on the job that was entered again', async () => {
  const job = await enterJobAgain();
  await press('File on a job');
  await press(/Same case number/);
  await press('File attempt');
  await screen.findByText('Nothing waits for review');
  expect(await office.listJobAttempts(job.id)).toMatchObject([
    { userId: server.id },
  ]);
});

it('makes the lost job under its old id', async () => {
  await press('Make the job');
  await pickDueDate(new Date(2099, 2, 31));
  await press('Save');
  await screen.findByText('Nothing waits for review');
  expect(await office.readJob(lostJob.id)).toMatchObject({
    recipientName: lostJob.recipientName,
    dueDate: '2099-03-31',
    attemptCount: 1,
  });
});

it('voids an attempt, and brings it back', async () => {
  await press('Void');
  await type('Reason', 'Sent twice');
  await press('Void attempt');
  await screen.findByText('Voided: Sent twice');
  await press('Undo void');
  await screen.findByText('File on a job');
  expect(await office.countUnmatched()).toEqual({ total: 1 });
});

it('keeps the reason of a colleague who voided it first', async () => {
  await press('Void');
  await type('Reason', 'Sent twice');
  await colleagueVoidsIt();
  await press('Void attempt');
  await screen.findByText(/^Cole has already voided/);
  const { voiding } = await office.readUnmatched(unmatchedId);
  expect(voiding.reason).toBe('A training run');
});

it('offers no job to file on once a colleague has decided', async () => {
  await enterJobAgain();
  await press('File on a job');
  const likelyJob = { name: /Same case number/ };
  await screen.findByRole('button', likelyJob);
  await colleagueVoidsIt();
  await leaveAndReturn();
  await screen.findByText('Voided: A training run');
  expect(screen.queryByRole('button', likelyJob)).toBeNull();
});

it('tells Make the job of a colleague’s decision, and keeps what was typed', async () => {
  await press('Make the job');
  await type('Instructions', 'Ring twice');
  await colleagueVoidsIt();
  await leaveAndReturn();
  await screen.findByText('Voided: A training run');
  expect(screen.queryByText(/^Saving files/)).toBeNull();
  expect(screen.getByDisplayValue('Ring twice')).toBeOnTheScreen();
});
