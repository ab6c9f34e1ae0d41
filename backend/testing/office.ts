import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { sha256Of } from '../sha256';
import { COORDINATOR } from './index';

export const PASSWORD = 'another test password';
export const DOOR = { lat: 29.7604, lon: -95.3698 };

/** Calls the API over HTTP as the holder of `token`. */
export function createCaller(url: string, token?: string) {
  async function send(method: string, path: string, body?, headers = {}) {
    const isRaw =
      body instanceof FormData ||
      typeof body === 'string' ||
      Buffer.isBuffer(body);
    const reply = await fetch(`${url}/api${path.replace(/^\/api/, '')}`, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined &&
          !(body instanceof FormData) && {
            'content-type': 'application/json',
          }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : bytes,
    };
  }
  return {
    token,
    send,
    get: (path: string, headers?) => send('GET', path, undefined, headers),
    post: (path: string, body?, headers?) => send('POST', path, body, headers),
    put: (path: string, body) => send('PUT', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

export async function bodyOrThrow(
  call: ReturnType<ReturnType<typeof createCaller>['get']>
) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function signInAt(
  url: string,
  email: string,
  password = PASSWORD
) {
  const { token, user } = await bodyOrThrow(
    createCaller(url).post('/auth/login', { email, password })
  );
  return { ...user, ...createCaller(url, token) };
}

/** The coordinator, with one client and one server, and ways to add more. */
export async function setUpOffice(url: string) {
  const office = await signInAt(url, COORDINATOR.email, COORDINATOR.password);
  async function addSignedInUser(role = 'server') {
    const email = `${randomUUID()}@example.com`;
    const user = { email, name: 'Sam Server', role, password: PASSWORD };
    await bodyOrThrow(office.post('/users', user));
    return signInAt(url, email);
  }
  const server = await addSignedInUser();
  const client = await bodyOrThrow(
    office.post('/clients', { name: `Client ${randomUUID()}` })
  );
  const jobInput = (changes = {}) => ({
    caseNumber: '2026-CV-01234',
    recipientName: 'Dana Whitfield',
    documents: ['Citation', 'Petition'],
    addressLine: '901 Bagby St',
    city: 'Houston',
    state: 'TX',
    county: 'Harris',
    postcode: '77002',
    ...DOOR,
    clientId: client.id,
    assignedUserId: server.id,
    dueDate: '2027-03-01',
    ...changes,
  });
  const addJob = (changes = {}) =>
    bodyOrThrow(office.post('/jobs', jobInput(changes)));
  return { office, server, client, addSignedInUser, jobInput, addJob };
}

export const ruleInput = (changes = {}) => ({
  state: 'TX',
  county: null,
  clientId: null,
  appliesTo: 'any',
  requiredFields: ['description'],
  minPhotos: 2,
  maxAccuracyM: 50,
  maxDistanceM: 200,
  ...changes,
});

export const mailingInput = (changes = {}) => ({
  date: '2025-03-03',
  city: 'Houston',
  address: 'Dana Whitfield, 901 Bagby St, Houston, TX 77002',
  class: 'firstClass',
  ...changes,
});

/** Another address for a job, pinned at the centre of its ZIP code. */
export const WORKPLACE = {
  addressLine: '2700 Town Center Blvd N',
  city: 'Sugar Land',
  state: 'TX',
  postcode: '77479',
  county: 'Fort Bend County',
  addressKind: 'work',
};

export const attemptOn = (job, changes = {}) => ({
  id: randomUUID(),
  jobId: job.id,
  outcome: 'nonservice',
  nonServiceReason: 'noAnswer',
  attemptedAt: '2025-03-01T21:30:00.000-06:00',
  ...DOOR,
  accuracyM: 8,
  personServed: null,
  description: null,
  notes: '',
  photoIds: [],
  createdAt: '2025-03-01T21:29:00.000-06:00',
  ...changes,
});

export const SERVED = { outcome: 'personal', nonServiceReason: null };

/** A JPEG of noise, so no two are alike. */
export const makeJpeg = (width = 64, height = 48) =>
  sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  })
    .jpeg()
    .toBuffer();

/** A photo's upload. A change to `undefined` leaves that part out. */
export function photoFor(attempt, bytes: Buffer, changes = {}) {
  const fields = {
    id: randomUUID(),
    attemptId: attempt.id,
    jobId: attempt.jobId,
    takenAt: '2025-03-01T21:30:10.000-06:00',
    ...DOOR,
    sha256: sha256Of(bytes),
    ...changes,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, String(value));
  }
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return { ...fields, form };
}
