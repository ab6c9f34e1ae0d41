import type { FieldValues } from 'react-hook-form';

import type {
  Attempt,
  Client,
  Company,
  Job,
  Rule,
  UnmatchedDetail,
  User,
  UserWithProfile,
  Wording,
} from '@psf/core';

import type { StatusQuestion } from '@/lib/jobs/statusActions';
import type { UserStore } from '@/lib/session/userStore';
import { Observable } from '@/lib/storage/observable';

/** A dialog that asks only why. */
export interface KeptReason {
  /** Of the attempt, mailing, photo or job that it is about. */
  id: string;
  /** Which dialog it is, such as `void`. */
  question: string;
  /** A change of a job's status, as it was asked, so that a colleague's is noticed. */
  statusQuestion?: StatusQuestion;
  /** The screen that opens it again. */
  screen: { name: string; params?: object };
}

/** What each form edits. */
export interface RecordByFormKind {
  job: Job;
  rule: Rule;
  client: Client;
  user: User;
  password: User;
  voiding: UnmatchedDetail;
  profile: UserWithProfile;
  company: Company & { id: 'company' };
  /** Its id is its jurisdiction. */
  wording: Wording & { id: string };
  /** Its values are a spreadsheet, and what was done to it. */
  import: never;
  correction: { id: string; original: Attempt; field?: string };
  /** The job that it is to be recorded on. */
  mailing: Job;
  reason: KeptReason;
}

export type FormKind = keyof RecordByFormKind;

/** A save whose reply was lost. */
export interface UnconfirmedSave<Values> {
  values: Values;
  /** By this device's clock. */
  sentAt: number;
}

/** A form that held unsaved text when its user's session ended. */
export interface UnsavedForm<Kind extends FormKind = FormKind> {
  kind: Kind;
  /** The record as it was opened, so that a later change by someone else is noticed. */
  record: RecordByFormKind[Kind] | undefined;
  /** The id that a new record is created under, on every try. */
  newId: string;
  /** The unmatched attempt that a new job was filled in from. */
  sourceId?: string;
  values: FieldValues;
  unconfirmed?: UnconfirmedSave<FieldValues>[];
}

// They are kept for each user, and only in memory because some hold a password.
const formsByUser = new WeakMap<UserStore, Observable<UnsavedForm[]>>();

export function unsavedFormsOf(userStore: UserStore) {
  const forms = formsByUser.get(userStore) ?? new Observable<UnsavedForm[]>([]);
  formsByUser.set(userStore, forms);
  return forms;
}

export const isKind = <Kind extends FormKind>(
  form: UnsavedForm,
  kind: Kind
): form is UnsavedForm<Kind> => form.kind === kind;
