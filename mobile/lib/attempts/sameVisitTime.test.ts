import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  JOSE,
  bodiesOn,
  chooseReason,
  openAtDoor,
  openDoor,
} from './testing/openDoor';

const DAY_MS = 86_400_000;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2027, 0, 4, 18) });
});
afterEach(() => vi.useRealTimers());

it('flags an edited time on each job', async () => {
  const form = await openDoor({ jobs: [JOSE] });
  await chooseReason(form);
  form.controller.setLocalTime('2027-01-03T09:00');
  await form.controller.save();
  const { attemptedAt } = form.saved;
  expect(bodiesOn(form.phone, JOSE)).toMatchObject([
    { attemptedAt, flags: ['staleFix', 'timeEdited'] },
  ]);
});

it('keeps the door’s place and time on a copy that is finished the next day', async () => {
  const form = await openDoor({ jobs: [JOSE] });
  await form.setValue('outcome', 'posted');
  await form.controller.save();

  vi.setSystemTime(Date.now() + DAY_MS);
  const copy = openAtDoor(form.phone, JOSE);
  copy.standAt(9000);
  copy.controller.takeSuggestion();
  await copy.controller.save();
  const { attemptedAt, lat, fixAt } = form.saved;
  expect(copy.saved).toMatchObject({ attemptedAt, lat, fixAt, flags: [] });
});
