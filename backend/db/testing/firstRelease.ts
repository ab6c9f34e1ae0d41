import { Kysely, Migrator } from 'kysely';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { readConfig, sqliteFileIn } from '../../config';
import { startBackend } from '../../server';
import { sha256Of } from '../../sha256';
import { DOOR, PASSWORD, signInAt } from '../../testing/office';
import { makeStorage } from '../../testing/storage';
import { hashPassword } from '../../users/passwords';
import { firstTables } from '../migrations/0001-first-tables';
import { addressTables } from '../migrations/0002-addresses';
import { postgresDialect } from '../postgres';
import { sqliteDialect } from '../sqlite';

// The rows below are written out as the first release wrote them.

const [userId, clientId] = [randomUUID(), randomUUID()];
const STATUSES = ['open', 'served', 'nonserved', 'cancelled', 'deleted'];

export const jobs = Array.from({ length: 1100 }, (_, n) => ({
  id: randomUUID(),
  caseNumber: `CV-${1000 + n}`,
  recipientName: n % 100 < 5 ? 'María García' : 'Dana Lee',
  searchText: ` cv${1000 + n} ${1000 + n} ${n % 100 < 5 ? 'maria garcia' : 'dana lee'}`,
  documents: '["Citation"]',
  instructions: '',
  ...{ addressLine: '901 Bagby St', city: 'Houston', state: 'TX' },
  ...{
    county: 'Harris County',
    postcode: '77002',
    ...DOOR,
    pinSource: 'manual',
  },
  clientId,
  assignedUserId: userId,
  dueDate: '2027-03-01',
  status: STATUSES[n % 5],
  attemptCount: n < 2 ? 1 : 0,
  updatedAt: '2027-01-05T10:00:00.000Z',
  listedUntil: n % 5 === 0 ? Number.MAX_SAFE_INTEGER : 0,
  revision: n,
}));

const at = '2027-01-05T09:30:00.000-06:00';
export const submitted = {
  ...{ id: randomUUID(), jobId: jobs[0].id, userId },
  ...{ outcome: 'nonservice', nonServiceReason: 'vacant', attemptedAt: at },
  ...{ ...DOOR, accuracyM: 8, personServed: null, description: null },
  ...{ notes: 'Empty', details: [], photoIds: [], fixAt: at, flags: [] },
  basis: {
    ...{ ...DOOR, pinSource: 'manual', addressLine: '901 Bagby St' },
    ...{ city: 'Houston', state: 'TX', postcode: '77002' },
    ...{ recipientName: 'María García', rules: [] },
  },
  createdAt: at,
};
const submittedService = {
  ...submitted,
  ...{ id: randomUUID(), jobId: jobs[1].id, outcome: 'personal' },
  ...{ nonServiceReason: null, description: 'Red scarf', notes: '' },
};
const recordOf = (attempt) => ({
  ...attempt,
  userName: 'Olive',
  distanceM: 0,
  receivedAt: at,
});
export const record = recordOf(submitted);

async function fillAsFirstRelease({ databaseUrl, dataDir }) {
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(sqliteFileIn(dataDir)),
  });
  const released = {
    '0001-first-tables': firstTables,
    '0002-addresses': addressTables,
  };
  await new Migrator({
    db,
    provider: { getMigrations: async () => released },
  }).migrateToLatest();
  const tables = {
    users: {
      id: userId,
      email: 'o@example.com',
      name: 'Olive',
      role: 'coordinator',
      active: 1,
      passwordHash: await hashPassword(PASSWORD),
    },
    clients: { id: clientId, name: 'Firm', nameKey: 'firm' },
    jobs,
    jobWords: jobs.flatMap(({ searchText }, n) =>
      searchText
        .trim()
        .split(' ')
        .map((word) => ({ word, jobSeq: n + 1 }))
    ),
    assignments: jobs.map(({ id }) => ({ userId, jobId: id })),
    attempts: [submitted, submittedService].map((attempt) => ({
      ...{ id: attempt.id, jobId: attempt.jobId, userId },
      attemptedAt: Date.parse(at),
      digest: sha256Of(JSON.stringify(attempt)),
      record: JSON.stringify(recordOf(attempt)),
    })),
  };
  for (const [table, rows] of Object.entries(tables)) {
    await db.insertInto(table).values(rows).execute();
  }
  await db.destroy();
}

/** A backend on those rows, until the test ends, and its one user. */
export async function startOnFirstRelease() {
  const storage = await makeStorage();
  const config = readConfig(storage.env);
  await fillAsFirstRelease(config);
  const backend = await startBackend(config);
  onTestFinished(async () => {
    await backend.close();
    await storage.remove();
  });
  return { backend, office: await signInAt(backend.url, 'o@example.com') };
}
