import type { ComponentType } from 'react';

import { useColorScheme } from 'react-native';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTranslation } from 'react-i18next';

import { SkipDialog } from '@/components/sync/SkipDialog';
import { useRoleNotice } from '@/components/sync/useRoleNotice';
import { showConfirmation } from '@/components/ui/toast';
import { usePalette } from '@/hooks/usePalette';
import { useUnsavedFormsWarning } from '@/lib/hooks/office/useUnsavedForms';
import { useSharedFileSweep } from '@/lib/hooks/proofs/useSharing';
import { useOnPasswordChanged } from '@/lib/hooks/useOnPasswordChanged';
import { useSession } from '@/lib/hooks/useSession';

import NewAttemptScreen from './attempts/NewAttemptScreen';
import SignInScreen from './auth/SignInScreen';
import AttemptHistoryScreen from './history/AttemptHistoryScreen';
import AttemptRecordScreen from './history/AttemptRecordScreen';
import CorrectAttemptScreen from './history/CorrectAttemptScreen';
import PhotoHistoryScreen from './history/PhotoHistoryScreen';
import AwaitedProofsScreen from './jobs/AwaitedProofsScreen';
import JobDetailScreen from './jobs/JobDetailScreen';
import JobListScreen from './jobs/JobListScreen';
import MailingsScreen from './jobs/MailingsScreen';
import RecordMailingScreen from './jobs/RecordMailingScreen';
import TimelineScreen from './jobs/TimelineScreen';
import { officeScreens } from './office/screens';
import EarlierProofScreen from './proofs/EarlierProofScreen';
import ProofListScreen from './proofs/ProofListScreen';
import ProofScreen from './proofs/ProofScreen';
import SignProofScreen from './proofs/SignProofScreen';
import type { Routes, ScreenProps } from './routes';
import ChangePasswordScreen from './settings/ChangePasswordScreen';
import SettingsScreen from './settings/SettingsScreen';
import SignerProfileScreen from './settings/SignerProfileScreen';
import { stackOptions } from './stackOptions';
import SyncProgressScreen from './sync/SyncProgressScreen';
import UnsentScreen from './sync/UnsentScreen';

type Screens = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };

const SERVER_SCREENS: Screens = {
  JobList: JobListScreen,
  AwaitedProofs: AwaitedProofsScreen,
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

/** Only these exist in each state, and the first is where it opens. */
const SCREENS = {
  signedOut: { SignIn: SignInScreen },
  loginSync: { SyncProgress: SyncProgressScreen },
  server: SERVER_SCREENS,
  coordinator: { ...SERVER_SCREENS, ...officeScreens },
} satisfies Record<string, Screens>;

// Gives a browser's Back button the stack, and keeps case data out of its
// history. No link opens a screen: every launch goes through Sign-in.
const LINKING = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator() {
  const { t } = useTranslation();
  const { phase, user } = useSession();
  useUnsavedFormsWarning();
  useRoleNotice(user);
  useSharedFileSweep(user?.id);
  useOnPasswordChanged(() => showConfirmation(t('settings.password.changed')));
  const palette = usePalette();
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const screens = SCREENS[phase === 'ready' ? (user?.role ?? 'server') : phase];

  return (
    <>
      <NavigationContainer
        // A browser's history must not bring back the last user's screens.
        key={user?.id}
        theme={{
          ...base,
          colors: { ...base.colors, background: palette.page },
        }}
        linking={LINKING}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Stack.Navigator
          screenLayout={stackOptions.screenLayout}
          screenOptions={{
            presentation: stackOptions.presentation,
            headerShown: false,
            animation: phase === 'ready' ? 'slide_from_right' : 'fade',
          }}
        >
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={component as ComponentType}
              options={name === 'JobList' ? { animation: 'fade' } : undefined}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <SkipDialog />
    </>
  );
}
