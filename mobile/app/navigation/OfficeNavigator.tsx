import { useEffect, useMemo, useState } from 'react';

import {
  type LinkingOptions,
  useNavigationContainerRef,
} from '@react-navigation/native';

import { officeScreens } from '@/app/office/screens';
import type { Routes, Screens } from '@/app/routes';
import type { Shown } from '@/lib/office/places';
import { keptTrail } from '@/lib/services/linking/keptTrail';
import { restoreLinkAfterBack } from '@/lib/services/linking/restoreLink';

import { DeskFrame } from './DeskFrame';
import { ScreenStack } from './ScreenStack';
import { fieldScreens } from './fieldScreens';
import {
  linkOfScreens,
  linksOfTrail,
  screensAtLaunch,
  screensOfLink,
} from './links';
import { officeRouter, trailOf } from './officeRouter';
import { tabTitle } from './tabTitle';
import type { OpenedLink } from './useOpenedLink';

const SCREENS: Screens = { ...fieldScreens, ...officeScreens };

interface OfficeNavigatorProps extends OpenedLink {
  userId: string;
  onScreen: (name?: string) => void;
}

/** A coordinator's screens. In a browser each has a URL. */
export function OfficeNavigator({
  userId,
  link,
  isSharedHistory,
  onScreen,
}: OfficeNavigatorProps) {
  const [initialState] = useState(() => ({
    routes: screensAtLaunch(link, keptTrail.read(userId)),
  }));
  const linking = useMemo(
    (): LinkingOptions<Routes> => ({
      prefixes: [],
      getPathFromState: (state) =>
        linkOfScreens(trailOf<readonly Shown[]>(state)),
      // Asked only about entries of the history that are older than this sign-in.
      getStateFromPath: (path) => ({
        routes: screensOfLink(isSharedHistory ? null : path),
      }),
    }),
    [isSharedHistory]
  );
  const container = useNavigationContainerRef<Routes>();
  useEffect(
    () =>
      restoreLinkAfterBack(() => {
        const state = container.getRootState();
        return state && linkOfScreens(trailOf<readonly Shown[]>(state));
      }),
    [container]
  );
  return (
    <ScreenStack
      ref={container}
      screens={SCREENS}
      animation="slide_from_right"
      initialState={initialState}
      onStateChange={(state) => {
        if (state) keptTrail.write(userId, linksOfTrail(trailOf(state)));
        onScreen(state?.routes.at(-1)?.name);
      }}
      linking={linking}
      documentTitle={{ formatter: (_options, route) => tabTitle(route) }}
      router={officeRouter}
      layout={({ state, navigation, children }) => (
        <DeskFrame
          state={state}
          navigation={navigation}
        >
          {children}
        </DeskFrame>
      )}
    />
  );
}
