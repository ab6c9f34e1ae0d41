import type {
  Address,
  AmendmentInput,
  Attempt,
  AttemptInput,
  AttemptReceipt,
  Client,
  ClientChange,
  ClientInput,
  Company,
  CompanyChange,
  CountySuggestion,
  EditedKind,
  FieldEdit,
  IncomingAttempt,
  Job,
  JobEvent,
  JobInput,
  JobListExtras,
  JobTotal,
  Mailing,
  MailingInput,
  NewUser,
  Page,
  PaperSigningInput,
  PasswordChange,
  Photo,
  PhotoInput,
  PhotoLoss,
  PhotoReceipt,
  Pin,
  Point,
  ProfileChange,
  Proof,
  ProofDetail,
  ProofKey,
  ResentAttempt,
  Rule,
  RuleInput,
  SignInRequest,
  SignInResult,
  SignedProof,
  SignedProofDetail,
  SigningInput,
  StatusChange,
  TrayStatus,
  UnmatchedAttempt,
  UnmatchedDetail,
  User,
  UserChange,
  UserWithProfile,
  UserWithWorkload,
  Wording,
  WordingChange,
} from '@psf/core';

import type { FetchFile, FetchedFile } from '@/lib/services/sharing/types';
import type { UploadPart } from '@/lib/services/types';

export interface ListWithEtag<Item> {
  items: Item[];
  etag: string | null;
}

/** Null means unchanged since the `etag` that was sent. */
export type Download<Item> = ListWithEtag<Item> | null;

export type AssignedJobs = ListWithEtag<Job> & JobListExtras;

/** The backend's word that it has stored an attempt. */
export interface Confirmation {
  /** Epoch milliseconds. */
  receivedAt: number;
  /** Null from the review tray, and when this release cannot read it. */
  receipt: AttemptReceipt | null;
}

/** An image that needs the bearer token, in the shape that expo-image takes. */
export interface ImageRequest {
  uri: string;
  headers: Record<string, string>;
}

/** The calls that any signed-in user makes. Each rejects with an `ApiError`. */
export interface FieldApi {
  checkHealth(): Promise<void>;
  signIn(request: SignInRequest): Promise<SignInResult>;
  /** Needs no token. Resolves to the hashes whose sessions are now ended. */
  revokeTokens(tokenHashes: string[]): Promise<string[]>;
  /** Resolves to those of the ids that no account has. */
  findMissingUsers(ids: string[]): Promise<string[]>;
  whoAmI(): Promise<User>;
  changePassword(change: PasswordChange): Promise<SignInResult>;
  downloadJobs(etag: string | null): Promise<AssignedJobs | null>;
  downloadRules(etag: string | null): Promise<Download<Rule>>;
  downloadHistory(etag: string | null): Promise<Download<Attempt>>;
  uploadPhoto(photo: PhotoInput, file: UploadPart): Promise<PhotoReceipt>;
  uploadAttempt(attempt: AttemptInput): Promise<Confirmation>;
  /** Resolves to those of the caller's attempts that the backend lacks. */
  findMissingAttempts(ids: string[]): Promise<string[]>;
  resendAttempt(resent: ResentAttempt): Promise<Confirmation>;
  sendForReview(
    refused: ResentAttempt & { refusal: string | null }
  ): Promise<Confirmation>;
  listJobAttempts(jobId: string): Promise<Attempt[]>;
  listJobPhotos(jobId: string): Promise<Photo[]>;
  imageRequest(path: string): ImageRequest;
  /** A PDF or a zip. The device fetches it, to keep it out of the app's memory. */
  downloadFile(
    path: string,
    name: string,
    fetchFile: FetchFile
  ): Promise<FetchedFile>;
  readAttempt(id: string): Promise<Attempt>;
  /** The receipt's `job` is the one that the attempt is then on. */
  amendAttempt(id: string, amendment: AmendmentInput): Promise<AttemptReceipt>;
  /** Oldest first. It may hold a kind that this release does not know. */
  listJobEvents(jobId: string): Promise<JobEvent[]>;
  listMailings(jobId: string): Promise<Mailing[]>;
  recordMailing(jobId: string, mailing: MailingInput): Promise<Mailing>;
  voidMailing(jobId: string, id: string, reason: string): Promise<Mailing>;
  /** A server gets only their own. */
  listProofs(jobId: string): Promise<Proof[]>;
  readProof(key: ProofKey): Promise<ProofDetail>;
  readSignedProof(id: string): Promise<SignedProofDetail>;
  signProof(jobId: string, signing: SigningInput): Promise<SignedProof>;
  recordPaperProof(
    jobId: string,
    signing: PaperSigningInput
  ): Promise<SignedProof>;
  /** For coordinators. */
  recordPhotoLoss(jobId: string, loss: PhotoLoss): Promise<PhotoLoss>;
  /** A server may read and change only their own. */
  readUser(id: string): Promise<UserWithProfile>;
  changeProfile(id: string, profile: ProfileChange): Promise<UserWithProfile>;
  /** Who last changed each field. A server may ask only of their own profile. */
  listEdits(kind: EditedKind, id: string): Promise<FieldEdit[]>;
  listCounties(state: string): Promise<string[]>;
}

/** The calls that only a coordinator may make. */
export interface OfficeApi {
  readJob(id: string): Promise<Job>;
  createJob(job: JobInput): Promise<Job>;
  updateJob(id: string, job: JobInput): Promise<Job>;
  deleteJob(id: string): Promise<void>;
  setJobStatus(id: string, change: StatusChange): Promise<Job>;
  findPin(address: Address): Promise<Pin>;
  suggestCounty(
    place: Pick<Address, 'state' | 'postcode'> & Pin
  ): Promise<CountySuggestion>;
  listTowns(postcode: string): Promise<string[]>;
  findTimeZone(pin: Point): Promise<{ timeZone: string }>;
  listIncoming(
    cursor?: string,
    queue?: 'flagged'
  ): Promise<Page<IncomingAttempt> & JobTotal>;
  countUnmatched(): Promise<{ total: number }>;
  listUnmatched(
    status: TrayStatus,
    cursor?: string
  ): Promise<Page<UnmatchedAttempt>>;
  readUnmatched(id: string): Promise<UnmatchedDetail>;
  listUnmatchedPhotos(id: string): Promise<Photo[]>;
  listLikelyJobs(unmatchedId: string): Promise<Job[]>;
  fileUnmatched(id: string, jobId: string): Promise<UnmatchedDetail>;
  makeJobForUnmatched(id: string, job: JobInput): Promise<Job>;
  voidUnmatched(id: string, reason: string): Promise<UnmatchedDetail>;
  undoUnmatchedVoid(id: string): Promise<UnmatchedDetail>;
  createRule(rule: RuleInput): Promise<Rule>;
  updateRule(id: string, rule: RuleInput): Promise<Rule>;
  deleteRule(id: string): Promise<void>;
  /** Gives the state's whole set as it is now stored. Safe to repeat. */
  addStarterRules(state: string): Promise<Page<Rule>>;
  listClients(): Promise<Client[]>;
  addClient(client: ClientInput): Promise<Client>;
  renameClient(id: string, change: ClientChange): Promise<Client>;
  listUsers(): Promise<UserWithWorkload[]>;
  addUser(user: NewUser): Promise<User>;
  changeUser(id: string, change: UserChange): Promise<User>;
  readCompany(): Promise<Company>;
  changeCompany(change: CompanyChange): Promise<Company>;
  /** The general wording, the federal one, and every state's. */
  listWordings(): Promise<Wording[]>;
  changeWording(jurisdiction: string, change: WordingChange): Promise<Wording>;
}
