import NewAttemptScreen from '@/app/attempts/NewAttemptScreen';
import AttemptHistoryScreen from '@/app/history/AttemptHistoryScreen';
import AttemptRecordScreen from '@/app/history/AttemptRecordScreen';
import CorrectAttemptScreen from '@/app/history/CorrectAttemptScreen';
import PhotoHistoryScreen from '@/app/history/PhotoHistoryScreen';
import AwaitedProofsScreen from '@/app/jobs/AwaitedProofsScreen';
import JobDetailScreen from '@/app/jobs/JobDetailScreen';
import JobListScreen from '@/app/jobs/JobListScreen';
import MailingsScreen from '@/app/jobs/MailingsScreen';
import RecordMailingScreen from '@/app/jobs/RecordMailingScreen';
import TimelineScreen from '@/app/jobs/TimelineScreen';
import { AddToPlanScreen, PlanScreen } from '@/app/plan/PlanScreens';
import EarlierProofScreen from '@/app/proofs/EarlierProofScreen';
import ProofListScreen from '@/app/proofs/ProofListScreen';
import ProofScreen from '@/app/proofs/ProofScreen';
import SignProofScreen from '@/app/proofs/SignProofScreen';
import type { Screens } from '@/app/routes';
import ChangePasswordScreen from '@/app/settings/ChangePasswordScreen';
import SettingsScreen from '@/app/settings/SettingsScreen';
import SignerProfileScreen from '@/app/settings/SignerProfileScreen';
import UnsentScreen from '@/app/sync/UnsentScreen';

/** A server has only these. A coordinator has them too. */
export const fieldScreens: Screens = {
  JobList: JobListScreen,
  AwaitedProofs: AwaitedProofsScreen,
  Plan: PlanScreen,
  AddToPlan: AddToPlanScreen,
  JobDetail: JobDetailScreen,
  NewAttempt: NewAttemptScreen,
  AttemptHistory: AttemptHistoryScreen,
  AttemptRecord: AttemptRecordScreen,
  CorrectAttempt: CorrectAttemptScreen,
  PhotoHistory: PhotoHistoryScreen,
  Timeline: TimelineScreen,
  Mailings: MailingsScreen,
  RecordMailing: RecordMailingScreen,
  Proofs: ProofListScreen,
  Proof: ProofScreen,
  SignProof: SignProofScreen,
  EarlierProof: EarlierProofScreen,
  Unsent: UnsentScreen,
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  Profile: SignerProfileScreen,
};
