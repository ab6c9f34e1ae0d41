import { aJob, aRule } from '@/testing/fixtures';

/**
 * Makes a coordinator's changes directly on the fake's data, with no checks.
 * The methods are named as in `Api`, so a test can arrange either backend.
 */
export function fakeCoordinator(data) {
  async function changeJob(id, change) {
    const job = data.jobs.get(id);
    if (!job) return;
    const updatedAt = data.timestamp();
    data.putJob({ ...job, ...change, version: job.version + 1, updatedAt });
  }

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

    updateJob: (id, { status, attemptCount, ...input }) => changeJob(id, input),

    setJobStatus: (id, { status }) => changeJob(id, { status }),

    async deleteJob(id) {
      const job = data.jobs.get(id);
      if (job?.attemptCount !== 0) return;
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
