import type {
  Address,
  Attempt,
  AttemptInput,
  AttemptReceipt,
  Client,
  ClientInput,
  Credentials,
  IncomingAttempt,
  Job,
  JobInput,
  JobListExtras,
  JobStatus,
  NewUser,
  Page,
  PasswordChange,
  Photo,
  PhotoInput,
  PhotoReceipt,
  Pin,
  Point,
  Rule,
  RuleInput,
  SignInResult,
  StatusChange,
  User,
  UserChange,
} from '@psf/core';

import type { UploadPart } from '@/lib/services/types';

export interface ListWithEtag<Item> {
  items: Item[];
  etag: string | null;
}

/** Null means unchanged since the `etag` that was sent. */
export type Download<Item> = ListWithEtag<Item> | null;

export type AssignedJobs = ListWithEtag<Job> & JobListExtras;

export interface JobSearch {
  status?: JobStatus;
  q?: string;
  cursor?: string;
}

/** An image that needs the bearer token, in the shape that expo-image takes. */
export interface ImageRequest {
  uri: string;
  headers: Record<string, string>;
}

/** The calls that any signed-in user makes. Each rejects with an `ApiError`. */
export interface FieldApi {
  checkHealth(): Promise<void>;
  signIn(credentials: Credentials): Promise<SignInResult>;
  signOut(): Promise<void>;
  whoAmI(): Promise<User>;
  changePassword(change: PasswordChange): Promise<SignInResult>;
  downloadJobs(etag: string | null): Promise<AssignedJobs | null>;
  downloadRules(etag: string | null): Promise<Download<Rule>>;
  downloadHistory(etag: string | null): Promise<Download<Attempt>>;
  uploadPhoto(photo: PhotoInput, file: UploadPart): Promise<PhotoReceipt>;
  /** Null means that it was stored, but this release cannot read the receipt. */
  uploadAttempt(attempt: AttemptInput): Promise<AttemptReceipt | null>;
  listJobAttempts(jobId: string): Promise<Attempt[]>;
  listJobPhotos(jobId: string): Promise<Photo[]>;
  imageRequest(path: string): ImageRequest;
}

/** The calls that only a coordinator may make. */
export interface OfficeApi {
  searchJobs(search: JobSearch): Promise<Page<Job>>;
  readJob(id: string): Promise<Job>;
  createJob(job: JobInput): Promise<Job>;
  updateJob(id: string, job: JobInput): Promise<Job>;
  deleteJob(id: string): Promise<void>;
  setJobStatus(id: string, change: StatusChange): Promise<Job>;
  findPin(address: Address): Promise<Pin>;
  findTimeZone(pin: Point): Promise<{ timeZone: string }>;
  listIncoming(cursor?: string): Promise<Page<IncomingAttempt>>;
  createRule(rule: RuleInput): Promise<Rule>;
  updateRule(id: string, rule: RuleInput): Promise<Rule>;
  deleteRule(id: string): Promise<void>;
  listCounties(state: string): Promise<string[]>;
  listClients(): Promise<Client[]>;
  addClient(client: ClientInput): Promise<Client>;
  renameClient(id: string, client: ClientInput): Promise<Client>;
  listUsers(): Promise<User[]>;
  addUser(user: NewUser): Promise<User>;
  changeUser(id: string, change: UserChange): Promise<User>;
}

export type Api = FieldApi & OfficeApi;
