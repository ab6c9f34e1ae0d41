import { expect, it } from 'vitest';

import { moveStop, putRushFirst, setSkipped } from './planChanges';
import { jobAt, kmNorth, planningPhone } from './testing/planningPhone';

const order = (day) => day.titles().map((title) => parseInt(title, 10));

async function plannedDay(jobs, position?) {
  const day = await planningPhone(jobs);
  await day.plan(jobs, position);
  return day;
}

it('orders the stops from where the server stands', async () => {
  const day = await plannedDay([3, 9, 1, 6].map((km) => jobAt(km)));
  expect(order(day)).toEqual([1, 3, 6, 9]);
  await day.reorder(kmNorth(10));
  expect(order(day)).toEqual([9, 6, 3, 1]);
});

it('with no position starts at the first pick, or at the last stop visited', async () => {
  const jobs = [9, 1, 6, 3].map((km) => jobAt(km));
  const day = await plannedDay(jobs, null);
  expect(order(day)).toEqual([9, 6, 3, 1]);
  await day.phone.saveAttempt(jobs[1]);
  await day.reorder(null);
  expect(order(day)).toEqual([3, 6, 9]);
});

it('puts rush stops first when asked, and due ones after them', async () => {
  const day = await plannedDay([
    jobAt(1),
    jobAt(3, { dueDate: '2027-01-04' }),
    jobAt(6),
    jobAt(9, { isRush: true }),
  ]);
  expect(order(day)).toEqual([1, 3, 6, 9]);
  await day.change(putRushFirst);
  expect(order(day)).toEqual([9, 6, 3, 1]);
  await day.reorder(kmNorth(0), 'urgentFirst');
  expect(order(day)).toEqual([9, 3, 1, 6]);
});

it('moves a stop whole, and puts a skipped one back where it was', async () => {
  const day = await plannedDay([1, 3, 3, 6, 9].map((km) => jobAt(km)));
  const [first, second] = day.view.ahead;
  await day.change((plan) => setSkipped(plan, first, true));
  await day.change((plan, workload) => moveStop(plan, workload, second.id, 2));
  expect([order(day), day.titles('skipped')]).toEqual([
    [6, 9, 3],
    ['1 Elm St'],
  ]);
  await day.change((plan) => setSkipped(plan, first, false));
  expect(order(day)).toEqual([1, 6, 9, 3]);
});

it('fits new jobs in, behind the stop that the server is driving to', async () => {
  const jobs = [3, 6, 20, 9, 1, 6].map((km) => jobAt(km));
  const day = await planningPhone(jobs);
  await day.plan(jobs.slice(0, 3));
  await day.add(jobs.slice(3));
  expect(order(day)).toEqual([3, 1, 6, 9, 20]);
  expect(day.view.ahead[2].waiting).toHaveLength(2);
});
