import { readConfig } from '../config';
import { startBackend } from '../server';
import { addUser } from '../users/service';
import { makeStorage } from './storage';

export const COORDINATOR = {
  email: 'office@example.com',
  password: 'a long test password',
  name: 'Olive Office',
  role: 'coordinator',
} as const;

interface Options {
  /** SQLite and a folder, even where PostgreSQL and a bucket are at hand. */
  embedded?: boolean;
  env?: Record<string, string>;
}

/** A real backend on a free port and empty storage, with one coordinator. */
export async function startTestBackend({ embedded, env }: Options = {}) {
  const storage = await makeStorage({ embedded });
  const config = readConfig({ ...storage.env, ...env });
  const backend = await startBackend(config);
  const { record } = await addUser(backend.db, COORDINATOR);
  return {
    ...backend,
    apiUrl: `${backend.url}/api`,
    config,
    storage,
    coordinator: { ...record, password: COORDINATOR.password },
    /** Stops the backend and removes its storage. */
    async close() {
      await backend.close();
      await storage.remove();
    },
  };
}
