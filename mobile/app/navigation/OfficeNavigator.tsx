import { useMemo, useState } from 'react';

import type { LinkingOptions } from '@react-navigation/native';

import { officeScreens } from '@/app/office/screens';
import type { Routes, Screens } from '@/app/routes';
import type { Shown } from '@/lib/office/places';

import { DeskFrame } from './DeskFrame';
import { ScreenStack } from './ScreenStack';
import { fieldScreens } from './fieldScreens';
import { linkOfScreens, screensOfLink } from './links';
import { officeRouter } from './officeRouter';
import { tabTitle } from './tabTitle';
import type { OpenedLink } from './useOpenedLink';

const SCREENS: Screens = { ...fieldScreens, ...officeScreens };

const stateOfLink = (link: string | null) => ({ routes: screensOfLink(link) });

/** A coordinator's screens. In a browser each has a URL. */
export function OfficeNavigator({ link, isSharedHistory }: OpenedLink) {
  const [initialState] = useState(() => stateOfLink(link));
  const linking = useMemo(
    (): LinkingOptions<Routes> => ({
      prefixes: [],
      getPathFromState: ({ history, routes }) =>
        linkOfScreens((history ?? routes) as Shown[]),
      // Asked only about entries of the history that are older than this sign-in.
      getStateFromPath: (path) => stateOfLink(isSharedHistory ? null : path),
    }),
    [isSharedHistory]
  );
  return (
    <ScreenStack
      screens={SCREENS}
      animation="slide_from_right"
      initialState={initialState}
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
