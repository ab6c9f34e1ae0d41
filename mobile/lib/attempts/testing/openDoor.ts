import { rulesInScope, stampWithOffset, startDraft } from '@psf/core';

import { aJob, aRule } from '@/testing/fixtures';
import { testId } from '@/testing/memoryDevice';
import { signedInPhone } from '@/testing/testPhone';

import { JOB, openForm } from './openForm';

export const JOSE = aJob({
  recipientName: 'Jose Alvarez',
  caseNumber: '2027-CV-0200',
  addressLine: '901 Bagby Street',
  documents: ['Subpoena'],
  clientId: testId(),
  clientName: 'Gulf Credit',
});
export const ANA = aJob({ recipientName: 'Ana Ruiz' });

/** A job's draft if it has one, and else a blank form, at the door. */
export function openAtDoor(phone, job) {
  const rules = phone.userStore.caseload.get().rules.items;
  const kept = phone.outbox.snapshot().drafts.find((it) => it.jobId === job.id);
  const start = { id: testId(), createdAt: stampWithOffset(Date.now()) };
  const initial = kept
    ? { mode: 'resumed', draft: kept }
    : { mode: 'new', draft: startDraft(job, rulesInScope(rules, job), start) };
  const known = { job, rules, visits: [], doorAddresses: [] };
  const form = openForm(phone, initial, known);
  form.standAt(0);
  return form;
}

/** Maria's form on an offline phone, with a photo, and every other job picked. */
export async function openDoor({ jobs = [JOSE, ANA], rules = [] } = {}) {
  const office = { jobs: [JOB, ...jobs], rules: rules.map(aRule) };
  const phone = await signedInPhone(office);
  await phone.setOffline();
  const form = openAtDoor(phone, JOB);
  await form.takePhoto();
  await form.setValue(
    'otherJobIds',
    jobs.map(({ id }) => id)
  );
  return form;
}

export async function chooseReason(form, reason = 'noAnswer') {
  await form.setValue('outcome', 'nonservice');
  await form.setValue('nonServiceReason', reason);
}

export const bodiesOn = (phone, job) =>
  phone.outbox
    .snapshot()
    .attempts.filter(({ jobId }) => jobId === job.id)
    .map(({ content }) => content.body);

export const jobsWithDrafts = (phone) =>
  phone.outbox.snapshot().drafts.map(({ jobId }) => jobId);
