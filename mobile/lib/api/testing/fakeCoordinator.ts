import { isService, mainAddressOf } from '@psf/core';

import { COORDINATOR, aJob, aRule } from '@/testing/fixtures';

import { ApiError } from '../apiError';
import { amendmentRoutes } from '../fake/amendmentRoutes';
import { HttpError, orNotFound } from '../fake/fakeHttp';
import { fieldRoutes } from '../fake/fieldRoutes';
import { factsOf, saveJob } from '../fake/jobChanges';

/** Rejects as the API does. */
async function answer(getBody) {
  try {
    return structuredClone(getBody());
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    throw new ApiError('refused', error.reply.status, error.reply.body);
  }
}

/** Reopening a served job sets its services aside. */
function factsAfter(data, job, status) {
  const isSetAside = status === 'open';
  if (status !== 'served' && !(isSetAside && job.status === 'served')) {
    return { decision: status };
  }
  const standingAttempts = factsOf(data, job).standingAttempts.map((it) =>
    isService(it) ? { ...it, isSetAside } : it
  );
  return { decision: 'open', standingAttempts };
}

/**
 * Makes a coordinator's changes directly on the fake's data, with no checks.
 * The methods are named as in `Api`, so a test can arrange either backend.
 */
export function fakeCoordinator(data) {
  async function changeJob(id, updateOf) {
    const job = data.jobs.get(id);
    if (!job) return;
    const { fields, facts } = updateOf(job);
    const updatedAt = data.timestamp();
    const update = { fields: { ...fields, updatedAt }, facts };
    return saveJob(data, job, COORDINATOR, update);
  }

  const call = (route, id, body) =>
    answer(() => route({ data, user: COORDINATOR, id, body }).body);

  return {
    /** Returns the function that restores this backup. */
    backUp() {
      const tables = Object.values(data)
        .filter((table) => table instanceof Map || table instanceof Set)
        .map((table) => [table, structuredClone(table)]);
      return ({ endsSessions = true, keepsNewPhotos = true } = {}) => {
        for (const [table, copy] of tables) {
          if (table !== data.photos || !keepsNewPhotos) table.clear();
          copy.forEach(
            (value, key) => table.set?.(key, value) ?? table.add(key)
          );
        }
        if (endsSessions) data.tokens.clear();
      };
    },

    addUser: async ({ password, ...profile }) =>
      data.putUser({ ...profile, id: data.newId(), active: true }, password),

    async changeUser(id, { active }) {
      const user = data.users.get(id);
      if (active && !user.active) data.endSessions(id);
      data.putUser({ ...user, active });
    },

    createJob: async (input) => data.putJob(aJob(input)),

    readJob: (id) => answer(() => orNotFound(data.jobs.get(id))),

    updateJob: (id, input) =>
      changeJob(id, (job) => {
        const otherAddresses = (input.otherAddresses ?? job.otherAddresses).map(
          (it) => ({ ...mainAddressOf(job), id: data.newId(), ...it })
        );
        return { fields: { ...input, otherAddresses } };
      }),

    setJobStatus: (id, { status }) =>
      changeJob(id, (job) => ({ facts: factsAfter(data, job, status) })),

    readAttempt: (id) => call(amendmentRoutes['GET /attempts/:id'], id),

    amendAttempt: (id, input) =>
      call(amendmentRoutes['POST /attempts/:id/amendments'], id, input),

    listJobAttempts: async (id) =>
      (await call(fieldRoutes['GET /jobs/:id/attempts'], id)).items,

    async deleteJob(id) {
      const job = data.jobs.get(id);
      if (!job || job.hasAttempts) return;
      data.jobs.delete(id);
      data.deletedJobs.set(id, job);
    },

    async createRule(input) {
      const rule = aRule({ exceptions: [], ...input });
      data.rules.set(rule.id, rule);
      return rule;
    },
  };
}
