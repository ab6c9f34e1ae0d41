// Works two jobs in seeded random orders. After each step, what the backend says
// of each must equal what is worked out afresh from its attempts and mailings.
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addressOfAttempt,
  addressesOf,
  applyAmendments,
  basisOf,
  visitRefOf,
} from '@psf/core';

import { startJobOffice, typedAddress } from '../testing/jobOffice';
import { WORKPLACE, mailingInput } from '../testing/office';

const {
  office,
  addJobUnder,
  list,
  readJob,
  historyOf,
  edit,
  changeStatus,
  amend,
  upload,
} = await startJobOffice();

const RULES = [
  { appliesTo: 'substitute', mailWithinDays: 5 },
  { county: 'Fort Bend', mailWithinDays: 1 },
];
const OUTCOMES = [
  { outcome: 'nonservice', nonServiceReason: 'noAnswer' },
  { outcome: 'nonservice', nonServiceReason: 'refused' },
  { outcome: 'nonservice', nonServiceReason: 'wrongAddress' },
  { outcome: 'personal', nonServiceReason: null },
  { outcome: 'substitute', nonServiceReason: null },
];
// Houston's clocks went forward on March 9.
const DAYS = ['2025-03-07', '2025-03-08', '2025-03-09', '2025-03-10'];
const TIMES = DAYS.flatMap((day) => [`${day}T05:30:00Z`, `${day}T18:00:00Z`]);

const houseOf = ({ addressLine }) => parseInt(addressLine);
const isService = ({ outcome }) => outcome !== 'nonservice';
const dayAtDoor = ({ attemptedAt }) =>
  new Date(attemptedAt).toLocaleDateString('en-CA', {
    timeZone: 'America/Chicago',
  });

function dueDateOf(service) {
  const isAtWork = houseOf(addressOfAttempt(service)) === houseOf(WORKPLACE);
  if (!isAtWork && service.outcome !== 'substitute') return [];
  const due = Date.parse(dayAtDoor(service)) + (isAtWork ? 1 : 5) * 86_400_000;
  return new Date(due).toISOString().slice(0, 10);
}

/** A job, with those of the office's decisions that its attempts do not show. */
class Model {
  decision = 'open';
  /** The ids of the services that each reopening set aside. */
  reopenings: string[][] = [];

  constructor(public job) {}

  async read() {
    this.job = await readJob(this.job);
    this.attempts = (await historyOf(this.job)).map(applyAmendments);
    this.mailings = await list(`/jobs/${this.job.id}/mailings`);
    this.standing = this.attempts.filter(({ isVoid }) => !isVoid);
    this.services = this.standing.filter(isService);
    this.closing = this.services.filter(
      ({ id }) => !this.reopenings.flat().includes(id)
    );
  }

  decide(status) {
    if (status === this.job.status) return;
    const serviceIds = this.services.map(({ id }) => id);
    if (status === 'served') {
      const last = this.reopenings.findLastIndex((ids) =>
        ids.some((id) => serviceIds.includes(id))
      );
      this.reopenings[last] = this.reopenings[last].filter(
        (id) => !serviceIds.includes(id)
      );
    } else if (status === 'open' && this.job.status === 'served') {
      this.reopenings.push(this.closing.map(({ id }) => id));
    }
    this.decision = status === 'served' ? 'open' : status;
  }

  check() {
    const isServed = this.closing.length > 0 && this.decision !== 'cancelled';
    const isMailed = (service) =>
      this.mailings.some((it) => !it.voiding && it.date >= dayAtDoor(service));
    const dueDates = this.closing
      .filter((service) => isServed && !isMailed(service))
      .flatMap(dueDateOf);
    const visits = this.standing
      .filter((it) => !isService(it) && it.nonServiceReason !== 'wrongAddress')
      .flatMap((attempt) => {
        const house = houseOf(addressOfAttempt(attempt));
        const onJob = addressesOf(this.job).find((it) => houseOf(it) === house);
        if (!onJob || onJob.isRuledOut) return [];
        const { addressKind, id } = onJob;
        return [[visitRefOf(attempt), dayAtDoor(attempt), addressKind, id]];
      });
    expect(this.job).toMatchObject({
      status: isServed ? 'served' : this.decision,
      attemptCount: this.standing.length,
      mailingDueDate: dueDates.sort()[0] ?? null,
      isServiceSetAside: this.services.length > 0 && this.closing.length === 0,
    });
    expect(
      this.job.visits
        .map((it) => [
          it.ref,
          it.attemptedAt.slice(0, 10),
          it.addressKind,
          it.addressId,
        ])
        .sort()
    ).toEqual(visits.sort());
  }
}

