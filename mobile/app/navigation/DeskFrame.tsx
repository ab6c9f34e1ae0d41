import { type ReactNode, useRef } from 'react';

import { View } from 'react-native';

import type {
  NavigationAction,
  ParamListBase,
  StackNavigationState,
} from '@react-navigation/native';

import { Sidebar } from '@/components/sidebar/Sidebar';
import { DeskContext, PlaceContext } from '@/components/ui/desk';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import { type Place, placeOf } from '@/lib/office/places';

import { linkOfScreens } from './links';
import { openPlace, trailOf } from './officeRouter';

interface DeskFrameProps {
  state: StackNavigationState<ParamListBase>;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** The sidebar beside the screens. They stay mounted as it comes and goes. */
export function DeskFrame({ state, navigation, children }: DeskFrameProps) {
  const isDesk = useIsDesk();
  const page = useRef<View>(null);
  const [first] = state.routes;
  const placeKey = isDesk && first && placeOf(first) ? first.key : undefined;
  // A job's page belongs to the list that it was opened from.
  const current = trailOf(state).map(placeOf).findLast(Boolean);

  const open = ({ target }: Place) => {
    const isOpen =
      state.routes.length === 1 &&
      first?.name === target.name &&
      linkOfScreens(state.routes) === linkOfScreens([target]);
    if (!isOpen) navigation.dispatch(openPlace(target));
  };

  return (
    <DeskContext value={isDesk}>
      <PlaceContext value={placeKey}>
        <View className="flex-1 flex-row">
          {isDesk && (
            <Sidebar
              current={current}
              onOpen={open}
              onSkip={() => page.current?.focus()}
            />
          )}
          <View
            ref={page}
            tabIndex={-1}
            className="flex-1 web:outline-none"
          >
            {children}
          </View>
        </View>
      </PlaceContext>
    </DeskContext>
  );
}
