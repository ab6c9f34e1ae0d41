import { type StringSchema, string } from 'yup';

import {
  JOB_QUEUES,
  JOB_SORTS,
  JOB_STATUSES,
  type OfficePath,
  PROOF_KINDS,
  TRAY_STATUSES,
  id,
} from '@psf/core';

import type { Routes } from '@/app/routes';

export interface Url {
  name: keyof Routes;
  /** Each `:part` is a route param, and one of `PATH_PARAMS`. */
  path: OfficePath;
  /** The params that the query may hold. Any other stays out of the URL. */
  query?: Record<string, StringSchema>;
  /** Where Back leads when the page was opened from a link. By default, Jobs. */
  parent?: keyof Routes;
}

export const PATH_PARAMS: Record<string, StringSchema> = {
  attemptId: id(),
  jobId: id(),
  jurisdiction: string().matches(/^([A-Z]{2}|federal|general)$/),
  kind: string().oneOf(PROOF_KINDS),
  remoteId: id(),
  ruleId: id(),
  unmatchedId: id(),
  userId: id(),
};

const onJob = (name: keyof Routes, page: string): Url => ({
  name,
  path: `/jobs/:jobId/${page}`,
  parent: 'JobDetail',
});

/**
 * A URL holds only ids and the names of filters. A screen takes the first of its
 * lines that its params can fill. One with none, such as Sign or New Attempt,
 * keeps the URL of the page that opened it.
 */
export const URLS: Url[] = [
  {
    name: 'JobList',
    path: '/jobs',
    query: {
      queue: string().oneOf(JOB_QUEUES),
      status: string().oneOf(JOB_STATUSES),
      clientId: id(),
      assignedUserId: id(),
      sort: string().oneOf(JOB_SORTS),
    },
  },
  onJob('JobEditor', 'edit'),
  { name: 'JobEditor', path: '/jobs/new', query: { copyOf: id() } },
  { name: 'ImportJobs', path: '/jobs/import' },
  { name: 'JobDetail', path: '/jobs/:jobId' },
  onJob('AttemptHistory', 'attempts'),
  onJob('PhotoHistory', 'photos'),
  onJob('Timeline', 'timeline'),
  onJob('Mailings', 'mailings'),
  onJob('RecordMailing', 'mailings/new'),
  onJob('Proofs', 'proofs'),
  onJob('Proof', 'proofs/:kind/:userId'),
  { name: 'AwaitedProofs', path: '/proofs' },
  {
    name: 'Incoming',
    path: '/incoming',
    query: { queue: string().oneOf(['flagged']) },
  },
  { name: 'AttemptRecord', path: '/attempts/:remoteId', parent: 'Incoming' },
  { name: 'AttemptRecord', path: '/unsent/:attemptId', parent: 'Unsent' },
  { name: 'Unsent', path: '/unsent' },
  {
    name: 'Unmatched',
    path: '/unmatched',
    query: { status: string().oneOf(TRAY_STATUSES) },
  },
  {
    name: 'UnmatchedAttempt',
    path: '/unmatched/:unmatchedId',
    parent: 'Unmatched',
  },
  {
    name: 'FileAttempt',
    path: '/unmatched/:unmatchedId/file',
    parent: 'UnmatchedAttempt',
  },
  {
    name: 'MakeJob',
    path: '/unmatched/:unmatchedId/new-job',
    parent: 'UnmatchedAttempt',
  },
  { name: 'Users', path: '/users' },
  { name: 'Profile', path: '/users/:userId', parent: 'Users' },
  { name: 'Clients', path: '/clients' },
  { name: 'Rules', path: '/rules' },
  { name: 'RuleEditor', path: '/rules/:ruleId', parent: 'Rules' },
  { name: 'RuleEditor', path: '/rules/new', parent: 'Rules' },
  { name: 'StarterRules', path: '/rules/starters', parent: 'Rules' },
  { name: 'Company', path: '/company' },
  { name: 'Wordings', path: '/wording' },
  { name: 'Wording', path: '/wording/:jurisdiction', parent: 'Wordings' },
  { name: 'AddressFiles', path: '/address-files' },
  { name: 'Settings', path: '/settings' },
  { name: 'ChangePassword', path: '/settings/password', parent: 'Settings' },
];
