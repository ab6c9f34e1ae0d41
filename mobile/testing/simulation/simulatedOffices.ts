import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { createApi } from '@/lib/api/createApi';
import { createHttpTransport } from '@/lib/api/httpTransport';
import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { systemClock } from '@/lib/services/clock/systemClock';
import { OTHER_SERVER, PASSWORD, SERVER, aJob } from '@/testing/fixtures';
import { hashOfUri, testId } from '@/testing/memoryDevice';
import { fakeOffice } from '@/testing/testPhone';

import { backUp } from '../../../backend/backup/backup';
import { restore } from '../../../backend/backup/restore';
import { readConfig } from '../../../backend/config';
import { startBackend } from '../../../backend/server';
import { COORDINATOR } from '../../../backend/testing';
import { makeJpeg } from '../../../backend/testing/office';
import { makeStorage } from '../../../backend/testing/storage';
import { addUser } from '../../../backend/users/service';

// Each office has two servers, a job for each, and the coordinator's API.

export function simulatedOffice() {
  const users = [SERVER, OTHER_SERVER];
  const jobs = users.map(({ id }) => aJob({ assignedUserId: id }));
  const transport = fakeOffice(systemClock, { jobs });
  const api = fakeCoordinator(transport.data);
  const addJob = ({ id }) => api.createJob({ assignedUserId: id });
  const { backUp } = api;
  return { transport, api, users, jobs, addJob, backUp, hashOf: hashOfUri };
}

/** Its backups and restores are the `psf` command's own. */
export async function realOffice() {
  const storage = await makeStorage({ embedded: true });
  const backups = await makeStorage({ embedded: true });
  const config = readConfig(storage.env);
  let backend, http, token;
  const toBackend = { send: (request) => http.send(request) };
  const api = createApi(toBackend, { token: () => token, now: Date.now });

  async function start({ isNew = false } = {}) {
    backend = await startBackend(config);
    if (isNew) await addUser(backend.db, COORDINATOR);
    http = createHttpTransport(`${backend.url}/api`);
    const { email, password } = COORDINATOR;
    ({ token } = await api.signIn({ email, password }));
  }

  async function makeBackup() {
    const folder = join(backups.dataDir, testId());
    await backUp(config, folder);
    return async ({ keepsNewPhotos }) => {
      await backend.close();
      if (!keepsNewPhotos) await storage.remove();
      await restore(config, folder, { replace: true });
      await start();
    };
  }

  async function close() {
    await backend.close();
    await Promise.all([storage.remove(), backups.remove()]);
  }

  await start({ isNew: true });
  const client = await api.addClient({ name: testId() });
  const addJob = ({ id }) =>
    api.createJob(aJob({ assignedUserId: id, clientId: client.id }));
  const users = [];
  const jobs = [];
  for (const { name, role, email } of [SERVER, OTHER_SERVER]) {
    const user = await api.addUser({ name, role, email, password: PASSWORD });
    users.push(user);
    jobs.push(await addJob(user));
  }

  // A real JPEG, made unique by a comment segment that holds the photo's URI.
  const jpeg = await makeJpeg();
  const bytesOf = (uri) =>
    Buffer.concat([
      Buffer.from([0xff, 0xd8, 0xff, 0xfe, 0, uri.length + 2]),
      Buffer.from(uri),
      jpeg.subarray(2),
    ]);
  const hashOf = (uri) =>
    createHash('sha256').update(bytesOf(uri)).digest('hex');
  const send = ({ file, ...request }) =>
    http.send({
      ...request,
      file: file && new Blob([bytesOf(file.uri)], { type: file.type }),
    });
  return {
    transport: { send },
    api,
    users,
    jobs,
    addJob,
    backUp: makeBackup,
    hashOf,
    close,
  };
}
