import { type Schema, string } from 'yup';

import {
  attemptIdsSchema,
  attemptSchema,
  clientSchema,
  incomingAttemptSchema,
  jobSchema,
  photoReceiptSchema,
  photoSchema,
  pinSchema,
  pinZoneSchema,
  ruleSchema,
  signInResultSchema,
  tokenHashesSchema,
  unmatchedAttemptSchema,
  unmatchedCountSchema,
  unmatchedDetailSchema,
  userIdsSchema,
  userSchema,
} from '@psf/core';

import { ApiError, NotDeliveredError, isUnconfirmed } from './apiError';
import {
  type Reader,
  assignedJobs,
  confirmationOf,
  doneSchema,
  healthSchema,
  listWithEtag,
  page,
  record,
  unlessUnchanged,
} from './replies';
import type { ApiReply, ApiRequest, Transport } from './transport';
import type { Api } from './types';

const CALL_TIMEOUT_MS = 15_000;
const LIST_TIMEOUT = { timeoutMs: CALL_TIMEOUT_MS, isIdleTimeout: true };
// Progress ends once the system has buffered a photo, which on a slow link is
// minutes before the last of it has left.
const PHOTO_TIMEOUT = { timeoutMs: 5 * 60_000, isIdleTimeout: true };
const MINE = { assigned: 'me' };

export interface Caller {
  token(): string | null;
  now(): number;
  /** True if the device knows that no request can leave it. */
  isOffline?(): boolean;
  /** Hears the backend's own time, in epoch milliseconds, from each good reply. */
  onContact?(time: number): void;
  /** Wraps every call, so that a session can act on a 401 or drop a late reply. */
  wrapCall?<Value>(call: () => Promise<Value>): Promise<Value>;
}

type Extras = Partial<Omit<ApiRequest, 'method' | 'path'>>;

const at = (collection: string, id: string) =>
  `/${collection}/${encodeURIComponent(id)}`;

const inTray = (id: string) => at('unmatched-attempts', id);

