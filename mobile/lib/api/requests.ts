// How a call is made. The calls themselves are in `fieldApi` and `officeApi`.
import type { Schema } from 'yup';

import type { FetchFile } from '@/lib/services/sharing/types';

import { ApiError, NotDeliveredError, isUnconfirmed } from './apiError';
import { type Reader, doneSchema, failureOf, page, record } from './replies';
import type { ApiReply, ApiRequest, Transport } from './transport';

const CALL_TIMEOUT_MS = 15_000;
const LIST_TIMEOUT = { timeoutMs: CALL_TIMEOUT_MS, isIdleTimeout: true };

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

export const at = (collection: string, id: string) =>
  `/${collection}/${encodeURIComponent(id)}`;

export type Requests = ReturnType<typeof createRequests>;

export function createRequests(transport: Transport, caller: Caller) {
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

  const imageRequest = (path: string) => ({
    // Always below our own address, since the token goes with it.
    uri: `${transport.baseUrl}/${path.replace(/^\/api\//, '')}`,
    headers: authorization(),
  });

  function downloadFile(path: string, name: string, fetchFile: FetchFile) {
    async function exchange() {
      const reply = await fetchFile({ ...imageRequest(path), name }).catch(() =>
        Promise.reject(new ApiError('unavailable'))
      );
      if ('file' in reply) return reply.file;
      throw failureOf(reply);
    }
    return caller.wrapCall?.(exchange) ?? exchange();
  }

  return {
    call,
    getList,
    post,
    put,
    remove,
    listAll,
    imageRequest,
    downloadFile,
  };
}
