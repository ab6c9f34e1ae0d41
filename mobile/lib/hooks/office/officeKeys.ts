import type { Address, JobFilter, Point, TrayStatus } from '@psf/core';

/** Every query of the coordinator's screens. None is stored on the device. */
export const officeKeys = {
  all: ['office'],
  jobs: ['office', 'jobs'],
  job: (id: string | undefined) => [...officeKeys.jobs, 'one', id],
  ownJob: (id: string) => [...officeKeys.job(id), 'own'],
  searches: ['office', 'jobs', 'search'],
  search: (q: string) => [...officeKeys.searches, { q }],
  jobList: (filter: JobFilter) => [...officeKeys.searches, 'list', filter],
  jobListPage: (filter: JobFilter, cursor: string | undefined) => [
    'office',
    'jobListPage',
    filter,
    cursor,
  ],
  /** Among the jobs' keys, so that whatever renews those renews the counts. */
  queues: ['office', 'jobs', 'queues'],
  incoming: ['office', 'incoming'],
  unmatched: ['office', 'unmatched'],
  unmatchedCount: ['office', 'unmatched', 'count'],
  unmatchedList: (status: TrayStatus) => [
    ...officeKeys.unmatched,
    'list',
    status,
  ],
  unmatchedAttempt: (id: string) => [...officeKeys.unmatched, 'one', id],
  likelyJobs: (unmatchedId: string) => [
    ...officeKeys.jobs,
    'likely',
    unmatchedId,
  ],
  rules: ['office', 'rules'],
  clients: ['office', 'clients'],
  users: ['office', 'users'],
  profile: (userId: string) => ['office', 'profile', userId],
  company: ['office', 'company'],
  wordings: ['office', 'wordings'],
  counties: (state: string) => ['office', 'counties', state],
  pin: (address: Address) => ['office', 'pin', address],
  addressFiles: ['office', 'addressFiles'],
  addressFileSending: ['office', 'addressFileSending'],
  countyFiles: (state?: string) => [...officeKeys.jobs, 'countyFiles', state],
  pinRenewal: (sourceIds: string) => ['office', 'pinRenewal', sourceIds],
  countyAt: (place: object | undefined) => ['office', 'countyAt', place],
  towns: (zip: string) => ['office', 'towns', zip],
  pinZone: (pin: Point | undefined) => ['office', 'pinZone', pin],
};
