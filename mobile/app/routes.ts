import type { ComponentType } from 'react';

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  Attempt,
  JobFilter,
  ProofDraft,
  ProofKey,
  SignedProof,
  TrayStatus,
} from '@psf/core';

import type { RecordSource } from '@/lib/hooks/useAttemptRecord';
import type { AttemptTarget } from '@/lib/hooks/useInitialDraft';

/** The name of the form's field to begin in. */
type Focus = { focus?: string };

export type Routes = {
  SignIn: undefined;
  SyncProgress: undefined;
  /** Only a coordinator's list has filters here. A search is never one of them. */
  JobList: Omit<JobFilter, 'q'> | undefined;
  AwaitedProofs: undefined;
  Plan: undefined;
  AddToPlan: undefined;
  JobDetail: { jobId: string };
  NewAttempt: AttemptTarget;
  AttemptHistory: { jobId: string };
  AttemptRecord: RecordSource;
  /** `field` is an answer, `papers`, `address` or `exceptions`, to bring into view. */
  CorrectAttempt: { original: Attempt; field?: string };
  MoveAttempt: { original: Attempt };
  PhotoHistory: { jobId: string };
  Timeline: { jobId: string };
  Mailings: { jobId: string };
  RecordMailing: { jobId: string };
  Proofs: { jobId: string };
  Proof: ProofKey;
  SignProof: { proof: ProofKey; draft: ProofDraft };
  EarlierProof: { version: SignedProof; state: 'outdated' | 'superseded' };
  Unsent: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Profile: { userId: string } & Focus;
  JobEditor: { jobId?: string; copyOf?: string } & Focus;
  ImportJobs: undefined;
  Incoming: { queue?: 'flagged' } | undefined;
  Unmatched: { status?: TrayStatus } | undefined;
  UnmatchedAttempt: { unmatchedId: string };
  FileAttempt: { unmatchedId: string };
  MakeJob: { unmatchedId: string };
  Rules: undefined;
  RuleEditor: { ruleId?: string };
  StarterRules: undefined;
  AddressFiles: undefined;
  Clients: undefined;
  Users: undefined;
  Company: Focus | undefined;
  Wordings: undefined;
  /** A state's code, `federal` or `general`. */
  Wording: { jurisdiction: string };
  NotFound: { link: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Screens = {
  [Name in keyof Routes]?: ComponentType<ScreenProps<Name>>;
};

// Types `useNavigation` for components, which may not import this folder.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
