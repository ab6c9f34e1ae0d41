import { use } from 'react';

import { NavigationRouteContext } from '@react-navigation/native';

/** Whether the screen was opened to fill in this field, by its route's `focus`. */
export function useIsStartingField(name: string) {
  const params = use(NavigationRouteContext)?.params ?? {};
  return 'focus' in params && params.focus === name;
}
