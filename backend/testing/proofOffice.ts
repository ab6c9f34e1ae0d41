import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { proofDetailSchema, proofSchema } from '@psf/core';

import { startJobOffice } from './jobOffice';
import { SERVED, makeJpeg, photoFor } from './office';
import { CASE, COMPANY, PLACE, PROFILE, STROKES } from './proofInputs';
import { readPdf } from './readPdf';

/** A backend whose company and server lack nothing that a proof needs. */
export async function startProofOffice() {
  const jobOffice = await startJobOffice();
  const { office, server, list, upload } = jobOffice;
  await office.put('/company', COMPANY);

  async function giveProfile(user, changes = {}) {
    const profile = { ...PROFILE, ...changes };
    expect((await user.put(`/users/${user.id}`, { profile })).status).toBe(200);
    return user;
  }
  await giveProfile(server);

  const addCase = (changes = {}) => jobOffice.addJob({ ...CASE, ...changes });

  /** Checked as a phone checks it. */
  async function proofOf({ id }, kind = 'service', caller = server) {
    const items = await list(`/jobs/${id}/proofs`, caller);
    const item = items.find((it) => it.kind === kind);
    return item && proofSchema.validateSync(item, { strict: true });
  }

  async function detailOf({ id }, kind = 'service', caller = server) {
    const { body } = await caller.get(
      `/jobs/${id}/proofs/${caller.id}/${kind}`
    );
    return proofDetailSchema.validateSync(body, { strict: true });
  }

  async function signingOf(job, kind = 'service', caller = server) {
    const { contentHash } = await proofOf(job, kind, caller);
    return {
      id: randomUUID(),
      kind,
      contentHash,
      strokes: STROKES,
      place: PLACE,
    };
  }

  /** Each photo is its own changes to the upload. */
  async function uploadWithPhotos(job, changes = {}, photos: object[] = [{}]) {
    const attempt = { id: randomUUID(), jobId: job.id };
    const photoIds: string[] = [];
    for (const photoChanges of photos) {
      const photo = photoFor(attempt, await makeJpeg(), photoChanges);
      expect((await server.post('/photos', photo.form)).status).toBe(201);
      photoIds.push(photo.id);
    }
    return upload(job, { ...attempt, photoIds, ...changes });
  }

  return {
    ...jobOffice,
    ...{ addCase, proofOf, detailOf, signingOf, uploadWithPhotos },
    addServer: async (profile = {}) =>
      giveProfile(await jobOffice.addSignedInUser(), profile),

    /** A complete job with one service, by default a personal one. */
    async addServed(jobChanges = {}, attemptChanges = {}, caller = server) {
      const job = await addCase({ assignedUserId: caller.id, ...jobChanges });
      const service = await upload(
        job,
        { ...SERVED, ...attemptChanges },
        caller
      );
      return { job, service };
    },

    /** Gives the signed proof. */
    async sign(job, kind = 'service', caller = server) {
      const signing = await signingOf(job, kind, caller);
      const { status, body } = await caller.post(
        `/jobs/${job.id}/proofs`,
        signing
      );
      expect(status, body.message).toBe(201);
      return body;
    },

    async textOf({ pdfUrl }, caller = office) {
      const { status, body } = await caller.get(pdfUrl);
      expect(status, body.message).toBe(200);
      return readPdf(body);
    },
  };
}
