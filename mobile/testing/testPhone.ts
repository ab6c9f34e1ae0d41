import { FakeBackend } from '@/lib/api/fake/fakeBackend';
import { getRuntime } from '@/lib/runtime';

import {
  COORDINATOR,
  OTHER_SERVER,
  PASSWORD,
  SERVER,
  aDraft,
  aPhoto,
  bodyOf,
} from './fixtures';
import { manualClock, memoryDevice } from './memoryDevice';

// Taken early, so that it still works under Jest's fake timers.
const { setImmediate } = globalThis;

/** Resolves once everything that waits on no timer has finished. */
export const settle = () => new Promise<void>((done) => setImmediate(done));

export const answering =
  (status, body = { code: 'no', message: 'Not so' }) =>
  () => ({ status, body, etag: null });

export const loseRequest = () => Promise.reject(new Error('Lost'));

export const loseReply = (deliver) => deliver().then(loseRequest);

/** A fake backend with three accounts, and these jobs and rules. */
export function fakeOffice(clock, { jobs = [], rules = [] } = {}) {
  const backend = new FakeBackend(clock);
  const { data } = backend;
  for (const user of [SERVER, OTHER_SERVER, COORDINATOR]) {
    data.putUser(user, PASSWORD);
  }
  for (const job of jobs) data.putJob(job);
  for (const rule of rules) data.rules.set(rule.id, rule);
  return backend;
}

/** The real runtime on in-memory services and the fake backend, at Sign-in. */
export async function startPhone({ transport, ...office } = {}) {
  const clock = manualClock(settle);
  const backend = fakeOffice(clock, office);
  const device = memoryDevice(clock, transport ?? backend);
  const phone = {
    clock,
    backend,
    device,
    runtime: getRuntime(device),
    get auth() {
      return phone.runtime.auth;
    },
    get state() {
      return phone.auth.state.get();
    },
    get session() {
      return phone.auth.session.get();
    },
    get userStore() {
      return phone.session.userStore;
    },
    get outbox() {
      return phone.userStore.outbox;
    },

    async signIn({ email } = SERVER, password = PASSWORD) {
      await phone.auth.signIn({ email, password });
      await settle();
    },

    /** Airplane mode. */
    async setOffline(isOffline = true) {
      backend.isUnreachable = isOffline;
      device.connectivity.setOffline(isOffline);
      await settle();
    },

    /** Puts `reply` in place of the backend's answer on one path, or on all. */
    intercept(path, reply) {
      const send = backend.send.bind(backend);
      backend.send = async (request) =>
        (path ?? request.path) === request.path
          ? reply(() => send(request), request)
          : send(request);
      return { mockRestore: () => void (backend.send = send) };
    },

    /** Saves a "no answer" attempt, unless `change` says otherwise. */
    async saveAttempt(job, { photoCount = 1, ...change } = {}) {
      const photos = [];
      while (photos.length < photoCount)
        photos.push(await aPhoto(phone.outbox));
      const form = aDraft(job, { photos, ...change });
      await phone.outbox.save(form, bodyOf(form));
      await settle();
      return form;
    },

    attempt: (id) =>
      phone.outbox.snapshot().attempts.find((attempt) => attempt.id === id),

    /** Closes the app and opens it again on the same storage. */
    async relaunch() {
      phone.session?.end();
      phone.runtime = getRuntime({ ...device });
      await settle();
    },
  };
  await phone.runtime.started;
  return phone;
}

/** The same, signed in and synced, with no requests on record. */
export async function signedInPhone({ user = SERVER, ...office } = {}) {
  const phone = await startPhone(office);
  await phone.signIn(user);
  phone.backend.requests.length = 0;
  return phone;
}
