import RuleEditorScreen from '@/app/rules/RuleEditorScreen';
import RuleListScreen from '@/app/rules/RuleListScreen';

import ClientListScreen from './ClientListScreen';
import IncomingScreen from './IncomingScreen';
import JobEditorScreen from './JobEditorScreen';
import UserListScreen from './UserListScreen';

/** The navigator shows these to coordinators only. */
export const officeScreens = {
  JobEditor: JobEditorScreen,
  Incoming: IncomingScreen,
  Rules: RuleListScreen,
  RuleEditor: RuleEditorScreen,
  Clients: ClientListScreen,
  Users: UserListScreen,
};
