import { expect, onTestFinished } from 'vitest';

import { readConfig } from '../config';
import { startBackend } from '../server';
import { makeStorage } from './storage';

/** The settings of new storage, which is removed when the test ends. */
export async function emptyStorage(options = {}) {
  const { env, remove } = await makeStorage(options);
  onTestFinished(remove);
  return env;
}

/** Why the backend will not start. The tests' secrets all hold "hunter2". */
export async function startUpFault(env: Record<string, string>) {
  try {
    await (await startBackend(readConfig(env))).close();
    return 'It started.';
  } catch (error) {
    const { message } = error as Error;
    expect(message).not.toContain('hunter2');
    return message;
  }
}
