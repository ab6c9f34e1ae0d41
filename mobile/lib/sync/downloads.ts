import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { JobProgress, Rule } from '@psf/core';

import type { AssignedJobs, ListWithEtag } from '@/lib/api/types';
import type { KeyValueStore } from '@/lib/services/types';
import {
  type OneAddressJob,
  type UnversionedJob,
  addAddressesAndVisits,
  addJobVersion,
} from '@/lib/storage/jobMigrations';
import type { Watchable } from '@/lib/storage/observable';
import {
  type KeepUnchanged,
  PersistedQuery,
} from '@/lib/storage/persistedQuery';
import { namesFor } from '@/lib/storage/storageNames';
import { StoredFormat } from '@/lib/storage/storedFormat';

import type { StoredHistory } from './storedHistory';

export interface OwnChange {
  jobId: string;
  version: number;
}

/** One stored value, so that a sync's jobs and rules take effect together. */
export interface Caseload {
  jobs: AssignedJobs;
  rules: ListWithEtag<Rule>;
  /** The `rulesEtag` that came with the jobs of the last full sync. */
  rulesEtagAtSync?: string;
  /** By job, what the replies to amendments have said since it was downloaded. */
  amendedJobs?: Record<string, JobProgress>;
  /** The jobs' versions that a signing or a mailing on this phone accounts for. */
  ownChanges?: OwnChange[];
}

/**
 * Either tag shows that the rules are current. A proxy may alter the rules' own,
 * and the other is old if a rule changed between a sync's two requests.
 */
export function hasRulesWaiting({ jobs, rules, rulesEtagAtSync }: Caseload) {
  return ![undefined, rules.etag, rulesEtagAtSync].includes(jobs.rulesEtag);
}

/** Matches jobs by id. By position, all below one that left would be redrawn. */
function keepUnchangedJobs(old: Caseload | null, next: Caseload | null) {
  const shared = replaceEqualDeep(old, next);
  if (!old || !shared || shared.jobs.items === old.jobs.items) return shared;
  const oldJobs = new Map(old.jobs.items.map((job) => [job.id, job]));
  const items = shared.jobs.items.map((job) =>
    replaceEqualDeep(oldJobs.get(job.id), job)
  );
  return { ...shared, jobs: { ...shared.jobs, items } };
}

export interface Settings {
  downloadAttemptHistory: boolean;
  /** ISO 8601. */
  lastSyncAt: string | null;
  /** The last login sync was skipped, and no full sync has followed. */
  offlineMode: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  downloadAttemptHistory: false,
  lastSyncAt: null,
  offlineMode: false,
};

const addJobVersions = (caseload: { jobs: ListWithEtag<UnversionedJob> }) => ({
  ...caseload,
  jobs: { ...caseload.jobs, items: caseload.jobs.items.map(addJobVersion) },
});

/**
 * 1.2.0 kept a later backend's ETag, but not the fields beside its jobs, and
 * 1.4.0 did the same with `awaitedProofs`.
 */
const dropJobsEtag = (caseload: Caseload) => ({
  ...caseload,
  jobs: { ...caseload.jobs, etag: null },
});

/** With no ETag, the next request downloads the jobs' true values. */
const addJobAddresses = (caseload: { jobs: ListWithEtag<OneAddressJob> }) => ({
  ...caseload,
  jobs: {
    ...caseload.jobs,
    items: caseload.jobs.items.map(addAddressesAndVisits),
    etag: null,
  },
});

const addUnknownJobVersions = (history: object | null) =>
  history && { ...history, jobVersions: null };

const settingsFormat = new StoredFormat<Settings>({ migrations: [] });
const caseloadFormat = new StoredFormat<Caseload | null>({
  migrations: [addJobVersions, dropJobsEtag, addJobAddresses, dropJobsEtag],
});
const historyFormat = new StoredFormat<StoredHistory | null>({
  migrations: [addUnknownJobVersions],
});

const lastContactFormat = new StoredFormat<number | null>({ migrations: [] });

/** What a sync stores for one user. */
export function createDownloads(
  queryClient: QueryClient,
  store: KeyValueStore,
  userId: string,
  isReadOnly: Watchable<boolean>
) {
  const names = namesFor(userId);
  const persisted = <Value>(
    key: string,
    format: StoredFormat<Value>,
    empty: Value,
    keepUnchanged?: KeepUnchanged<Value>
  ) =>
    new PersistedQuery(queryClient, store, {
      key,
      format,
      empty,
      keepUnchanged,
      isReadOnly: isReadOnly.get,
    });
  return {
    /** Another tab owns the storage, so this one's changes stay in memory. */
    isReadOnly,
    settings: persisted(names.settings, settingsFormat, DEFAULT_SETTINGS),
    caseload: persisted(
      names.caseload,
      caseloadFormat,
      null,
      keepUnchangedJobs
    ),
    history: persisted(names.history, historyFormat, null),
    /** The backend's time at its last reply, in epoch milliseconds. */
    lastContact: persisted(names.lastContact, lastContactFormat, null),
  };
}

export type Downloads = ReturnType<typeof createDownloads>;
