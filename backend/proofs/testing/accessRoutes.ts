import { photoKey } from '../../media';
import { SERVED, attemptOn, makeJpeg, photoFor } from '../../testing/office';
import {
  CASE,
  COMPANY,
  PLACE,
  PROFILE,
  STROKES,
} from '../../testing/proofInputs';

const OFFICE = ['coordinator'];
const SIGNER = ['former', 'coordinator'];

/** Rows for the table in `access.test.ts`. The signer has since lost the job. */
export async function proofAccessRoutes(
  { office, addJob, jobInput },
  former,
  { media }
) {
  await office.put('/company', COMPANY);
  await office.put(`/users/${former.id}`, { profile: PROFILE });

  async function newProof() {
    const job = await addJob({ ...CASE, assignedUserId: former.id });
    await former.post('/attempts', attemptOn(job, SERVED));
    await office.put(`/jobs/${job.id}`, jobInput());
    const [proof] = (await office.get(`/jobs/${job.id}/proofs`)).body.items;
    const { userId, kind, contentHash } = proof;
    const body = { userId, kind, contentHash, strokes: STROKES, place: PLACE };
    return { id: job.id, jobId: job.id, userId, kind, page: 1, body };
  }
  const { body: signing, ...key } = await newProof();
  const { body: signed } = await former.post(`/jobs/${key.id}/proofs`, signing);

  async function newLostPhoto() {
    const job = await addJob({ assignedUserId: former.id });
    const attempt = attemptOn(job);
    const photo = photoFor(attempt, await makeJpeg());
    await former.post('/photos', photo.form);
    await former.post('/attempts', { ...attempt, photoIds: [photo.id] });
    await media.delete(photoKey(photo));
    return { id: job.id, body: { photoId: photo.id, reason: 'A test' } };
  }
  const ONE_PROOF = 'GET /jobs/:jobId/proofs/:userId/:kind';

  return [
    ['GET /users/:id', SIGNER, () => ({ id: former.id })],
    [
      'PUT /users/:id',
      SIGNER,
      () => ({ id: former.id, body: { profile: PROFILE } }),
    ],
    ['GET /company', OFFICE],
    ['PUT /company', OFFICE, () => ({ body: COMPANY })],
    ['GET /wordings', OFFICE],
    [
      'PUT /wordings/:jurisdiction',
      OFFICE,
      () => ({ jurisdiction: 'OH', body: {} }),
    ],
    // The assignee gets an empty list.
    ['GET /jobs/:id/proofs', ['assignee', ...SIGNER], () => key],
    ['POST /jobs/:id/proofs', ['former'], newProof],
    ['POST /jobs/:id/proofs/on-paper', SIGNER, newProof],
    ['POST /jobs/:id/lost-photos', OFFICE, newLostPhoto],
    ...['', '/draft', '/unsigned', '/pages/:page'].map((path) => [
      `${ONE_PROOF}${path}`,
      SIGNER,
      () => key,
    ]),
    ...['', '/pdf', '/pages/:page'].map((path) => [
      `GET /proofs/:id${path}`,
      SIGNER,
      () => ({ id: signed.id, page: 1 }),
    ]),
  ];
}
