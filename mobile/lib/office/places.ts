import type { JobQueue, QueueCounts } from '@psf/core';

import type navigation from '@/translation/en-US/navigation';

type Routes = ReactNavigation.RootParamList;

type Target = {
  [Name in keyof Routes]: { name: Name; params?: Routes[Name] };
}[keyof Routes];

/** A screen that the sidebar and the phone's menu lead to. */
export interface Place {
  /** Its name is the text `navigation.place.<id>`. */
  id: keyof typeof navigation.place;
  target: Target;
  /** The count that equals what the place then lists. */
  count?: keyof QueueCounts;
}

const jobQueue = (queue: JobQueue): Place => ({
  id: queue,
  target: { name: 'JobList', params: { queue } },
  count: queue,
});

export const WORK_PLACES: Place[] = [
  { id: 'jobs', target: { name: 'JobList' } },
  { id: 'newJob', target: { name: 'JobEditor', params: {} } },
  { id: 'import', target: { name: 'ImportJobs' } },
  { id: 'incoming', target: { name: 'Incoming' } },
];

export const QUEUE_PLACES: Place[] = [
  jobQueue('overdue'),
  jobQueue('unassigned'),
  jobQueue('unattempted'),
  // Attempts are reviewed one by one, so this queue lists them and not their jobs.
  {
    id: 'flagged',
    target: { name: 'Incoming', params: { queue: 'flagged' } },
    count: 'flaggedAttempts',
  },
  jobQueue('mailing'),
  jobQueue('proof'),
  { id: 'unmatched', target: { name: 'Unmatched' }, count: 'unmatched' },
];

export const SETUP_PLACES: Place[] = [
  { id: 'users', target: { name: 'Users' } },
  { id: 'clients', target: { name: 'Clients' } },
  { id: 'rules', target: { name: 'Rules' } },
  { id: 'company', target: { name: 'Company' } },
  { id: 'wording', target: { name: 'Wordings' } },
  { id: 'addressFiles', target: { name: 'AddressFiles' } },
];

export const SETTINGS_PLACE: Place = {
  id: 'settings',
  target: { name: 'Settings' },
};

const PLACES = [
  ...WORK_PLACES,
  ...QUEUE_PLACES,
  ...SETUP_PLACES,
  SETTINGS_PLACE,
];

export interface Shown {
  name: string;
  params?: object;
}

const queueOf = ({ params = {} }: Shown) =>
  'queue' in params ? params.queue : undefined;

/** The place that a screen is, whatever else it is filtered by. */
export function placeOf(shown: Shown) {
  const editsJob = Object.entries(shown.params ?? {}).some(
    ([name, value]) => value && (name === 'jobId' || name === 'copyOf')
  );
  if (editsJob) return undefined;
  const named = PLACES.filter(({ target }) => target.name === shown.name);
  return (
    named.find(({ target }) => queueOf(target) === queueOf(shown)) ?? named[0]
  );
}
