import { act } from '@testing-library/react-native';

import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { aJob } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import { hasStatus, mount } from './testing/mount';
import { useAttemptCount } from './useAttemptCount';
import { useAttemptHistory } from './useAttemptHistory';
import { useJobClosure } from './useJobClosure';
import { useJob } from './useJobs';

const job = aJob();
let phone;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job] });
});

const refresh = () => act(phone.session.synchronizer.refreshJobs);
const useClosure = () => useJobClosure(job.id, useJob(job.id));

/** The job as a colleague's attempt would leave it. */
function changeJob(change) {
  const { data } = phone.backend;
  const current = data.jobs.get(job.id);
  data.putJob({ ...current, ...change, version: current.version + 1 });
}

it('counts a service whose reply was lost once, and as the user’s own', async () => {
  phone.intercept('/attempts', async (send) => {
    await send();
    throw new Error('Timed out');
  });
  const { id } = await phone.saveAttempt(job, { outcome: 'posted' });
  const card = mount(phone, () => [
    useAttemptCount(useJob(job.id)),
    useJob(job.id).status,
    useClosure(),
  ]);
  expect(card.result.current).toEqual([1, 'open', null]);
  await refresh();
  expect(card.result.current).toEqual([1, 'served', null]);

  const history = mount(phone, () => useAttemptHistory(job.id));
  await hasStatus(history, 'ready');
  expect(history.result.current.rows).toMatchObject([{ id }]);
});

it('takes only someone else’s service as news, also after a reopening', async () => {
  const own = mount(phone, useClosure);
  await act(() => phone.saveAttempt(job, { outcome: 'posted' }));
  await refresh();
  expect(own.result.current).toBeNull();

  const office = fakeCoordinator(phone.backend.data);
  await office.setJobStatus(job.id, { status: 'open' });
  await refresh();
  const reopened = mount(phone, useClosure);
  changeJob({ status: 'served' });
  await refresh();
  expect(reopened.result.current).toBe('served');
  expect(own.result.current).toBe('served');
});

it('does not show stored history as complete once its job has changed', async () => {
  await phone.session.synchronizer.setHistoryDownload(true);
  await settle();
  phone.intercept('/attempts', () => Promise.reject(new Error('Reset')));
  changeJob({ attemptCount: 1 });
  await refresh();
  await phone.setOffline();
  const { result } = mount(phone, () => useAttemptHistory(job.id));
  expect(result.current.status).toBe('offline');
});