export function createApi(transport: Transport, caller: Caller): Api {
  /** Calls that may have arrived. Trying one again offline does not undo that. */
  const unconfirmed = new Set<string>();

  function authorization(): Record<string, string> {
    const token = caller.token();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function call<Value>(
    method: ApiRequest['method'],
    path: string,
    read: Reader<Value>,
    extras: Extras = {}
  ) {
    const name = `${method} ${path}`;
    const mayArrive = !caller.isOffline?.() || unconfirmed.has(name);
    function readReply(reply: ApiReply) {
      const value = read(reply);
      unconfirmed.delete(name);
      const time = Date.parse(reply.date ?? '');
      if (time) caller.onContact?.(time);
      return value;
    }
    const exchange = () =>
      transport
        .send({
          method,
          path,
          timeoutMs: CALL_TIMEOUT_MS,
          ...extras,
          headers: { ...authorization(), ...extras.headers },
        })
        .then(readReply, () => {
          // The transport's error holds the token, so it goes no further.
          throw mayArrive
            ? new ApiError('unavailable')
            : new NotDeliveredError();
        })
        .catch((error: unknown) => {
          if (isUnconfirmed(error)) unconfirmed.add(name);
          throw error;
        });
    return caller.wrapCall?.(exchange) ?? exchange();
  }

  const getList = <Value>(path: string, read: Reader<Value>, extras: Extras) =>
    call('GET', path, read, { ...LIST_TIMEOUT, ...extras });

  const post = <Value>(path: string, schema: Schema<Value>, body: object) =>
    call('POST', path, record(schema), { body });

  const put = <Value>(path: string, schema: Schema<Value>, body: object) =>
    call('PUT', path, record(schema), { body });

  function sendAttempt(path: string, id: string, body: object) {
    const sentAt = caller.now();
    return call('POST', path, confirmationOf(id, sentAt), {
      body,
      headers: { 'X-Sent-At': new Date(sentAt).toISOString() },
    });
  }

  async function remove(path: string) {
    await call('DELETE', path, record(doneSchema));
  }

  async function listAll<Item>(
    path: string,
    schema: Schema<Item>,
    query: ApiRequest['query'] = {}
  ): Promise<Item[]> {
    const { items, nextCursor } = await getList(path, page(schema), {
      query,
    });
    if (nextCursor === null) return items;
    const rest = await listAll(path, schema, { ...query, cursor: nextCursor });
    return [...items, ...rest];
  }

  const ifChanged =
    <Value>(path: string, read: Reader<Value>, query?: ApiRequest['query']) =>
    (etag: string | null) =>
      getList(path, unlessUnchanged(read, etag), {
        query,
        headers: etag === null ? {} : { 'If-None-Match': etag },
      });

  return {
    async checkHealth() {
      await call('GET', '/health', record(healthSchema));
    },
    signIn: (request) => post('/auth/login', signInResultSchema, request),
    revokeTokens: async (tokenHashes) =>
      (await post('/auth/revoke', tokenHashesSchema, { tokenHashes }))
        .tokenHashes,
    findMissingUsers: async (ids) =>
      (await post('/auth/missing-users', userIdsSchema, { ids })).ids,
    whoAmI: () => call('GET', '/auth/me', record(userSchema)),
    changePassword: (change) =>
      post('/auth/password', signInResultSchema, change),

    downloadJobs: ifChanged('/jobs', assignedJobs, MINE),
    downloadRules: ifChanged('/rules', listWithEtag(ruleSchema)),
    downloadHistory: ifChanged('/attempts', listWithEtag(attemptSchema), MINE),
    uploadPhoto(photo, file) {
      const { id, sha256 } = photo;
      const echo = sha256 ? { id, sha256 } : { id };
      return call('POST', '/photos', record(photoReceiptSchema, echo), {
        body: photo,
        file,
        ...PHOTO_TIMEOUT,
      });
    },
    uploadAttempt: (body) => sendAttempt('/attempts', body.id, body),
    findMissingAttempts: async (ids) =>
      (await post('/attempts/missing', attemptIdsSchema, { ids })).ids,
    resendAttempt: (body) =>
      sendAttempt('/attempts/resent', body.attempt.id, body),
    sendForReview: (body) =>
      sendAttempt('/unmatched-attempts', body.attempt.id, body),
    listJobAttempts: (id) =>
      listAll(`${at('jobs', id)}/attempts`, attemptSchema),
    listJobPhotos: (id) => listAll(`${at('jobs', id)}/photos`, photoSchema),
    imageRequest: (path) => ({
      // Always below our own address, since the token goes with it.
      uri: `${transport.baseUrl}/${path.replace(/^\/api\//, '')}`,
      headers: authorization(),
    }),

    searchJobs: (search) =>
      getList('/jobs', page(jobSchema), { query: { ...search } }),
    readJob: (id) => call('GET', at('jobs', id), record(jobSchema)),
    createJob: (job) => post('/jobs', jobSchema, job),
    updateJob: (id, job) => put(at('jobs', id), jobSchema, job),
    deleteJob: (id) => remove(at('jobs', id)),
    setJobStatus: (id, change) =>
      post(`${at('jobs', id)}/status`, jobSchema, change),
    findPin: (address) => post('/pins', pinSchema, address),
    findTimeZone: (pin) => post('/time-zones', pinZoneSchema, pin),
    listIncoming: (cursor) =>
      getList('/attempts', page(incomingAttemptSchema), {
        query: { cursor },
      }),
    countUnmatched: () =>
      call('GET', '/unmatched-attempts/count', record(unmatchedCountSchema)),
    listUnmatched: (status, cursor) =>
      getList('/unmatched-attempts', page(unmatchedAttemptSchema), {
        query: { status, cursor },
      }),
    readUnmatched: (id) =>
      call('GET', inTray(id), record(unmatchedDetailSchema)),
    listUnmatchedPhotos: (id) => listAll(`${inTray(id)}/photos`, photoSchema),
    listLikelyJobs: (id) => listAll(`${inTray(id)}/matches`, jobSchema),
    fileUnmatched: (id, jobId) =>
      post(`${inTray(id)}/file`, unmatchedDetailSchema, { jobId }),
    makeJobForUnmatched: (id, job) => post(`${inTray(id)}/job`, jobSchema, job),
    voidUnmatched: (id, reason) =>
      post(`${inTray(id)}/void`, unmatchedDetailSchema, { reason }),
    undoUnmatchedVoid: (id) =>
      call('DELETE', `${inTray(id)}/void`, record(unmatchedDetailSchema)),
    createRule: (rule) => post('/rules', ruleSchema, rule),
    updateRule: (id, rule) => put(at('rules', id), ruleSchema, rule),
    deleteRule: (id) => remove(at('rules', id)),
    listCounties: (state) =>
      listAll('/counties', string().required(), { state }),
    listClients: () => listAll('/clients', clientSchema),
    addClient: (client) => post('/clients', clientSchema, client),
    renameClient: (id, client) => put(at('clients', id), clientSchema, client),
    listUsers: () => listAll('/users', userSchema),
    addUser: (user) => post('/users', userSchema, user),
    changeUser: (id, change) => put(at('users', id), userSchema, change),
  };
}
