import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';

import { officeRouter, openPlace, trailOf } from './officeRouter';

const OPTIONS = {
  routeNames: ['JobList', 'JobDetail', 'Timeline', 'Users'],
  routeParamList: {},
  routeGetIdList: {},
};
const router = officeRouter(StackRouter({}));
const start = (...routes) => router.getRehydratedState({ routes }, OPTIONS);
const after = (state, ...actions) =>
  actions.reduce(
    (last, action) => router.getStateForAction(last, action, OPTIONS),
    state
  );
const names = (routes) => routes.map(({ name }) => name);
const overdue = { name: 'JobList', params: { queue: 'overdue' } };

it('keeps a list mounted under its job, and neither under another place', () => {
  const onJob = after(start(overdue), StackActions.push('JobDetail'));
  expect(names(onJob.routes)).toEqual(['JobList', 'JobDetail']);

  const onUsers = after(onJob, openPlace({ name: 'Users' }));
  expect(names(onUsers.routes)).toEqual(['Users']);
  expect(names(trailOf(onUsers))).toEqual(['JobList', 'JobDetail', 'Users']);
});

it('goes back to a closed list with its key and its last filters', () => {
  const filtered = after(
    start(overdue),
    CommonActions.setParams({ sort: 'client' })
  );
  const back = after(
    filtered,
    openPlace({ name: 'Users' }),
    CommonActions.goBack()
  );
  expect(back.routes).toEqual(filtered.routes);
  expect(back.routes[0].params).toEqual({ queue: 'overdue', sort: 'client' });
  expect(after(back, CommonActions.goBack())).toBeNull();
});

it('mounts only the page of a link, and its parents when they are reached', () => {
  const linked = start(overdue, { name: 'JobDetail' }, { name: 'Timeline' });
  expect(names(linked.routes)).toEqual(['Timeline']);
  expect(names(after(linked, CommonActions.goBack()).routes)).toEqual([
    'JobDetail',
  ]);
  expect(names(trailOf(after(linked, StackActions.popTo('JobList'))))).toEqual([
    'JobList',
  ]);
});
