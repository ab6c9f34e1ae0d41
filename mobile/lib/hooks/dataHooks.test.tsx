import { act } from '@testing-library/react-native';

import { COORDINATOR, aDraft, aJob, aRule } from '@/testing/fixtures';
import { settle, signedInPhone } from '@/testing/testPhone';

import { hasStatus, mount } from './testing/mount';
import { useAttemptHistory } from './useAttemptHistory';
import { useJobPhotos } from './useJobPhotos';
import { useJob, useJobs, useRules } from './useJobs';
import { useLocalAttempts, useUnsentCount } from './useOutbox';
import { useSession } from './useSession';
import { useSettings } from './useSettings';

const job = aJob();
const otherJob = aJob();
const HISTORY_REQUEST = `GET /jobs/${job.id}/attempts`;

/** A phone whose one earlier attempt is known only to the backend. */
async function phoneWithSentAttempt() {
  const phone = await signedInPhone({ jobs: [job] });
  const sent = await phone.saveAttempt(job);
  await phone.session.synchronizer.run();
  await settle();
  phone.backend.requests.length = 0;
  return { phone, sent };
}

describe('rendering', () => {
  it('leaves the job list alone while a draft is typed', async () => {
    const phone = await signedInPhone({ jobs: [job], rules: [aRule()] });
    const { counter } = mount(phone, () => [
      useJobs(),
      useRules(),
      useSession(),
      useSettings(),
      useUnsentCount(),
      useLocalAttempts(),
    ]);
    const draft = aDraft(job);
    for (const value of ['D', 'Do', 'Dog']) {
      const answers = [{ field: 'notes', value }];
      await act(() => phone.outbox.keepDraft({ ...draft, answers }));
    }
    expect(counter.renders).toBe(1);
  });

  it('changes only the job that an upload was for', async () => {
    const phone = await signedInPhone({ jobs: [job, otherJob] });
    const list = mount(phone, useJobs);
    const other = mount(phone, () => [
      useJob(otherJob.id),
      useLocalAttempts(otherJob.id),
    ]);
    const before = list.result.current;
    await act(() => phone.saveAttempt(job, { outcome: 'personal' }));
    expect(list.result.current[0].status).toBe('served');
    expect(list.result.current[1]).toBe(before[1]);
    expect(list.counter.renders).toBe(2);
    expect(other.counter.renders).toBe(1);
  });

  it('keeps a closing screen alive through sign-out', async () => {
    const phone = await signedInPhone({ jobs: [job] });
    const { result } = mount(phone, useJobs);
    await act(() => phone.auth.signOut());
    expect(result.current).toEqual([]);
  });
});

describe('attempt history', () => {
  it('makes one request for each opening while the setting is off', async () => {
    const { phone, sent } = await phoneWithSentAttempt();
    for (const openings of [1, 2]) {
      const view = mount(phone, () => useAttemptHistory(job.id));
      expect(view.result.current.status).toBe('loading');
      await hasStatus(view, 'ready');
      expect(view.result.current.rows.map(({ id }) => id)).toEqual([sent.id]);
      expect(phone.backend.requests).toEqual(
        Array(openings).fill(HISTORY_REQUEST)
      );
      view.unmount();
    }
  });

  it('shows only unsent attempts offline, and all once each on reconnecting', async () => {
    const { phone } = await phoneWithSentAttempt();
    await phone.setOffline();
    const { id } = await phone.saveAttempt(job);
    const view = mount(phone, () => useAttemptHistory(job.id));
    expect(view.result.current).toMatchObject({
      status: 'offline',
      rows: [{ id, syncState: 'pending', attempt: null }],
    });

    await act(() => phone.setOffline(false));
    await hasStatus(view, 'ready');
    expect(view.result.current.rows.map((row) => row.syncState)).toEqual([
      'synced',
      'synced',
    ]);
  });

  it('makes no request for a screen that closed while offline', async () => {
    const { phone } = await phoneWithSentAttempt();
    await phone.setOffline();
    mount(phone, useJobs);
    mount(phone, () => useAttemptHistory(job.id)).unmount();
    await act(() => phone.setOffline(false));
    expect(phone.backend.requests).not.toContain(HISTORY_REQUEST);
  });

  it('does not retry a failed request until asked', async () => {
    const { phone } = await phoneWithSentAttempt();
    phone.backend.isFailing = true;
    const view = mount(phone, () => useAttemptHistory(job.id));
    await hasStatus(view, 'unreachable');
    expect(phone.backend.requests).toEqual([HISTORY_REQUEST]);

    phone.backend.isFailing = false;
    act(() => view.result.current.reload());
    await hasStatus(view, 'ready');
  });

  it('keeps a row that syncs while the list is missing, also through a full sync', async () => {
    const { phone } = await phoneWithSentAttempt();
    phone.backend.isFailing = true;
    const { id } = await phone.saveAttempt(job);
    const view = mount(phone, () => useAttemptHistory(job.id));
    await hasStatus(view, 'unreachable');

    phone.backend.isFailing = false;
    await act(() => phone.outbox.retry(id).then(settle));
    await act(() => phone.session.synchronizer.run().then(settle));
    expect(phone.attempt(id).receipt).toBeNull();
    expect(view.result.current.rows).toMatchObject([
      { id, syncState: 'synced' },
    ]);
  });

  it('reads stored history offline, with attempts synced since', async () => {
    const { phone } = await phoneWithSentAttempt();
    await phone.session.synchronizer.setHistoryDownload(true);
    await phone.saveAttempt(job);
    await phone.setOffline();
    await phone.relaunch();
    await phone.auth.continueSession();
    await phone.auth.skipSync();

    const { result } = mount(phone, () => useAttemptHistory(job.id));
    expect(result.current.status).toBe('ready');
    expect(result.current.rows).toHaveLength(2);
  });

  it('asks the backend about a job that is not on the phone', async () => {
    const { phone } = await phoneWithSentAttempt();
    await phone.auth.signOut();
    await phone.signIn(COORDINATOR);
    await phone.session.synchronizer.setHistoryDownload(true);
    await settle();
    const view = mount(phone, () => useAttemptHistory(job.id));
    await hasStatus(view, 'ready');
    expect(view.result.current.rows).toHaveLength(1);
  });
});

it('fetches photos with the token, and stores nothing of them', async () => {
  const { phone, sent } = await phoneWithSentAttempt();
  const stored = new Map(phone.device.keyValue.values);
  const view = mount(phone, () => useJobPhotos(job.id));
  await hasStatus(view, 'ready');
  expect(view.result.current.photos).toMatchObject([
    {
      id: sent.photos[0].id,
      full: {
        uri: `https://fake.invalid/api/photos/${sent.photos[0].id}`,
        headers: { Authorization: `Bearer ${phone.session.token}` },
      },
    },
  ]);
  expect(phone.device.keyValue.values).toEqual(stored);
  expect(phone.device.files.values.size).toBe(0);
});
