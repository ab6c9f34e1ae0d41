import { createHash } from 'node:crypto';

import { createApi } from '@/lib/api/createApi';
import { createHttpTransport } from '@/lib/api/httpTransport';
import { fakeCoordinator } from '@/lib/api/testing/fakeCoordinator';
import { systemClock } from '@/lib/services/clock/systemClock';
import { OTHER_SERVER, PASSWORD, SERVER, aJob } from '@/testing/fixtures';
import { hashOfUri, testId } from '@/testing/memoryDevice';
import { fakeOffice } from '@/testing/testPhone';

import { makeJpeg } from '../../../backend/testing/office';

// Each office has two servers, a job for each, and the coordinator's API.

const apiFor = (transport, token) =>
  createApi(transport, { token: () => token, now: Date.now });

export function simulatedOffice() {
  const users = [SERVER, OTHER_SERVER];
  const jobs = users.map(({ id }) => aJob({ assignedUserId: id }));
  const transport = fakeOffice(systemClock, { jobs });
  const api = fakeCoordinator(transport.data);
  return { transport, api, users, jobs, hashOf: hashOfUri };
}

export async function realOffice({ apiUrl, coordinator }) {
  const http = createHttpTransport(apiUrl);
  const { email, password } = coordinator;
  const { token } = await apiFor(http, null).signIn({ email, password });
  const api = apiFor(http, token);
  const client = await api.addClient({ name: testId() });
  const users = [];
  const jobs = [];
  for (const { name, role } of [SERVER, OTHER_SERVER]) {
    const account = { name, role, email: `${testId()}@example.com` };
    const user = await api.addUser({ ...account, password: PASSWORD });
    const job = aJob({ assignedUserId: user.id, clientId: client.id });
    users.push(user);
    jobs.push(await api.createJob(job));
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
  return { transport: { baseUrl: apiUrl, send }, api, users, jobs, hashOf };
}
