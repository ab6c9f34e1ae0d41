import { type InferType, array, boolean, mixed, object, string } from 'yup';

import { LIMITS } from '../common/limits';
import {
  apiPath,
  filledText,
  id,
  instant,
  sha256Hex,
} from '../common/primitives';
import { papersSchema } from '../evidence/papers';
import { decisionSchema } from '../users/decision';
import type { ProofDocument } from './document';
import { strokesSchema } from './signature';

export const PROOF_KINDS = ['service', 'diligence'] as const;
export type ProofKind = (typeof PROOF_KINDS)[number];

export const PROOF_STATES = [
  'incomplete',
  'ready',
  'signed',
  'outdated',
] as const;
export type ProofState = (typeof PROOF_STATES)[number];

const kind = string().oneOf(PROOF_KINDS).required();

/** A job has at most one proof of each kind for each server. */
export const proofKeySchema = object({
  jobId: id().required(),
  userId: id().required(),
  kind,
});
export type ProofKey = InferType<typeof proofKeySchema>;

/** Where a thing is filled in. `user` is the account, which has the name. */
export type ProofSource =
  | 'job'
  | 'attempt'
  | 'mailing'
  | 'profile'
  | 'user'
  | 'company'
  | 'wording'
  | 'photo';

const missingItemSchema = object({
  /** What to do: "Add the court". */
  message: string().required(),
  // A later release may know more sources.
  source: string<ProofSource>().required(),
  /** For a photo, its id. */
  field: string().required(),
  attemptId: id(),
});
/** Something that keeps a proof from being signed. */
export type MissingItem = InferType<typeof missingItemSchema>;

const noticeSchema = object({
  code: string().required(),
  message: string().required(),
  attemptId: id(),
  /** With `papersChanged`: the corrections that take up the office's version. */
  corrections: array(
    object({
      attemptId: id().required(),
      papers: papersSchema.required(),
    }).required()
  ),
});
/** Something that the signer should know, which does not stop them. */
export type ProofNotice = InferType<typeof noticeSchema>;

const flaggedAttemptSchema = object({
  attemptId: id().required(),
  /** In the proof's own words. */
  when: string().required(),
  flags: array(string().required()).required(),
});
export type FlaggedAttempt = InferType<typeof flaggedAttemptSchema>;

const placeSchema = object({ county: filledText(), state: filledText() });
export type SigningPlace = InferType<typeof placeSchema>;

const pageUrls = array(apiPath().required()).required();

export const signedProofSchema = proofKeySchema.shape({
  id: id().required(),
  userName: string().required(),
  title: string().required(),
  contentHash: sha256Hex().required(),
  /** As the clocks read at the door. On paper, when that was recorded. */
  signedAt: instant().required(),
  /** Such as `CST`. */
  zoneName: string().required(),
  place: placeSchema.nullable().defined(),
  /** Who recorded that it was signed in ink. The PDF is then the unsigned copy. */
  onPaper: decisionSchema.nullable().defined(),
  /** Of the PDF. */
  sha256: sha256Hex().required(),
  pdfUrl: apiPath().required(),
  fileName: string().required(),
  pageUrls,
});
export type SignedProof = InferType<typeof signedProofSchema>;

const document = mixed<ProofDocument>().required();

/** What `GET /proofs/:id` gives. */
export const signedProofDetailSchema = signedProofSchema.shape({ document });
export type SignedProofDetail = InferType<typeof signedProofDetailSchema>;

const heading = {
  caseNumber: string().defined(),
  recipientName: string().required(),
};

export const proofSchema = proofKeySchema.shape(heading).shape({
  userName: string().required(),
  title: string().required(),
  state: string().oneOf(PROOF_STATES).required(),
  /** The office is waiting for it. Any other is there in case it is wanted. */
  isAwaited: boolean().required(),
  missing: array(missingItemSchema.required()).required(),
  /** Null if every attempt that it swore to is now void, moved or of another kind. */
  contentHash: sha256Hex().nullable().defined(),
  /** The draft, if one waits to be signed, and otherwise the last signed PDF. */
  pdfUrl: apiPath().required(),
  /** Why it is outdated, in sentences. */
  changes: array(string().required()).required(),
  notices: array(noticeSchema.required()).required(),
  /** Oldest first. */
  versions: array(signedProofSchema.required()).required(),
});
export type Proof = InferType<typeof proofSchema>;

const proofDraftSchema = object({
  contentHash: sha256Hex().required(),
  document,
  missing: array(missingItemSchema.required()).required(),
  flagged: array(flaggedAttemptSchema.required()).required(),
  /** The last door's, to offer. Its county can be empty. */
  place: object({ county: string().defined(), state: string().required() }),
  /** The jurisdiction, or `general`, whose closing it has. */
  wording: string().required(),
  fileName: string().required(),
  /** Up to 1.6.0, null while a character could not be printed. */
  pdfUrl: apiPath().nullable().defined(),
  pageUrls,
  /** Without DRAFT, for ink or a notary. Null while anything is missing. */
  unsignedUrl: apiPath().nullable().defined(),
});
/** What would be signed next. After a signed proof, that is an amended one. */
export type ProofDraft = InferType<typeof proofDraftSchema>;

export const proofDetailSchema = proofSchema.shape({
  draft: proofDraftSchema.nullable().defined(),
});
export type ProofDetail = InferType<typeof proofDetailSchema>;

const readProof = object({
  id: id(),
  kind,
  contentHash: sha256Hex().required(),
});

export const signingInputSchema = readProof.shape({
  strokes: strokesSchema,
  place: placeSchema.required(),
});
export type SigningInput = InferType<typeof signingInputSchema>;

export const paperSigningInputSchema = readProof.shape({
  /** By default the caller. Only a coordinator may name another. */
  userId: id(),
});
export type PaperSigningInput = InferType<typeof paperSigningInputSchema>;

export const photoLossSchema = object({
  photoId: id().required(),
  reason: filledText(LIMITS.statementLength),
});
/** The office's word that a photo's file is gone for good. */
export type PhotoLoss = InferType<typeof photoLossSchema>;

/** `withdrawn` is outdated, with nothing left to sign. */
export type AwaitedReason = 'unsigned' | 'outdated' | 'withdrawn';

export const awaitedProofSchema = object(heading).shape({
  jobId: id().required(),
  kind,
  reason: string<AwaitedReason>().required(),
});
/** A line of a server's list of the proofs that await them. */
export type AwaitedProof = InferType<typeof awaitedProofSchema>;
