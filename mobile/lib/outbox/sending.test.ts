import { beforeEach, describe, expect, it } from 'vitest';

import { OTHER_SERVER, SERVER, aJob } from '@/testing/fixtures';
import { answering, settle, signedInPhone } from '@/testing/testPhone';

const MINUTE = 60_000;
const [job, otherJob] = [aJob(), aJob()];
let phone;

beforeEach(async () => {
  phone = await signedInPhone({ jobs: [job, otherJob] });
});

const stateOf = ({ id }) => phone.attempt(id).syncState;
const received = () => [...phone.backend.data.attempts.keys()];
const idsOf = (...forms) => forms.map(({ id }) => id);

async function saveOffline(...jobs) {
  await phone.setOffline();
  const forms = [];
  for (const each of jobs) forms.push(await phone.saveAttempt(each));
  return forms;
}

const failOnly = ({ id }, status) =>
  phone.intercept('/attempts', (send, { body }) =>
    body.id === id ? answering(status)() : send()
  );

describe.each([
  ['the backend was down', () => phone.intercept(null, answering(503))],
  ['no photo got through', () => phone.intercept('/photos', answering(502))],
])('after half an hour in which %s', (_, startFault) => {
  it.each([
    ['coming to the front', () => phone.device.appActivity.setActive(true)],
    ['any answer', () => phone.session.api.listJobAttempts(otherJob.id)],
    ['the next Save', () => phone.saveAttempt(otherJob)],
    ['the background task', () => phone.runtime.sendInBackground()],
  ])('%s sends the queue', async (_, act) => {
    const fault = startFault();
    const form = await phone.saveAttempt(job);
    await phone.clock.advance(30 * MINUTE);
    expect(stateOf(form)).toBe('failed');
    fault.mockRestore();
    await act();
    await settle();
    expect(received()[0]).toBe(form.id);
  });
});

it('starts the schedule afresh when the backend answers again', async () => {
  phone.backend.isFailing = true;
  const form = await phone.saveAttempt(job);
  await phone.clock.advance(30 * MINUTE);
  phone.backend.isFailing = false;
  failOnly(form, 500);
  await phone.session.api.whoAmI().then(settle);
  expect(phone.attempt(form.id).nextRetryAt).toBe(phone.clock.now() + MINUTE);
});

it('does not send a photo that a proxy refuses at every quiet refresh', async () => {
  const minutes = [];
  const proxy = phone.intercept('/photos', () => {
    minutes.push(Math.round(phone.clock.elapsed / MINUTE));
    return answering(413, '<html>Too large</html>')();
  });
  const form = await phone.saveAttempt(job);
  await phone.clock.advance(60 * MINUTE);
  expect(minutes).toEqual([0, 1, 6, 21, 37, 53]);
  proxy.mockRestore();
  await phone.clock.advance(16 * MINUTE);
  expect(stateOf(form)).toBe('synced');
});

it('sends only attempts without photos while the photo store is down', async () => {
  const problem = { code: 'photoStoreDown', message: 'No photos' };
  phone.intercept('/health', answering(503, problem));
  const withPhoto = await phone.saveAttempt(job);
  const without = await phone.saveAttempt(otherJob, { photoCount: 0 });
  expect([withPhoto, without].map(stateOf)).toEqual(['pending', 'synced']);
  expect(phone.backend.requests).toEqual(['POST /attempts']);
});

describe("a job's attempts", () => {
  let visit, service, elsewhere;
  beforeEach(async () => {
    [visit, service, elsewhere] = await saveOffline(job, job, otherJob);
  });

  it('go in order when the first fails once, and hold up no other job', async () => {
    const fault = failOnly(visit, 500);
    await phone.setOffline(false);
    expect(received()).toEqual(idsOf(elsewhere));
    fault.mockRestore();
    await phone.clock.advance(MINUTE);
    expect(received()).toEqual(idsOf(elsewhere, visit, service));
  });

  it('do not wait for ever behind one that has no retry left', async () => {
    failOnly(visit, 500);
    await phone.setOffline(false);
    await phone.clock.advance(21 * MINUTE);
    expect([visit, service].map(stateOf)).toEqual(['failed', 'synced']);
  });

  it('do not wait for ever behind one whose retries keep starting afresh', async () => {
    failOnly(visit, 500);
    for (let run = 0; run < 4; run++) {
      expect(received()).not.toContain(service.id);
      await phone.relaunch();
      await phone.setOffline(false);
      await phone.runtime.sendInBackground();
    }
    expect(received()).toEqual(idsOf(elsewhere, service));
  });

  it.each([
    ['is refused', () => failOnly(visit, 422)],
    ['is being edited', () => phone.outbox.beginEdit(visit.id)],
  ])('do not wait for the user, when the first %s', async (_, hold) => {
    await hold();
    await phone.setOffline(false);
    expect(received()).toEqual(idsOf(service, elsewhere));
  });
});

it('spends no retry on a try that a suspension cut off', async () => {
  phone.backend.delayMs = 60 * MINUTE;
  const form = await phone.saveAttempt(job);
  phone.device.appActivity.setActive(false);
  phone.backend.delayMs = 0;
  phone.device.appActivity.setActive(true);
  await phone.clock.advance(15_000);
  expect(stateOf(form)).toBe('synced');
  expect(phone.device.crashLog.uploadFailures).toEqual([]);
});

describe('the background task, in an app that was launched for it', () => {
  let form;
  beforeEach(async () => {
    [form] = await saveOffline(job);
  });

  async function launchInCoverage() {
    await phone.relaunch();
    await phone.setOffline(false);
    phone.backend.requests.length = 0;
  }

  it.each([
    ['closed', () => {}],
    ['locked', () => phone.auth.lock()],
  ])('sends what a %s app holds, and signs nobody in', async (_, leave) => {
    await leave();
    await launchInCoverage();
    await phone.runtime.sendInBackground();
    await phone.clock.advance(5 * MINUTE);
    expect(phone.backend.requests).toEqual([
      'GET /health',
      'POST /photos',
      'POST /attempts',
    ]);
    expect(phone.state).toMatchObject({ phase: 'signedOut', user: null });
    expect(phone.device.files.values.size).toBe(0);
  });

  it('sends nothing after a sign-out', async () => {
    await phone.auth.signOut();
    await launchInCoverage();
    await phone.runtime.sendInBackground();
    expect(received()).toEqual([]);
  });

  it('stops at a 401, and spends no retry', async () => {
    await launchInCoverage();
    phone.backend.data.endSessions(SERVER.id);
    await phone.runtime.sendInBackground();
    expect(phone.device.crashLog.uploadFailures).toEqual([]);
    await phone.signIn();
    expect(received()).toEqual([form.id]);
  });

  it.each([
    [SERVER, 1],
    [OTHER_SERVER, 0],
  ])('gives way when $name signs in', async (user, postCount) => {
    await launchInCoverage();
    phone.backend.delayMs = 5000;
    const task = phone.runtime.sendInBackground();
    await phone.clock.advance(6000);
    phone.backend.delayMs = 0;
    await phone.signIn(user);
    await phone.clock.advance(MINUTE);
    await task;
    expect(
      phone.backend.requests.filter((it) => it === 'POST /attempts')
    ).toHaveLength(postCount);
  });
});
