import axios from 'axios';

import type { UploadPart } from '@/lib/services/types';

import type { Transport } from './transport';

function multipart(fields: object, file: UploadPart) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) form.append(name, String(value));
  }
  // React Native's FormData also takes a file's address in place of a Blob.
  form.append('file', file as Blob);
  return form;
}

/** The app's one axios instance. */
export function createHttpTransport(baseUrl: string): Transport {
  const http = axios.create({ baseURL: baseUrl, validateStatus: null });
  return {
    baseUrl,
    async send({ method, path, query, headers, body, file, timeoutMs }) {
      const reply = await http.request<unknown>({
        method,
        url: path,
        params: query,
        timeout: timeoutMs,
        // Left alone, axios calls every POST URL-encoded, which Android rejects.
        headers: file
          ? { ...headers, 'Content-Type': 'multipart/form-data' }
          : headers,
        data: file ? multipart(body ?? {}, file) : body,
      });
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
