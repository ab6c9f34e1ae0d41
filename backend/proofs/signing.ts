import { randomUUID } from 'node:crypto';

import type {
  PaperSigningInput,
  ProofKey,
  SignedProof,
  SigningInput,
  SigningPlace,
  Strokes,
  User,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { canonicalCounty, canonicalState, zoneOffsetsOf } from '../geocoding';
import { type Created, hasValues } from '../http/edits';
import { HttpError, idTaken, renameFields } from '../http/errors';
import { decisionBy } from '../jobs/events';
import { saveJob } from '../jobs/saveJob';
import { lockJob } from '../jobs/service';
import { sha256Of } from '../sha256';
import type { Stores } from '../stores';
import { settingsHashOf } from './content';
import {
  type Draft,
  copyForInk,
  loadProof,
  proofChanged,
  refuseIfAny,
} from './drafts';
import { doorTime } from './facts';
import { withProofFile } from './files';
import { findLostPhotoIds } from './lostPhotos';
import { makePdf } from './pdf';
import { type StoredProof, findProof, insertProof } from './queries';
import { draftFileName, toSignedProof } from './replies';
import { writeDocument } from './words/document';

interface Signing {
  id: string;
  key: ProofKey;
  contentHash: string;
  /** Null for a proof that was signed on paper. */
  drawn: { strokes: Strokes; place: SigningPlace } | null;
  caller: User;
  at: Date;
  lostPhotoIds: string[];
}

const notTheAuthor = () =>
  new HttpError(
    'forbidden',
    'Only the server who made the attempts can sign for them.'
  );

/** Gives the proof that this request repeats, or else the draft that it signs. */
async function checkSigning(
  db: Db,
  { id, key, contentHash, caller, lostPhotoIds }: Signing
): Promise<{ repeated: StoredProof } | { draft: Draft }> {
  const { standing, draft } = await loadProof(
    db,
    caller,
    key,
    lostPhotoIds,
    notTheAuthor
  );
  const sameId = (await findProof(db, id))?.proof;
  if (sameId) {
    if (!hasValues(sameId, { ...key, contentHash })) throw idTaken('proof');
    return { repeated: sameId };
  }
  const last = standing.versions.at(-1);
  if (last?.contentHash === contentHash && standing.changes.length === 0) {
    return { repeated: last };
  }
  if (draft?.contentHash !== contentHash) throw proofChanged();
  refuseIfAny(draft.missing);
  return { draft };
}

async function makeProof({ media }: Stores, signing: Signing, draft: Draft) {
  const { id, key, contentHash, drawn, caller, at } = signing;
  const { content } = draft;
  const time = doorTime(at.toISOString(), zoneOffsetsOf(content.timeZone));
  const document = drawn
    ? writeDocument(content, { time, place: drawn.place })
    : copyForInk(draft);
  const { bytes, pageCount } = await makePdf(media, document, {
    isDraft: false,
    strokes: drawn?.strokes ?? null,
    createdAt: at,
  });
  const proof: StoredProof = {
    ...{ id, ...key, contentHash, pageCount },
    userName: content.signer.name,
    title: document.title,
    fileName: draftFileName(draft),
    signedAt: time.stamp,
    zoneName: time.zone,
    place: drawn?.place ?? null,
    onPaper: drawn ? null : decisionBy(caller, at),
    sha256: sha256Of(bytes),
    facts: content.facts,
    settingsHash: settingsHashOf(content),
  };
  return { proof, document, bytes };
}

/** The PDF is made and stored with no lock held, so the check is made again after. */
async function sign(
  stores: Stores,
  request: Omit<Signing, 'lostPhotoIds'>
): Promise<Created<SignedProof>> {
  const lostPhotoIds = await findLostPhotoIds(stores, request.key.jobId);
  const signing = { ...request, lostPhotoIds };
  const first = await checkSigning(stores.db, signing);
  if ('repeated' in first)
    return { record: toSignedProof(first.repeated), isNew: false };

  const { proof, document, bytes } = await makeProof(
    stores,
    signing,
    first.draft
  );
  const kept = await withProofFile(stores, proof, bytes, () =>
    inTransaction(stores.db, async (trx) => {
      const job = await lockJob(trx, proof.jobId);
      const again = await checkSigning(trx, signing);
      if ('repeated' in again) return again.repeated;
      if (!(await insertProof(trx, proof, document))) throw idTaken('proof');
      const { id, kind, title, userId, userName } = proof;
      await saveJob(trx, job, decisionBy(signing.caller, signing.at), {
        facts: { proofCheck: 'due' },
        cause: {
          kind: 'proofSigned',
          proof: { id, kind, title, userId, userName },
          isOnPaper: !signing.drawn,
        },
      });
      return proof;
    })
  );
  return { record: toSignedProof(kept), isNew: kept === proof };
}

function canonicalPlace(place: SigningPlace) {
  const state = canonicalState(place.state);
  return { county: canonicalCounty(state, place.county), state };
}

/** Signs the caller's own proof. Only the demo's history gives an `at`. */
export async function signProof(
  stores: Stores,
  caller: User,
  jobId: string,
  { id = randomUUID(), kind, contentHash, strokes, ...input }: SigningInput,
  at = new Date()
) {
  const place = await renameFields(
    (name) => `place.${name}`,
    () => canonicalPlace(input.place)
  );
  const key = { jobId, userId: caller.id, kind };
  return sign(stores, {
    id,
    key,
    contentHash,
    drawn: { strokes, place },
    caller,
    at,
  });
}

/** Keeps the unsigned copy, so that a later change outdates the paper too. */
export function recordPaperProof(
  stores: Stores,
  caller: User,
  jobId: string,
  {
    id = randomUUID(),
    userId = caller.id,
    kind,
    contentHash,
  }: PaperSigningInput
) {
  const key = { jobId, userId, kind };
  return sign(stores, {
    id,
    key,
    contentHash,
    drawn: null,
    caller,
    at: new Date(),
  });
}
