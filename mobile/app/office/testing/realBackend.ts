/* global beforeAll, afterAll */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createApi } from '@/lib/api/createApi';
import { createHttpTransport } from '@/lib/api/httpTransport';

// A process of its own, because Jest resolves modules as a phone would.
let child, ended;
beforeAll(() => {
  child = fork(path.join(__dirname, 'backendProcess.mts'), {
    execArgv: ['--import', 'tsx'],
  });
  ended = once(child, 'exit');
});
afterAll(() => {
  if (child.connected) child.disconnect();
  return ended;
});

/** Starts an empty backend, and signs its coordinator in as `office`. */
export async function startRealBackend() {
  child.send('start');
  const [{ apiUrl, coordinator }] = await Promise.race([
    once(child, 'message'),
    ended.then(() => Promise.reject(new Error('The backend did not start'))),
  ]);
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
  };
}
