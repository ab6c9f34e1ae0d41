import type { Address, JobStatus, Point } from '@psf/core';

/** Every query of the coordinator's screens. None is stored on the device. */
export const officeKeys = {
  jobs: ['office', 'jobs'],
  job: (id: string | undefined) => [...officeKeys.jobs, 'one', id],
  searches: ['office', 'jobs', 'search'],
  search: (status: JobStatus | undefined, q: string) => [
    ...officeKeys.searches,
    { status, q },
  ],
  incoming: ['office', 'incoming'],
  rules: ['office', 'rules'],
  clients: ['office', 'clients'],
  users: ['office', 'users'],
  counties: (state: string) => ['office', 'counties', state],
  pin: (address: Address) => ['office', 'pin', address],
  pinZone: (pin: Point | undefined) => ['office', 'pinZone', pin],
};
