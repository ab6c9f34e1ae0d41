import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

import type { Shown } from '@/lib/office/places';

type State = StackNavigationState<ParamListBase>;

const OPEN_PLACE = 'OPEN_PLACE';

/** Opens a screen, and closes every other. Back still leads to them. */
export const openPlace = ({ name, params }: Shown) => ({
  type: OPEN_PLACE,
  payload: { name, params },
});

/** Every screen that Back leads through, mounted or not, and the present one. */
export const trailOf = <Routes>(state: { routes: Routes; history?: unknown }) =>
  (state.history as Routes | undefined) ?? state.routes;

function mountFrom(whole: State, first: number): State {
  const routes = whole.routes.slice(Math.min(first, whole.routes.length - 1));
  return { ...whole, history: whole.routes, routes, index: routes.length - 1 };
}

/**
 * A stack whose lower part is not mounted. `history` holds the whole stack, which
 * the browser's history follows, and `routes` only what lies above the last place.
 * So a place that is left stops polling, and its forms get to ask first.
 */
export const officeRouter = <Action extends NavigationAction>(
  stack: Router<State, Action>
): Partial<Router<State, Action>> => ({
  getRehydratedState(partial, options) {
    const state = stack.getRehydratedState(partial, options);
    return state === partial ? state : mountFrom(state, Infinity);
  },

  getStateForAction(state, action, options) {
    if (action.type === 'RESET') {
      return stack.getStateForAction(state, action, options);
    }
    const isOpenPlace = action.type === OPEN_PLACE;
    const trail = trailOf(state);
    const whole = { ...state, routes: trail, index: trail.length - 1 };
    const next = stack.getStateForAction(
      whole,
      isOpenPlace ? { ...action, type: 'PUSH' } : action,
      options
    );
    if (next === whole) return state;
    if (next?.stale !== false) return next;
    const closedCount = trail.length - state.routes.length;
    return mountFrom(next, isOpenPlace ? Infinity : closedCount);
  },
});
