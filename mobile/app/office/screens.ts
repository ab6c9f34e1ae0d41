import AddressFilesScreen from '@/app/addressFiles/AddressFilesScreen';
import OfficeJobListScreen from '@/app/desk/OfficeJobListScreen';
import MoveAttemptScreen from '@/app/history/MoveAttemptScreen';
import ImportJobsScreen from '@/app/imports/ImportJobsScreen';
import RuleEditorScreen from '@/app/rules/RuleEditorScreen';
import RuleListScreen from '@/app/rules/RuleListScreen';
import StarterRulesScreen from '@/app/rules/StarterRulesScreen';
import FileAttemptScreen from '@/app/unmatched/FileAttemptScreen';
import MakeJobScreen from '@/app/unmatched/MakeJobScreen';
import UnmatchedAttemptScreen from '@/app/unmatched/UnmatchedAttemptScreen';
import UnmatchedListScreen from '@/app/unmatched/UnmatchedListScreen';

import ClientListScreen from './ClientListScreen';
import CompanyScreen from './CompanyScreen';
import IncomingScreen from './IncomingScreen';
import JobEditorScreen from './JobEditorScreen';
import JobPageScreen from './JobPageScreen';
import NotFoundScreen from './NotFoundScreen';
import OfficeRecordScreen from './OfficeRecordScreen';
import UserListScreen from './UserListScreen';
import WordingEditorScreen from './WordingEditorScreen';
import WordingListScreen from './WordingListScreen';

/** Loaded only for a coordinator. Each replaces a server's screen of the same name. */
export const officeScreens = {
  JobList: OfficeJobListScreen,
  JobDetail: JobPageScreen,
  JobEditor: JobEditorScreen,
  ImportJobs: ImportJobsScreen,
  Incoming: IncomingScreen,
  AttemptRecord: OfficeRecordScreen,
  MoveAttempt: MoveAttemptScreen,
  Unmatched: UnmatchedListScreen,
  UnmatchedAttempt: UnmatchedAttemptScreen,
  FileAttempt: FileAttemptScreen,
  MakeJob: MakeJobScreen,
  Rules: RuleListScreen,
  RuleEditor: RuleEditorScreen,
  StarterRules: StarterRulesScreen,
  AddressFiles: AddressFilesScreen,
  Clients: ClientListScreen,
  Users: UserListScreen,
  Company: CompanyScreen,
  Wordings: WordingListScreen,
  Wording: WordingEditorScreen,
  NotFound: NotFoundScreen,
};
