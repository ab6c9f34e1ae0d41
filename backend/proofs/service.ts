import type { ProofDetail, ProofKey, SignedProofDetail, User } from '@psf/core';

import type { Db } from '../db';
import { requireSelfOrCoordinator } from '../http/access';
import { notFound } from '../http/errors';
import { findStoredJob } from '../jobs/queries';
import { requireReaderOf } from '../jobs/service';
import type { Spool } from '../media/spool';
import { copyIntactFile } from '../photos/files';
import type { Stores } from '../stores';
import {
  copyForInk,
  loadDraft,
  loadProof,
  proofChanged,
  refuseIfAny,
} from './drafts';
import { loadJobRecord } from './jobRecords';
import { findLostPhotoIds, listDamagedPhotos } from './lostPhotos';
import { countPages, drawDraftPage, drawSignedPage, makePdf } from './pdf';
import { findProof } from './queries';
import { draftFileName, toProof, toProofDraft, toSignedProof } from './replies';
import { listStandings } from './standing';

/** A server gets only their own. */
export async function listProofs(stores: Stores, caller: User, jobId: string) {
  const { db } = stores;
  const job = await findStoredJob(db, jobId);
  if (!job || job.status === 'deleted') throw notFound('job');
  const { record, signed } = await loadJobRecord(db, job);
  const standings = listStandings(record, signed).filter(
    ({ userId }) => caller.role === 'coordinator' || userId === caller.id
  );
  if (standings.length === 0) requireReaderOf(job, caller);
  const lostIds = await findLostPhotoIds(stores, jobId);
  return Promise.all(
    standings.map(async (standing) =>
      toProof(record, standing, await loadDraft(db, record, standing, lostIds))
    )
  );
}

const openProof = async (stores: Stores, caller: User, key: ProofKey) =>
  loadProof(stores.db, caller, key, await findLostPhotoIds(stores, key.jobId));

/** Only this reads the photos' files, which would slow a list. */
export async function readProof(
  stores: Stores,
  caller: User,
  key: ProofKey
): Promise<ProofDetail> {
  const { record, standing, draft } = await openProof(stores, caller, key);
  if (!draft) return { ...toProof(record, standing, null), draft: null };
  const [pageCount, damaged] = await Promise.all([
    countPages(draft.document),
    listDamagedPhotos(stores.media, draft.content.photos),
  ]);
  const checked = { ...draft, missing: [...draft.missing, ...damaged] };
  return {
    ...toProof(record, standing, checked),
    draft: toProofDraft(record, key, checked, pageCount),
  };
}

async function requireDraft(stores: Stores, caller: User, key: ProofKey) {
  const { draft } = await openProof(stores, caller, key);
  if (!draft) throw notFound('draft');
  return draft;
}

/** Fills `file`, and gives its name. */
export async function printUnsigned(
  stores: Stores,
  caller: User,
  key: ProofKey,
  copy: 'draft' | 'unsigned',
  file: Spool
) {
  const draft = await requireDraft(stores, caller, key);
  if (copy === 'unsigned') refuseIfAny(draft.missing);
  const document = copy === 'draft' ? draft.document : copyForInk(draft);
  const { bytes } = await makePdf(stores.media, document, {
    isDraft: copy === 'draft',
    strokes: null,
    createdAt: new Date(),
  });
  await file.append(bytes);
  return `${copy}-${draftFileName(draft)}`;
}

/** The hash keeps a reader from seeing pages of two versions as one. */
export async function pictureOfDraftPage(
  stores: Stores,
  caller: User,
  key: ProofKey,
  { page, contentHash }: { page: number; contentHash?: string }
) {
  const draft = await requireDraft(stores, caller, key);
  if (contentHash && contentHash !== draft.contentHash) throw proofChanged();
  const picture = await drawDraftPage(stores.media, draft.document, page);
  if (!picture) throw notFound('page');
  return picture;
}

async function loadSigned(db: Db, caller: User, id: string) {
  const stored = await findProof(db, id);
  if (!stored) throw notFound('proof');
  requireSelfOrCoordinator(caller, stored.proof.userId);
  return stored;
}

export async function readSignedProof(
  db: Db,
  caller: User,
  id: string
): Promise<SignedProofDetail> {
  const { proof, document } = await loadSigned(db, caller, id);
  return { ...toSignedProof(proof), document };
}

/** Fills `file`, and gives its name. */
export async function readSignedPdf(
  { db, media }: Stores,
  caller: User,
  id: string,
  file: Spool
) {
  const { sha256, fileName } = (await loadSigned(db, caller, id)).proof;
  await copyIntactFile(media, { kind: 'proof', id, sha256 }, file);
  return fileName;
}

export async function pictureOfSignedPage(
  { db, media }: Stores,
  caller: User,
  id: string,
  page: number
) {
  const { proof } = await loadSigned(db, caller, id);
  if (page > proof.pageCount) throw notFound('page');
  return drawSignedPage(media, proof, page);
}
