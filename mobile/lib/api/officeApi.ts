import {
  type User,
  clientSchema,
  companySchema,
  countySuggestionSchema,
  incomingAttemptSchema,
  jobSchema,
  photoSchema,
  pinSchema,
  pinZoneSchema,
  ruleSchema,
  townsSchema,
  unmatchedAttemptSchema,
  unmatchedCountSchema,
  unmatchedDetailSchema,
  userSchema,
  userWithWorkloadSchema,
  wordingSchema,
} from '@psf/core';

import { countedPage, page, record } from './replies';
import { type Requests, at } from './requests';
import type { OfficeApi } from './types';

const inTray = (id: string) => at('unmatched-attempts', id);

/** A changed account can become the session's user, which the device stores. */
const withoutProfile = ({ id, email, name, role, active }: User): User => ({
  id,
  email,
  name,
  role,
  active,
});

export function createOfficeApi(requests: Requests): OfficeApi {
  const { call, getList, post, put, remove, listAll } = requests;
  return {
    readJob: (id) => call('GET', at('jobs', id), record(jobSchema)),
    createJob: (job) => post('/jobs', jobSchema, job),
    updateJob: (id, job) => put(at('jobs', id), jobSchema, job),
    deleteJob: (id) => remove(at('jobs', id)),
    setJobStatus: (id, change) =>
      post(`${at('jobs', id)}/status`, jobSchema, change),
    findPin: (address) => post('/pins', pinSchema, address),
    suggestCounty: (place) =>
      post('/county-suggestions', countySuggestionSchema, place),
    listTowns: async (postcode) =>
      (await post('/towns', townsSchema, { postcode })).towns,
    findTimeZone: (pin) => post('/time-zones', pinZoneSchema, pin),
    listIncoming: (cursor, queue) =>
      getList('/attempts', countedPage(incomingAttemptSchema), {
        query: { cursor, queue },
      }),
    countUnmatched: () =>
      call('GET', '/unmatched-attempts/count', record(unmatchedCountSchema)),
    listUnmatched: (status, cursor) =>
      getList('/unmatched-attempts', page(unmatchedAttemptSchema), {
        query: { status, cursor },
      }),
    readUnmatched: (id) =>
      call('GET', inTray(id), record(unmatchedDetailSchema)),
    listUnmatchedPhotos: (id) => listAll(`${inTray(id)}/photos`, photoSchema),
    listLikelyJobs: (id) => listAll(`${inTray(id)}/matches`, jobSchema),
    fileUnmatched: (id, jobId) =>
      post(`${inTray(id)}/file`, unmatchedDetailSchema, { jobId }),
    makeJobForUnmatched: (id, job) => post(`${inTray(id)}/job`, jobSchema, job),
    voidUnmatched: (id, reason) =>
      post(`${inTray(id)}/void`, unmatchedDetailSchema, { reason }),
    undoUnmatchedVoid: (id) =>
      call('DELETE', `${inTray(id)}/void`, record(unmatchedDetailSchema)),
    createRule: (rule) => post('/rules', ruleSchema, rule),
    updateRule: (id, rule) => put(at('rules', id), ruleSchema, rule),
    deleteRule: (id) => remove(at('rules', id)),
    addStarterRules: (state) =>
      call('POST', '/rules/starters', page(ruleSchema), { body: { state } }),
    listClients: () => listAll('/clients', clientSchema),
    addClient: (client) => post('/clients', clientSchema, client),
    renameClient: (id, client) => put(at('clients', id), clientSchema, client),
    listUsers: () => listAll('/users', userWithWorkloadSchema),
    addUser: (user) => post('/users', userSchema, user),
    changeUser: (id, change) =>
      put(at('users', id), userSchema, change).then(withoutProfile),
    readCompany: () => call('GET', '/company', record(companySchema)),
    changeCompany: (change) => put('/company', companySchema, change),
    listWordings: () => listAll('/wordings', wordingSchema),
    changeWording: (jurisdiction, change) =>
      put(at('wordings', jurisdiction), wordingSchema, change),
  };
}
