import { act } from '@testing-library/react-native';

import { visitRefOf } from '@psf/core';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { COORDINATOR, aJob, aRule } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import { officeKeys } from './office/officeKeys';
import { hasStatus, mount } from './testing/mount';
import { useAmendAttempt } from './useAmendAttempt';
import { useAttemptCount } from './useAttemptCount';
import { useAttemptHistory } from './useAttemptHistory';
import { useJobChanged } from './useJobChanged';
import { useJobStanding } from './useJobStanding';
import { useJob, useRules } from './useJobs';
import { useLocalAttempts } from './useOutbox';
import { useReadAttempt } from './useReadAttempt';
import { useReceipts } from './useReceipts';

const [job, otherJob] = [aJob(), aJob()];
const rules = [aRule({ diligence: { visits: 3 } })];
const VOID = { kind: 'void', reason: 'A slip' };
const MOVE = { kind: 'move', jobId: otherJob.id, reason: 'Wrong job' };
let phone, office;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job, otherJob], rules });
  office = fakeCoordinator(phone.backend.data);
});

function useCard(id) {
  const shown = useJob(id);
  return [useAttemptCount(shown), useJobStanding(shown, useRules())];
}

async function amend(id, amendment) {
  const { result } = mount(phone, useAmendAttempt);
  await act(() => result.current(id, amendment).then(settle));
}

async function openHistory() {
  const view = mount(phone, () => useAttemptHistory(job.id));
  await hasStatus(view, 'ready');
  return view.result;
}

it("redraws no other card through an attempt's whole life", async () => {
  const card = mount(phone, () => useCard(job.id));
  const other = mount(phone, () => useCard(otherJob.id));
  const { id } = await act(() => phone.saveAttempt(job));
  await act(phone.session.synchronizer.refreshJobs);
  expect(card.result.current).toMatchObject([
    1,
    { visits: [{ ref: visitRefOf({ id }) }] },
  ]);
  await amend(id, VOID);
  await act(() => phone.session.synchronizer.run().then(settle));
  expect(card.result.current).toMatchObject([0, { visits: [] }]);
  expect(other.counter.renders).toBe(1);
});

it('shows an amendment on the screens that are open, with no request for history', async () => {
  const { id } = await phone.saveAttempt(job);
  const record = mount(phone, () => useReceipts(useLocalAttempts(job.id)));
  const history = await openHistory();
  await act(() => phone.session.synchronizer.run().then(settle));
  phone.backend.requests.length = 0;
  await amend(id, VOID);

  const voided = { id, amendments: [{ kind: 'void' }] };
  expect(record.result.current).toMatchObject([voided]);
  expect(history.current.rows).toMatchObject([{ attempt: voided }]);
  expect(phone.backend.requests).toEqual([
    `POST /attempts/${id}/amendments`,
    'GET /jobs',
  ]);
});

it.each([false, true])(
  "shows a colleague's amendment in the list once it is read, with history stored: %s",
  async (isStored) => {
    const { id } = await phone.saveAttempt(job);
    await phone.session.synchronizer.setHistoryDownload(isStored);
    await phone.session.synchronizer.run().then(settle);
    const history = await openHistory();
    await office.amendAttempt(id, VOID);
    const { result } = mount(phone, useReadAttempt);
    await act(() => result.current(id));
    expect(history.current.rows).toMatchObject([
      { attempt: { amendments: [{ kind: 'void' }] } },
    ]);
  }
);

it('lists no attempt that the office has moved, though its receipt is kept', async () => {
  const { id } = await phone.saveAttempt(job);
  await office.amendAttempt(id, MOVE);
  expect((await openHistory()).current.rows).toEqual([]);
});

it("takes a moved attempt off the office's open list, and outdates its jobs", async () => {
  const { id } = await phone.saveAttempt(job);
  await phone.auth.signOut();
  await phone.signIn(COORDINATOR);
  const { queryClient } = phone.userStore;
  const key = officeKeys.job(otherJob.id);
  queryClient.setQueryDefaults(key, { gcTime: Infinity });
  queryClient.setQueryData(key, otherJob);
  const history = await openHistory();
  await amend(id, MOVE);
  expect(history.current.rows).toEqual([]);
  expect(queryClient.getQueryState(key).isInvalidated).toBe(true);
});

it('has the changed job on the phone when `useJobChanged` resolves', async () => {
  const { result } = mount(phone, useJobChanged);
  await office.updateJob(job.id, { hazard: 'Dog loose' });
  await act(() => result.current(job.id));
  expect(phone.userStore.jobs.find(job.id).hazard).toBe('Dog loose');
});
