import { useMemo } from 'react';

import { useTranslation } from 'react-i18next';

import SignInScreen from '@/app/auth/SignInScreen';
import type { Screens } from '@/app/routes';
import SyncProgressScreen from '@/app/sync/SyncProgressScreen';
import type { AuthState } from '@/lib/auth/authState';

import { ScreenStack } from './ScreenStack';
import { fieldScreens } from './fieldScreens';

const SCREENS: Record<AuthState['phase'], Screens> = {
  signedOut: { SignIn: SignInScreen },
  loginSync: { SyncProgress: SyncProgressScreen },
  ready: fieldScreens,
};

interface FieldNavigatorProps {
  phase: AuthState['phase'];
  /** An office URL, which stays in the address bar while its user signs in. */
  link: string | null;
  onScreen: (name?: string) => void;
}

/** Sign-in, the login sync, and a server's screens. No URL opens one of them. */
export function FieldNavigator({ phase, link, onScreen }: FieldNavigatorProps) {
  const { t } = useTranslation();
  const screens = SCREENS[phase];
  // Gives a browser's Back button the stack, and keeps case data out of its
  // history. An entry that a coordinator left there leads to the first screen.
  const linking = useMemo(
    () => ({
      prefixes: [],
      getPathFromState: () => link ?? '/',
      getStateFromPath: () => ({
        routes: Object.keys(screens)
          .slice(0, 1)
          .map((name) => ({ name })),
      }),
    }),
    [link, screens]
  );
  return (
    <ScreenStack
      screens={screens}
      animation={phase === 'ready' ? 'slide_from_right' : 'fade'}
      linking={linking}
      onStateChange={(state) => onScreen(state?.routes.at(-1)?.name)}
      documentTitle={{ formatter: () => t('common.appName') }}
    />
  );
}
