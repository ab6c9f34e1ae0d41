import type { UploadPart } from '@/lib/services/types';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `/api`. */
  path: string;
  query?: Record<string, string | undefined>;
  headers: Record<string, string>;
  /** JSON, or with `file` the text parts that go before it. */
  body?: object;
  file?: UploadPart;
  timeoutMs: number;
  /** The timeout starts again whenever some of the request or reply moves. */
  isIdleTimeout?: boolean;
  /** With an idle timeout: hears what share of the request has left. */
  onSent?(fraction: number): void;
  /** With an idle timeout: gives the request up. */
  signal?: AbortSignal;
}

/** Whatever answered, which need not be the backend. */
export interface ApiReply {
  status: number;
  body: unknown;
  etag: string | null;
  /** The `Date` header. */
  date?: string;
}

/** Carries requests to a backend: over HTTP, or to the in-memory fake. */
export interface Transport {
  baseUrl: string;
  /** Rejects when nothing answered in time. */
  send(request: ApiRequest): Promise<ApiReply>;
}
