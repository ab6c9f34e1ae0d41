import { expect, it } from 'vitest';

import { SERVER } from '@/testing/fixtures';

import '@/translation';

import { lastCallOf } from './lastCall';
import { moveOpenJobs } from './moveOpenJobs';

const NOW = Date.parse('2027-01-11T15:00Z');

it.each([
  [{ lastCallAt: '2027-01-11T14:55Z' }, 'Just now', false],
  [{ lastCallAt: '2027-01-11T15:20Z' }, 'Just now', false],
  [{ lastCallAt: '2027-01-11T14:25Z' }, '35 minutes ago', false],
  [{ lastCallAt: '2027-01-09T15:01Z' }, '1 day ago', false],
  [{ lastCallAt: '2027-01-09T15:00Z' }, 'Silent for 2 days', true],
  [{ lastCallAt: '2027-01-01T15:00Z', active: false }, '10 days ago', false],
  [
    { lastCallAt: '2027-01-01T15:00Z', role: 'coordinator' },
    '10 days ago',
    false,
  ],
  [
    { lastCallAt: '2027-01-01T15:00Z', active: false, openJobs: 1 },
    'Silent for 10 days',
    true,
  ],
  [{ lastCallAt: null }, 'None on record', false],
  [{ lastCallAt: null, openJobs: 1 }, 'No call on record', true],
])('words the last call of %j', (change, text, isSilent) => {
  const user = { ...SERVER, active: true, openJobs: 0, ...change };
  expect(lastCallOf(user, NOW)).toEqual({ text, isSilent });
});

it('moves jobs in turns, and finishes after a failure', async () => {
  const owners = new Map(Array.from({ length: 2300 }, (_, id) => [id, 'sam']));
  const sizes = [];
  const calls = {
    async listJobIds({ assignedUserId }) {
      const ids = [...owners.keys()].filter(
        (id) => owners.get(id) === assignedUserId
      );
      return { ids: ids.slice(0, 1000), total: ids.length };
    },
    async changeJobs({ ids, change }) {
      if (sizes.push(ids.length) === 2) throw new Error('Offline');
      for (const id of ids) owners.set(id, change.assignedUserId);
      return { changed: ids.length };
    },
  };
  await expect(moveOpenJobs(calls, 'sam', null)).rejects.toThrow('Offline');
  expect(await moveOpenJobs(calls, 'sam', null)).toBe(1300);
  expect(await moveOpenJobs(calls, 'sam', null)).toBe(0);
  expect(sizes).toEqual([1000, 1000, 1000, 300]);
  expect(new Set(owners.values())).toEqual(new Set([null]));
});
