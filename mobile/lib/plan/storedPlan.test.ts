import { describe, expect, it } from 'vitest';

import { isUnderWay } from '@/lib/session/planStore';
import { SERVER } from '@/testing/fixtures';

import { emptyPlan } from './planChanges';
import { jobAt, planningPhone } from './testing/planningPhone';

const [near, far] = [jobAt(1), jobAt(5)];

describe('the stored plan', () => {
  const storedPlan = ({ phone }) =>
    [...phone.device.keyValue.values]
      .filter(([key]) => key.startsWith(`downloads/${SERVER.id}/plan`))
      .join();

  it('holds no position, and goes at sign-out', async () => {
    const day = await planningPhone([near]);
    await day.plan();
    expect(storedPlan(day)).toContain(near.id);
    expect(storedPlan(day)).not.toMatch(/"lat"|29\.|-95/);
    await day.phone.auth.signOut();
    expect(storedPlan(day)).toBe('');
  });

  it('outlasts midnight, and ends at 4 the next morning', () => {
    const at = (day, hour, minute = 0) =>
      new Date(2027, 0, day, hour, minute).getTime();
    const plan = emptyPlan(at(4, 21));
    const moments = [at(3, 23), at(5, 0, 30), at(5, 3, 59), at(5, 4)];
    expect(moments.map((now) => isUnderWay(plan, now))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('stays in use when it cannot be written, and says so until it can', async () => {
    const day = await planningPhone([near, far]);
    const { keyValue } = day.phone.device;
    const { hasWriteFailed } = day.phone.userStore.plan;
    const { set } = keyValue;
    keyValue.set = () => Promise.reject(new Error('The disk is full'));
    await day.plan([near]);
    expect([day.titles(), hasWriteFailed.get()]).toEqual([['1 Elm St'], true]);
    keyValue.set = set;
    await day.add([far]);
    expect(hasWriteFailed.get()).toBe(false);
  });
});
