import { createContext, use } from 'react';

import { NavigationRouteContext } from '@react-navigation/native';

/** True beside the sidebar, where the kit is sized for a pointer. */
export const DeskContext = createContext(false);

/** The key of the route that the sidebar opened, if it opened one. */
export const PlaceContext = createContext<string | undefined>(undefined);

export const useIsAtDesk = () => use(DeskContext);

/** Whether this screen is one of the sidebar's own, which need no Back button. */
export function useIsPlace() {
  const key = use(PlaceContext);
  return key !== undefined && key === use(NavigationRouteContext)?.key;
}
