// Proofs as the API gives them.
import {
  type Proof,
  type ProofDraft,
  type ProofKey,
  type ProofState,
  type SignedProof,
  fold,
} from '@psf/core';

import type { Draft } from './drafts';
import type { JobRecord } from './facts';
import { listFlagged, listNotices } from './notices';
import type { StoredProof } from './queries';
import type { ProofStanding } from './standing';

const MAX_NAME_PART = 40;

/** ASCII letters, digits and hyphens only, which any header or disk can take. */
export const fileNameOf = (parts: string[], extension: string) =>
  parts
    .map((part) =>
      fold(part)
        .match(/[a-z\d]+/g)
        ?.join('-')
        .slice(0, MAX_NAME_PART)
    )
    .filter(Boolean)
    .join('-')
    .concat(`.${extension}`);

export const draftFileName = ({ document, content: { facts } }: Draft) =>
  fileNameOf(
    [facts.caption.caseNumber, facts.papers.recipientName, document.title],
    'pdf'
  );

const pathOf = ({ jobId, userId, kind }: ProofKey) =>
  `/api/jobs/${jobId}/proofs/${userId}/${kind}`;

const pagesUnder = (path: string, pageCount: number, query = '') =>
  Array.from(
    { length: pageCount },
    (_, index) => `${path}/pages/${index + 1}${query}`
  );

export function toSignedProof(proof: StoredProof): SignedProof {
  const { id, jobId, userId, userName, kind, title, fileName } = proof;
  const { contentHash, signedAt, zoneName, place, onPaper, sha256 } = proof;
  const path = `/api/proofs/${id}`;
  return {
    ...{ id, jobId, userId, userName, kind, title, fileName },
    ...{ contentHash, signedAt, zoneName, place, onPaper, sha256 },
    pdfUrl: `${path}/pdf`,
    pageUrls: pagesUnder(path, proof.pageCount),
  };
}

function stateOf(
  { versions, changes }: ProofStanding,
  draft: Draft | null
): ProofState {
  if (versions.length > 0) return changes.length > 0 ? 'outdated' : 'signed';
  return draft?.missing.length === 0 ? 'ready' : 'incomplete';
}

export function toProof(
  record: JobRecord,
  standing: ProofStanding,
  draft: Draft | null
): Proof {
  const { jobId, userId, kind, changes } = standing;
  const state = stateOf(standing, draft);
  const versions = standing.versions.map(toSignedProof);
  const last = versions.at(-1);
  const next = state === 'signed' ? null : draft;
  return {
    ...{ jobId, userId, kind, state, changes, versions },
    caseNumber: record.job.caseNumber,
    recipientName: record.job.recipientName,
    userName: draft?.content.signer.name ?? last?.userName ?? '',
    title: next?.document.title ?? last?.title ?? '',
    isAwaited: standing.awaited !== null,
    missing: next?.missing ?? [],
    contentHash: (state === 'signed' ? last : draft)?.contentHash ?? null,
    pdfUrl: last && !next ? last.pdfUrl : `${pathOf(standing)}/draft`,
    notices: draft ? listNotices(record, draft.content) : [],
  };
}

export function toProofDraft(
  record: JobRecord,
  key: ProofKey,
  draft: Draft,
  pageCount: number
): ProofDraft {
  const { contentHash, document, missing, content } = draft;
  const path = pathOf(key);
  return {
    ...{ contentHash, document, missing },
    flagged: listFlagged(record, content.facts),
    place: content.doors.at(-1) ?? { state: record.job.state, county: '' },
    wording: content.wording.jurisdiction,
    fileName: draftFileName(draft),
    pdfUrl: `${path}/draft`,
    pageUrls: pagesUnder(path, pageCount, `?contentHash=${contentHash}`),
    unsignedUrl: missing.length > 0 ? null : `${path}/unsigned`,
  };
}
