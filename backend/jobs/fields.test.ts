import { describe, expect, it } from 'vitest';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { WORKPLACE, attemptOn } from '../testing/office';

const {
  office,
  server,
  addJob,
  jobInput,
  list,
  readJob,
  edit,
  eventsOf,
  upload,
} = await startJobOffice();

const FILLED = {
  caseNumber: '2026-CV-7',
  court: '80th District Court',
  plaintiff: 'Acme Inc.',
  defendant: 'Dana Whitfield',
  clientReference: 'HP-7731',
  jurisdiction: 'federal',
  receivedAt: '2025-02-27T09:15:00-06:00',
  recipientKind: 'business',
  isRush: true,
  hazard: 'Dog loose\nBroken step',
};
const IN_LOUISIANA = {
  ...{ city: 'Lake Charles', state: 'LA', postcode: '70605' },
  ...{ county: 'Calcasieu', lat: null, lon: null },
};

/** A PUT with only the fields that 1.3.0 knew. */
const putAsBefore = async ({ id }, changes = {}) =>
  (await office.put(`/jobs/${id}`, jobInput(changes))).body;

describe("a job's optional fields", () => {
  it('reach both roles, and a business is served at work', async () => {
    const job = await addJob({ ...FILLED, court: ' 80th  District Court ' });
    expect(job).toMatchObject({ ...FILLED, addressKind: 'work' });
    expect(await list('/jobs?assigned=me', server)).toContainEqual(job);
  });

  it('are kept by a PUT that leaves them out', async () => {
    const job = await addJob({ ...FILLED, otherAddresses: [WORKPLACE] });
    const changes = {
      city: 'Katy',
      caseNumber: undefined,
      assignedUserId: undefined,
    };
    expect(await putAsBefore(job, changes)).toEqual({
      ...job,
      city: 'Katy',
      version: 2,
      updatedAt: expect.any(String),
    });
  });

  it.each([null, ''])('are cleared by %j', async (empty) => {
    const texts = [
      'caseNumber',
      'court',
      'plaintiff',
      'defendant',
      'clientReference',
      'hazard',
    ];
    const allAs = (value) =>
      Object.fromEntries(texts.map((name) => [name, value]));
    const changes = { ...allAs(empty), jurisdiction: empty, receivedAt: null };
    expect(await putAsBefore(await addJob(FILLED), changes)).toMatchObject({
      ...allAs(''),
      jurisdiction: 'TX',
      receivedAt: null,
    });
  });

  it.each([
    [{ receivedAt: '2999-01-01T00:00:00Z' }, 'receivedAt'],
    [{ receivedAt: '2025-01-01' }, 'receivedAt'],
    [{ jurisdiction: 'Narnia' }, 'jurisdiction'],
    [{ isRush: 'yes' }, 'isRush'],
    [{ addressKind: 'boat' }, 'addressKind'],
    [{ county: ' ' }, 'county'],
    [{ postcode: '' }, 'postcode'],
  ])('refuse %j, and change nothing', async (changes, path) => {
    const job = await addJob();
    expect(faultsOf(await edit(job, { court: 'New', ...changes }))).toEqual([
      422,
      path,
    ]);
    expect(await readJob(job)).toEqual(job);
  });

  it('come back from a GET and a PUT unchanged, with no event', async () => {
    const { id } = await addJob({
      ...FILLED,
      jurisdiction: null,
      otherAddresses: [WORKPLACE],
    });
    const [job, events] = [await readJob({ id }), await eventsOf({ id })];
    expect((await edit(job)).body).toEqual(job);
    expect(await eventsOf(job)).toEqual(events);
  });
});

describe('the jurisdiction', () => {
  it("follows the address's state, also after a PUT that repeated it", async () => {
    const job = await addJob();
    await edit(job, { court: 'Any' });
    expect(await putAsBefore(job, IN_LOUISIANA)).toMatchObject({
      jurisdiction: 'LA',
      jurisdictionSource: 'address',
    });
  });

  it('follows a new state if a PUT sends back the rest of what it read', async () => {
    const { body } = await edit(await addJob(), IN_LOUISIANA);
    expect(body.jurisdiction).toBe('LA');
  });

  it('can be fixed at the state that it followed', async () => {
    const job = await addJob();
    await edit(job, { jurisdictionSource: 'manual' });
    expect((await edit(job, IN_LOUISIANA)).body.jurisdiction).toBe('TX');
  });

  it('stays once it is chosen', async () => {
    const job = await addJob({ jurisdiction: 'texas' });
    expect(await putAsBefore(job, IN_LOUISIANA)).toMatchObject({
      jurisdiction: 'TX',
      jurisdictionSource: 'manual',
    });
  });
});

describe('a job with no server and no case number', () => {
  const WAITING = { assignedUserId: undefined, caseNumber: undefined };
  const isListed = async ({ id }) =>
    (await list('/jobs?assigned=me', server)).some((job) => job.id === id);

  it("is on the office's list alone, and takes no attempt", async () => {
    const job = await addJob(WAITING);
    expect(await readJob(job)).toMatchObject({
      assignedUserId: null,
      caseNumber: '',
    });
    expect(await list('/jobs')).toContainEqual(job);
    expect(await isListed(job)).toBe(false);
    expect((await server.post('/attempts', attemptOn(job))).status).toBe(403);
  });

  it('takes an attempt from a server who had it for a while', async () => {
    const job = await addJob(WAITING);
    await edit(job, { assignedUserId: server.id });
    expect(await isListed(job)).toBe(true);
    await edit(job, { assignedUserId: null });
    expect(await isListed(job)).toBe(false);
    const { id, job: progress } = await upload(job);
    expect(progress).toEqual({ status: 'open', attemptCount: 1, version: 4 });
    expect((await list('/attempts'))[0]).toMatchObject({ id, caseNumber: '' });
  });
});

it('takes the same time received in another zone for no edit', async () => {
  const job = await addJob({ receivedAt: '2025-03-01T09:00:00-06:00' });
  const { body } = await edit(job, { receivedAt: '2025-03-01T15:00:00Z' });
  expect(body).toEqual(job);
});
