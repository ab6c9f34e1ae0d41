import { createHash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { systemClock } from '@/lib/services/clock/systemClock';
import { COORDINATOR, PASSWORD, aDraft, bodyOf } from '@/testing/fixtures';
import { fakeOffice } from '@/testing/testPhone';

import { startTestBackend } from '../../../backend/testing';
import { makeJpeg, ruleInput } from '../../../backend/testing/office';
import { createApi } from './createApi';
import { createHttpTransport } from './httpTransport';

const BACKENDS = {
  fake: async () => ({
    transport: fakeOffice(systemClock),
    coordinator: { ...COORDINATOR, password: PASSWORD },
    close() {},
  }),
  async real() {
    const { apiUrl, coordinator, close } = await startTestBackend();
    return { transport: createHttpTransport(apiUrl), coordinator, close };
  },
};

const ADDRESS = {
  addressLine: '901 Bagby St',
  city: 'Houston',
  state: 'TX',
  postcode: '77002',
};

const failsWith = (call, status, code) =>
  expect(call).rejects.toMatchObject({
    kind: status === 401 ? 'unauthorized' : 'refused',
    status,
    problem: { code },
  });

const idsOf = (items) => items.map(({ id }) => id);

describe.each(Object.keys(BACKENDS))('the %s backend', (name) => {
  let backend, office, client;

  const apiFor = (token = null) =>
    createApi(backend.transport, { token: () => token, now: Date.now });

  async function signIn({ email, password = PASSWORD }) {
    const { token, user } = await apiFor().signIn({ email, password });
    return { ...apiFor(token), ...user };
  }

  async function hire() {
    const email = `${randomUUID()}@example.com`;
    const user = { email, name: 'Sam', role: 'server', password: PASSWORD };
    return signIn(await office.addUser(user));
  }

  const jobInput = (server, change = {}) => ({
    ...ADDRESS,
    caseNumber: '2027-CV-0142',
    recipientName: 'Maria Alvarez',
    documents: ['Summons'],
    county: 'Harris',
    lat: 29.7602,
    lon: -95.3694,
    clientId: client.id,
    assignedUserId: server.id,
    dueDate: '2099-01-15',
    ...change,
  });

  /** A new server, their job, and an attempt with one photo ready to send. */
  async function visit(change = {}) {
    const server = await hire();
    const job = await office.createJob(jobInput(server));
    const bytes = await makeJpeg();
    const shot = {
      id: randomUUID(),
      takenAt: '2027-01-04T09:00:00.000-06:00',
      lat: null,
      lon: null,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };
    const form = aDraft(job, { id: randomUUID(), photos: [shot], ...change });
    const sendPhoto = (sender = server) =>
      sender.uploadPhoto(
        { ...shot, attemptId: form.id, jobId: job.id },
        new Blob([bytes], { type: 'image/jpeg' })
      );
    return { server, job, shot, body: bodyOf(form), sendPhoto };
  }

  beforeAll(async () => {
    backend = await BACKENDS[name]();
    office = await signIn(backend.coordinator);
    client = await office.addClient({ name: 'Hale & Dorr' });
  });
  afterAll(() => backend.close());

  it('answers a health check without a token', async () => {
    await expect(apiFor().checkHealth()).resolves.toBeUndefined();
  });

  it('tells a wrong password, an ended session and a deactivated user apart', async () => {
    const server = await hire();
    const { email } = server;
    await failsWith(signIn({ email, password: 'x' }), 401, 'wrongCredentials');
    expect(await server.whoAmI()).toMatchObject({ email, role: 'server' });

    const second = await signIn({ email: ` ${email.toUpperCase()}` });
    await second.signOut();
    await failsWith(second.whoAmI(), 401, 'sessionEnded');

    await office.changeUser(server.id, { active: false });
    await failsWith(server.whoAmI(), 401, 'deactivated');
    await failsWith(signIn({ email }), 401, 'deactivated');
  });

  it('swaps the token on a change of password', async () => {
    const server = await hire();
    const change = { currentPassword: PASSWORD, newPassword: 'a new password' };
    const wrong = { ...change, currentPassword: 'not it' };
    await failsWith(server.changePassword(wrong), 422, 'invalid');
    const { token } = await server.changePassword(change);
    await failsWith(server.whoAmI(), 401, 'sessionEnded');
    expect((await apiFor(token).whoAmI()).id).toBe(server.id);
  });

  it('sends each download only when it has changed', async () => {
    const { server, job, body, sendPhoto } = await visit();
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
    expect(rules.items).toContainEqual(rule);
    expect(idsOf(history.items)).toEqual([body.id]);
  });

  it('takes photos first, and counts a replay once', async () => {
    const sent = await visit({ outcome: 'personal' });
    const { server, job, shot, body, sendPhoto } = sent;
    await failsWith(server.uploadAttempt(body), 422, 'photoNotHeld');
    expect(await sendPhoto()).toEqual(await sendPhoto());
    expect(await server.listJobPhotos(job.id)).toEqual([]);

    const receipt = await server.uploadAttempt(body);
    expect(receipt).toMatchObject({
      ...body,
      userId: server.id,
      distanceM: 0,
      job: { status: 'served', attemptCount: 1 },
    });
    expect(await server.uploadAttempt(body)).toEqual(receipt);
    const changed = { ...body, notes: 'Changed' };
    await failsWith(server.uploadAttempt(changed), 409, 'conflict');

    const { job: progress, ...attempt } = receipt;
    expect(await server.listJobAttempts(job.id)).toEqual([attempt]);
    expect(await server.listJobPhotos(job.id)).toMatchObject([shot]);
    expect((await office.listIncoming()).items[0]).toMatchObject({
      id: body.id,
      caseNumber: job.caseNumber,
    });
    await failsWith(office.deleteJob(job.id), 409, 'conflict');
  });

  it('names the field of an invalid attempt', async () => {
    const { server, body } = await visit();
    await expect(
      server.uploadAttempt({ ...body, lat: 91 })
    ).rejects.toMatchObject({
      status: 422,
      problem: { code: 'invalid', fields: { lat: 'Must be at most 90' } },
    });
  });

  it('takes evidence from a former assignee, and from no stranger', async () => {
    const { server, job, body, sendPhoto } = await visit();
    await failsWith(sendPhoto(await hire()), 403, 'forbidden');
    await office.updateJob(job.id, jobInput(await hire()));
    expect((await server.downloadJobs(null)).items).toEqual([]);
    await sendPhoto();
    expect((await server.uploadAttempt(body)).job.attemptCount).toBe(1);
    await failsWith(server.listJobAttempts(job.id), 403, 'forbidden');
  });

  it.each([
    ['cancelled', (id) => office.setJobStatus(id, { status: 'cancelled' })],
    ['deleted', (id) => office.deleteJob(id)],
  ])('flags a late attempt on a %s job', async (_, close) => {
    const { server, job, body, sendPhoto } = await visit({ outcome: 'posted' });
    await close(job.id);
    await sendPhoto();
    const receipt = await server.uploadAttempt(body);
    expect(receipt.flags).toContain('jobClosed');
    expect((await office.readJob(job.id)).status).toBe('cancelled');
  });

  it('edits and finds jobs, and refuses a stale edit', async () => {
    const server = await hire();
    const job = await office.createJob(jobInput(server));
    const { updatedAt } = job;
    const edit = jobInput(server, { recipientName: 'Zed Quill', updatedAt });
    await office.updateJob(job.id, edit);
    const late = { ...edit, recipientName: 'Another Name' };
    await failsWith(office.updateJob(job.id, late), 409, 'stale');

    const search = async (status) =>
      idsOf((await office.searchJobs({ q: 'quill', status })).items);
    expect(await search('open')).toEqual([job.id]);
    expect(await search('served')).toEqual([]);
    await office.deleteJob(job.id);
    await failsWith(office.readJob(job.id), 404, 'notFound');
  });

  it('edits rules and clients, and knows counties and pins', async () => {
    const rule = await office.createRule(ruleInput({ county: 'Dallas' }));
    const edited = await office.updateRule(rule.id, { ...rule, minPhotos: 3 });
    expect(edited.minPhotos).toBe(3);
    await office.deleteRule(rule.id);
    expect(idsOf((await office.downloadRules(null)).items)).not.toContain(
      rule.id
    );

    const { id } = await office.addClient({ name: 'Old name' });
    await office.renameClient(id, { name: 'New name' });
    expect(await office.listClients()).toContainEqual({ id, name: 'New name' });
    expect(await office.listCounties('TX')).toContain('Harris County');
    expect((await office.findPin(ADDRESS)).pinSource).toBe('zip');
  });

  it('keeps the office to coordinators, and keeps one of them', async () => {
    const server = await hire();
    await failsWith(server.listUsers(), 403, 'forbidden');
    await failsWith(server.searchJobs({}), 403, 'forbidden');
    await failsWith(server.createRule(ruleInput()), 403, 'forbidden');
    expect(idsOf(await office.listUsers())).toContain(server.id);
    const resign = office.changeUser(office.id, { active: false });
    await failsWith(resign, 409, 'conflict');
  });
});
