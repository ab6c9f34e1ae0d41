import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { SERVED, attemptOn, makeJpeg, photoFor } from './office';
import { CASE, COMPANY, PLACE, PROFILE, STROKES } from './proofInputs';

/** Gives any backend's office all that the proof of a job in Texas needs. */
export async function fillInSettings(office, server) {
  await office.put('/company', COMPANY);
  await server.put(`/users/${server.id}`, { profile: PROFILE });
}

/** The request that signs the caller's proof of service as it now reads. */
export async function signingFor(caller, { id }) {
  const { items } = (await caller.get(`/jobs/${id}/proofs`)).body;
  const { kind, contentHash } = items.find((it) => it.kind === 'service');
  const drawn = { strokes: STROKES, place: PLACE };
  const body = { id: randomUUID(), kind, contentHash, ...drawn };
  return (as = caller) => as.post(`/jobs/${id}/proofs`, body);
}

/** A job that was served, with one photo. Each call of `sign` is the same request. */
export async function addReadyProof({ office, server, addJob }) {
  await fillInSettings(office, server);
  const job = await addJob(CASE);
  const service = attemptOn(job, SERVED);
  const photo = photoFor(service, await makeJpeg());
  await server.post('/photos', photo.form);
  const body = { ...service, photoIds: [photo.id] };
  expect((await server.post('/attempts', body)).status).toBe(201);
  return { job, service, photo, sign: await signingFor(server, job) };
}

export async function addSignedProof(people) {
  const { sign, ...served } = await addReadyProof(people);
  const { status, body: proof } = await sign();
  expect(status, proof.message).toBe(201);
  return { ...served, proof };
}

export async function listProofKeys(media) {
  const keys: string[] = [];
  for await (const files of media.list()) {
    for (const { kind, key } of files) if (kind === 'proof') keys.push(key);
  }
  return keys;
}
