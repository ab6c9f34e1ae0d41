/* eslint-disable @typescript-eslint/no-require-imports */
// The bundle holds the plan's code, and evaluates it only when a screen opens.
import type { ScreenProps } from '@/app/routes';

import type * as Screens from './PlanScreens';

const load = () => require('./PlanScreens') as typeof Screens;

export function Plan() {
  const { PlanScreen } = load();
  return <PlanScreen />;
}

export function AddToPlan(props: ScreenProps<'AddToPlan'>) {
  const { AddToPlanScreen } = load();
  return <AddToPlanScreen {...props} />;
}
