import { setTimeout as pause } from 'node:timers/promises';

/** SQLite allows one writer at a time, so the pauses let a running backend write. */
export async function writeThenPause<Result>(write: () => Promise<Result>) {
  const start = performance.now();
  const result = await write();
  await pause((performance.now() - start) / 2);
  return result;
}
