import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { PASSWORD } from '@/testing/fixtures';
import { manualClock } from '@/testing/memoryDevice';
import { fakeOffice, settle } from '@/testing/testPhone';

import { ruleInput } from '../../../backend/testing/office';
import { hashToken } from './hashToken';
import { COMPANIES, expectFailure, fakeCompany } from './testing/company';

const idsOf = (items) => items.map(({ id }) => id);

describe.each(Object.keys(COMPANIES))('the %s backend', (name) => {
  let company, office;

  beforeAll(async () => {
    company = await COMPANIES[name]();
    office = company.office;
  });
  afterAll(() => company.close());

  it('answers a health check without a token', async () => {
    await expect(company.apiFor().checkHealth()).resolves.toBeUndefined();
  });

  it('tells a wrong password, an ended session and a deactivated user apart', async () => {
    const server = await company.addServer();
    const { email } = server;
    await expectFailure(
      company.signIn({ email, password: 'x' }),
      401,
      'wrongCredentials'
    );
    expect(await server.whoAmI()).toMatchObject({ email, role: 'server' });

    const second = await company.signIn({ email: ` ${email.toUpperCase()}` });
    const hashes = [hashToken(second.token)];
    expect(await company.apiFor().revokeTokens(hashes)).toEqual(hashes);
    await expectFailure(second.whoAmI(), 401, 'sessionEnded');

    await office.changeUser(server.id, { active: false });
    await expectFailure(server.whoAmI(), 401, 'deactivated');
    await expectFailure(company.signIn({ email }), 401, 'deactivated');
  });

  it('ends a replaced token when the new one is first used', async () => {
    const first = await company.addServer();
    const { email } = await company.addServer();
    const replaces = hashToken(first.token);
    const second = await company.signIn({ email, replaces });
    expect((await first.whoAmI()).id).toBe(first.id);
    await second.whoAmI();
    await expectFailure(first.whoAmI(), 401, 'sessionEnded');
  });

  it('names the users that it lacks, and a deactivated one is not among them', async () => {
    const [server, former] = [
      await company.addServer(),
      await company.addServer(),
    ];
    await office.changeUser(former.id, { active: false });
    const lost = randomUUID();
    expect(await server.findMissingUsers([server.id, former.id, lost])).toEqual(
      [lost]
    );
  });

  it('swaps the token on a change of password', async () => {
    const server = await company.addServer();
    const change = { currentPassword: PASSWORD, newPassword: 'a new password' };
    const wrong = { ...change, currentPassword: 'not it' };
    await expectFailure(server.changePassword(wrong), 422, 'invalid');
    const { token } = await server.changePassword(change);
    await expectFailure(server.whoAmI(), 401, 'sessionEnded');
    expect((await company.apiFor(token).whoAmI()).id).toBe(server.id);
  });

  it('sends each download only when it has changed', async () => {
    const { server, job, body, sendPhoto } = await company.prepareAttempt();
    const downloads = ['downloadJobs', 'downloadRules', 'downloadHistory'];
    const first = await Promise.all(downloads.map((it) => server[it](null)));
    const again = () =>
      Promise.all(downloads.map((it, at) => server[it](first[at].etag)));
    expect(first[0].items).toEqual([job]);
    expect(await again()).toEqual([null, null, null]);

    const rule = await office.createRule(ruleInput());
    await sendPhoto();
    await server.uploadAttempt(body);
    const [jobs, rules, history] = await again();
    expect(jobs.items[0].attemptCount).toBe(1);
    expect(jobs).toMatchObject({
      user: await server.whoAmI(),
      rulesEtag: rules.etag,
      recentAttemptIds: [body.id],
    });
    expect(rules.items).toContainEqual(rule);
    expect(idsOf(history.items)).toEqual([body.id]);
  });

  it('takes photos first, and counts a replay once', async () => {
    const sent = await company.prepareAttempt({ outcome: 'personal' });
    const { server, job, photo, body, sendPhoto } = sent;
    await expectFailure(server.uploadAttempt(body), 422, 'photoNotHeld');
    expect(await sendPhoto()).toEqual(await sendPhoto());
    expect(await server.listJobPhotos(job.id)).toEqual([]);

    const { receipt } = await server.uploadAttempt(body);
    expect(receipt).toMatchObject({
      ...body,
      userId: server.id,
      distanceM: 0,
      job: { status: 'served', attemptCount: 1 },
    });
    expect(await server.uploadAttempt(body)).toEqual({
      receipt,
      receivedAt: Date.parse(receipt.receivedAt),
    });
    const changed = { ...body, notes: 'Changed' };
    await expectFailure(server.uploadAttempt(changed), 409, 'conflict');

    const { job: progress, ...attempt } = receipt;
    expect(await server.listJobAttempts(job.id)).toEqual([attempt]);
    expect(await server.listJobPhotos(job.id)).toMatchObject([photo]);
  });

  it('names the field of an invalid attempt', async () => {
    const { server, body } = await company.prepareAttempt();
    await expect(
      server.uploadAttempt({ ...body, lat: 91 })
    ).rejects.toMatchObject({
      status: 422,
      problem: { code: 'invalid', fields: { lat: 'Must be at most 90' } },
    });
  });

  it('takes evidence from a former assignee, and from no stranger', async () => {
    const { server, job, body, sendPhoto } = await company.prepareAttempt();
    await expectFailure(sendPhoto(await company.addServer()), 403, 'forbidden');
    await office.updateJob(job.id, company.jobInput(await company.addServer()));
    expect((await server.downloadJobs(null)).items).toEqual([]);
    await sendPhoto();
    expect((await server.uploadAttempt(body)).receipt.job.attemptCount).toBe(1);
    await expectFailure(server.listJobAttempts(job.id), 403, 'forbidden');
  });

  it.each([
    ['cancelled', (id) => office.setJobStatus(id, { status: 'cancelled' })],
    ['deleted', (id) => office.deleteJob(id)],
  ])('flags a late attempt on a %s job', async (_, close) => {
    const { server, job, body, sendPhoto } = await company.prepareAttempt({
      outcome: 'posted',
    });
    await close(job.id);
    await sendPhoto();
    const { receipt } = await server.uploadAttempt(body);
    expect(receipt.flags).toContain('jobClosed');
    expect((await server.downloadJobs(null)).items).toMatchObject([
      { id: job.id, status: 'cancelled' },
    ]);
  });

  it("refuses a server the office's lists", async () => {
    const server = await company.addServer();
    await expectFailure(server.searchJobs({}), 403, 'forbidden');
    await expectFailure(server.listIncoming(), 403, 'forbidden');
  });

  it('is unavailable once it cannot be reached', async () => {
    const closed = await COMPANIES[name]();
    await closed.close();
    await expect(closed.apiFor().checkHealth()).rejects.toMatchObject({
      kind: 'unavailable',
      status: null,
    });
  });
});

describe("the fake's switches", () => {
  async function signedInServer() {
    const clock = manualClock(settle);
    const backend = fakeOffice(clock);
    return { clock, backend, server: await fakeCompany(backend).addServer() };
  }

  it('delays a reply, and loses one that outlasts the timeout', async () => {
    const { clock, backend, server } = await signedInServer();
    const outcomes = [];
    for (const delayMs of [5000, 60_000]) {
      backend.delayMs = delayMs;
      server.whoAmI().then(
        () => outcomes.push(['answered', clock.elapsed]),
        ({ kind }) => outcomes.push([kind, clock.elapsed])
      );
    }
    await clock.advance(60_000);
    expect(outcomes).toEqual([
      ['answered', 5000],
      ['unavailable', 15_000],
    ]);
  });

  it('answers with a 503', async () => {
    const { backend, server } = await signedInServer();
    backend.isFailing = true;
    await expect(server.whoAmI()).rejects.toMatchObject({
      kind: 'unavailable',
      status: 503,
    });
  });

  it('refuses a token as the backend refuses an ended session', async () => {
    const { backend, server } = await signedInServer();
    backend.refusesTokens = true;
    await expectFailure(server.whoAmI(), 401, 'sessionEnded');
  });
});
