import { string } from 'yup';

import {
  type JobEvent,
  attemptIdsSchema,
  attemptReceiptSchema,
  attemptSchema,
  fieldEditSchema,
  jobEventSchema,
  mailingSchema,
  photoLossSchema,
  photoReceiptSchema,
  photoSchema,
  proofDetailSchema,
  proofSchema,
  ruleSchema,
  signInResultSchema,
  signedProofDetailSchema,
  signedProofSchema,
  tokenHashesSchema,
  userIdsSchema,
  userSchema,
  userWithProfileSchema,
} from '@psf/core';

import {
  type Reader,
  assignedJobs,
  confirmationOf,
  healthSchema,
  listWithEtag,
  record,
  unlessUnchanged,
} from './replies';
import { type Caller, type Requests, at } from './requests';
import type { ApiRequest } from './transport';
import type { FieldApi } from './types';

// Progress ends once the system has buffered a photo, which on a slow link is
// minutes before the last of it has left.
const PHOTO_TIMEOUT = { timeoutMs: 5 * 60_000, isIdleTimeout: true };
const MINE = { assigned: 'me' };

const mailingsOf = (jobId: string) => `${at('jobs', jobId)}/mailings`;
const proofsOf = (jobId: string) => `${at('jobs', jobId)}/proofs`;

export function createFieldApi(
  { call, getList, post, put, listAll, imageRequest, downloadFile }: Requests,
  caller: Caller
): FieldApi {
  function sendAttempt(path: string, id: string, body: object) {
    const sentAt = caller.now();
    return call('POST', path, confirmationOf(id, sentAt), {
      body,
      headers: { 'X-Sent-At': new Date(sentAt).toISOString() },
    });
  }

  const ifChanged =
    <Value>(path: string, read: Reader<Value>, query?: ApiRequest['query']) =>
    (etag: string | null) =>
      getList(path, unlessUnchanged(read, etag), {
        query,
        headers: etag === null ? {} : { 'If-None-Match': etag },
      });

  return {
    async checkHealth() {
      await call('GET', '/health', record(healthSchema));
    },
    signIn: (request) => post('/auth/login', signInResultSchema, request),
    revokeTokens: async (tokenHashes) =>
      (await post('/auth/revoke', tokenHashesSchema, { tokenHashes }))
        .tokenHashes,
    findMissingUsers: async (ids) =>
      (await post('/auth/missing-users', userIdsSchema, { ids })).ids,
    whoAmI: () => call('GET', '/auth/me', record(userSchema)),
    changePassword: (change) =>
      post('/auth/password', signInResultSchema, change),

    downloadJobs: ifChanged('/jobs', assignedJobs, MINE),
    downloadRules: ifChanged('/rules', listWithEtag(ruleSchema)),
    downloadHistory: ifChanged('/attempts', listWithEtag(attemptSchema), MINE),
    uploadPhoto(photo, file) {
      const { id, sha256 } = photo;
      const echo = sha256 ? { id, sha256 } : { id };
      return call('POST', '/photos', record(photoReceiptSchema, echo), {
        body: photo,
        file,
        ...PHOTO_TIMEOUT,
      });
    },
    uploadAttempt: (body) => sendAttempt('/attempts', body.id, body),
    findMissingAttempts: async (ids) =>
      (await post('/attempts/missing', attemptIdsSchema, { ids })).ids,
    resendAttempt: (body) =>
      sendAttempt('/attempts/resent', body.attempt.id, body),
    sendForReview: (body) =>
      sendAttempt('/unmatched-attempts', body.attempt.id, body),
    listJobAttempts: (id) =>
      listAll(`${at('jobs', id)}/attempts`, attemptSchema),
    listJobPhotos: (id) => listAll(`${at('jobs', id)}/photos`, photoSchema),
    imageRequest,
    downloadFile,

    readAttempt: (id) => call('GET', at('attempts', id), record(attemptSchema)),
    amendAttempt: (id, amendment) =>
      post(`${at('attempts', id)}/amendments`, attemptReceiptSchema, amendment),
    listJobEvents: async (id) =>
      (await listAll(`${at('jobs', id)}/events`, jobEventSchema)) as JobEvent[],
    listMailings: (jobId) => listAll(mailingsOf(jobId), mailingSchema),
    recordMailing: (jobId, mailing) =>
      post(mailingsOf(jobId), mailingSchema, mailing),
    voidMailing: (jobId, id, reason) =>
      post(
        `${mailingsOf(jobId)}/${encodeURIComponent(id)}/void`,
        mailingSchema,
        { reason }
      ),

    listProofs: (jobId) => listAll(proofsOf(jobId), proofSchema),
    readProof: ({ jobId, userId, kind }) =>
      call(
        'GET',
        `${proofsOf(jobId)}/${encodeURIComponent(userId)}/${kind}`,
        record(proofDetailSchema)
      ),
    readSignedProof: (id) =>
      call('GET', at('proofs', id), record(signedProofDetailSchema)),
    signProof: (jobId, signing) =>
      post(proofsOf(jobId), signedProofSchema, signing),
    recordPaperProof: (jobId, signing) =>
      post(`${proofsOf(jobId)}/on-paper`, signedProofSchema, signing),
    recordPhotoLoss: (jobId, loss) =>
      post(`${at('jobs', jobId)}/lost-photos`, photoLossSchema, loss),
    readUser: (id) =>
      call('GET', at('users', id), record(userWithProfileSchema)),
    changeProfile: (id, profile) =>
      put(at('users', id), userWithProfileSchema, { profile }),
    listEdits: (kind, id) => listAll(at(`edits/${kind}`, id), fieldEditSchema),
    listCounties: (state) =>
      listAll('/counties', string().required(), { state }),
  };
}