/** Sends a job's addresses again, as `change` leaves them. The first is the main one. */
function editAddresses({ job }, change) {
  const [{ id, ...main }, ...others] = change(addressesOf(job));
  const otherAddresses = others.map((it) => ({
    ...it,
    id: it.id ?? undefined,
  }));
  return edit(job, { ...main, otherAddresses });
}

const changeAddress = (change) => (model, pick) =>
  editAddresses(model, (addresses) => {
    const chosen = pick(addresses);
    return addresses.map((it) =>
      it === chosen ? { ...it, ...change(it, pick) } : it
    );
  });

const amending = (kind, more) => (model, pick, other) =>
  model.attempts.length > 0 &&
  amend(pick(model.attempts), kind, more?.(pick, other));

async function visit({ job }, pick) {
  const address = pick([...addressesOf(job), typedAddress()]);
  const basis = basisOf(job, [], address);
  // Every fix is at the main door, so none is good enough to say where a visit was.
  const made = { attemptedAt: pick(TIMES), accuracyM: 500 };
  await upload(job, { ...pick(OUTCOMES), ...made, basis });
}

async function decide(model, pick) {
  const statuses = ['open', 'open', 'served', 'cancelled', 'nonserved'];
  const status = pick(statuses);
  const reply = await changeStatus(model.job, status);
  if (reply.status === 200) model.decide(status);
  return reply;
}

const STEPS = [
  ...[visit, visit, visit, decide, decide, decide],
  ...['void', 'reinstate', 'review'].map((kind) => amending(kind)),
  amending('correct', (pick) => ({ changes: pick(OUTCOMES) })),
  amending('correct', (pick) => ({ changes: { attemptedAt: pick(TIMES) } })),
  amending('move', (pick, { job }) => ({
    jobId: job.id,
    addressId: pick(addressesOf(job)).id,
  })),
  ({ job }, pick) =>
    office.post(`/jobs/${job.id}/mailings`, mailingInput({ date: pick(DAYS) })),
  ({ job, mailings }, pick) =>
    mailings.length > 0 &&
    office.post(`/jobs/${job.id}/mailings/${pick(mailings).id}/void`, {
      reason: 'A slip',
    }),
  changeAddress(({ isRuledOut }) => ({ isRuledOut: !isRuledOut })),
  changeAddress((_it, pick) => ({ addressKind: pick(['home', 'work']) })),
  changeAddress(({ addressLine }) => ({
    addressLine: addressLine.replace(/Bagby St$/, 'Bagby Street'),
  })),
  (model) => editAddresses(model, (all) => all.toReversed()),
  (model) => editAddresses(model, (all) => all.slice(0, all.length - 1 || 1)),
];

const choices = fc.array(fc.noBias(fc.nat(9999)), {
  minLength: 300,
  maxLength: 300,
});

it.each(fc.sample(choices, { seed: 1, numRuns: 8 }).map((it) => [it]))(
  "keeps each job's progress true to its records (%#)",
  async (numbers) => {
    const pick = (items) => items[(numbers.pop() ?? 0) % items.length];
    const addModel = async () =>
      new Model(await addJobUnder(RULES, { otherAddresses: [WORKPLACE] }));
    const models = [await addModel(), await addModel()];
    for (const model of models) await model.read();

    while (numbers.length > 0) {
      const [model, other] = pick([models, models.toReversed()]);
      const reply = await pick(STEPS)(model, pick, other);
      if (reply) expect([200, 201, 409, 422]).toContain(reply.status);
      for (const each of models) {
        await each.read();
        each.check();
      }
    }
  }
);
