import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

import { systemClock } from '@/lib/services/clock/systemClock';
import type { Clock, UploadPart } from '@/lib/services/types';

import type { ApiRequest, Transport } from './transport';

function multipart(fields: object, file: UploadPart) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) form.append(name, String(value));
  }
  // React Native's FormData also takes a file's address in place of a Blob.
  form.append('file', file as Blob);
  return form;
}

const configOf = ({
  method,
  path,
  query,
  headers,
  body,
  file,
}: ApiRequest): AxiosRequestConfig => ({
  method,
  url: path,
  params: query,
  // Left alone, axios calls every POST URL-encoded, which Android rejects.
  headers: file
    ? { ...headers, 'Content-Type': 'multipart/form-data' }
    : headers,
  data: file ? multipart(body ?? {}, file) : body,
});

/** The app's one axios instance. */
export function createHttpTransport(
  baseUrl: string,
  clock: Clock = systemClock
): Transport {
  const http = axios.create({ baseURL: baseUrl, validateStatus: null });

  /** On Android and the web, axios's own timeout covers the whole request. */
  async function requestUntilIdle(
    config: AxiosRequestConfig,
    { timeoutMs, onSent, signal }: ApiRequest
  ) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal?.addEventListener('abort', abort);
    const startTimer = () => clock.after(timeoutMs, abort);
    let cancelTimer = startTimer();
    function restartTimer() {
      cancelTimer();
      cancelTimer = startTimer();
    }
    let hasEnded = false;
    function onUploadProgress({ progress = 0 }: AxiosProgressEvent) {
      // axios throttles these, and can deliver the last one late.
      if (hasEnded) return;
      restartTimer();
      onSent?.(progress);
    }
    try {
      return await http.request<unknown>({
        ...config,
        signal: controller.signal,
        onUploadProgress: config.data ? onUploadProgress : undefined,
        onDownloadProgress: restartTimer,
      });
    } finally {
      hasEnded = true;
      cancelTimer();
    }
  }

  return {
    baseUrl,
    async send(request) {
      const { timeoutMs, isIdleTimeout } = request;
      const config = configOf(request);
      const reply = isIdleTimeout
        ? await requestUntilIdle(config, request)
        : await http.request<unknown>({ ...config, timeout: timeoutMs });
      const { etag, date } = reply.headers;
      return {
        status: reply.status,
        body: reply.data,
        etag: typeof etag === 'string' ? etag : null,
        date: typeof date === 'string' ? date : undefined,
      };
    },
  };
}
