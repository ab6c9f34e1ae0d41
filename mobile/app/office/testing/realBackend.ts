import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createApi } from '@/lib/api/createApi';
import { createHttpTransport } from '@/lib/api/httpTransport';

/**
 * Starts the real backend, and signs its coordinator in as `office`. It gets a
 * process of its own, because Jest resolves modules as a phone would.
 */
export async function startRealBackend() {
  const child = fork(path.join(__dirname, 'backendProcess.mts'), {
    execArgv: ['--import', 'tsx'],
  });
  const { apiUrl, coordinator } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The backend did not start')));
  });
  const transport = createHttpTransport(apiUrl);
  const apiFor = (token) =>
    createApi(transport, { token: () => token, now: Date.now });
  const signIn = async ({ email, password }) =>
    apiFor((await apiFor(null).signIn({ email, password })).token);
  return {
    transport,
    coordinator,
    signIn,
    office: await signIn(coordinator),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
