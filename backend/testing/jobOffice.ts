import { randomUUID } from 'node:crypto';
import { afterAll, expect } from 'vitest';

import { attemptReceiptSchema, basisOf, jobSchema } from '@psf/core';

import { startTestBackend } from './index';
import { attemptOn, ruleInput, setUpOffice } from './office';

/** A backend for one test file, with short ways to work a job and to read it. */
export async function startJobOffice() {
  const backend = await startTestBackend();
  afterAll(backend.close);
  const people = await setUpOffice(backend.url);
  const { office, server, addJob } = people;
  const list = async (path: string, caller = office) =>
    (await caller.get(path)).body.items;

  /** Checked as a phone checks it. */
  async function readJob({ id }) {
    const { body } = await office.get(`/jobs/${id}`);
    return jobSchema.validateSync(body, { strict: true });
  }

  return {
    ...people,
    backend,
    list,
    readJob,
    historyOf: ({ id }) => list(`/jobs/${id}/attempts`),
    eventsOf: ({ id }) => list(`/jobs/${id}/events`),
    /** A PUT of the job as it now is, with these changes. */
    edit: async (job, changes = {}) =>
      office.put(`/jobs/${job.id}`, { ...(await readJob(job)), ...changes }),
    changeStatus: ({ id }, status: string, more = {}) =>
      office.post(`/jobs/${id}/status`, { status, ...more }),
    amend: ({ id }, kind: string, more = {}, caller = office) =>
      caller.post(`/attempts/${id}/amendments`, {
        kind,
        reason: 'A slip',
        ...more,
      }),

    /** Gives the receipt. Unless changed, it is a "no answer" at the main address. */
    async upload(job, changes = {}, caller = server) {
      const attempt = attemptOn(job, { basis: basisOf(job, []), ...changes });
      const { status, body } = await caller.post('/attempts', attempt);
      expect(status, body.message).toBe(201);
      return attemptReceiptSchema.validateSync(body, { strict: true });
    },

    /** A job of a new client, with rules that fit no other test's jobs. */
    async addJobUnder(rules: object[], changes = {}) {
      const { body: client } = await office.post('/clients', {
        name: randomUUID(),
      });
      for (const rule of rules) {
        const input = ruleInput({ clientId: client.id, ...rule });
        expect((await office.post('/rules', input)).status).toBe(201);
      }
      return addJob({ clientId: client.id, ...changes });
    },
  };
}

/** The status of a refusal, and the paths that it names. */
export const faultsOf = ({ status, body }) => [
  status,
  ...Object.keys(body.fields ?? {}),
];

/** An address as a server types it at the door. */
export const typedAddress = (changes = {}) => ({
  addressLine: '12 Elm St',
  city: 'Houston',
  state: 'TX',
  postcode: '77008',
  county: '',
  addressId: randomUUID(),
  addressKind: 'other',
  ...{ lat: null, lon: null, pinSource: null },
  ...changes,
});
