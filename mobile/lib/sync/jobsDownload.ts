import type { AssignedJobs, FieldApi } from '@/lib/api/types';

/** Lets the outbox compare what it has sent with what the backend holds. */
export interface UploadCheck {
  /** Called just before a request for jobs. Its result hears the reply. */
  beginCheck(): (recentAttemptIds: readonly string[]) => Promise<void>;
}

/** Resolves to `stored` itself when the backend says that it has not changed. */
export async function downloadJobs(
  api: FieldApi,
  uploads: UploadCheck,
  stored: AssignedJobs | undefined
) {
  const check = uploads.beginCheck();
  const changed = await api.downloadJobs(stored?.etag ?? null);
  const jobs = changed ?? stored;
  if (jobs?.recentAttemptIds) await check(jobs.recentAttemptIds);
  return jobs;
}
