import { expect, it } from 'vitest';

import '@/translation';

import { bulkChangeOf, closedAmong, confirmationOf } from './bulkActions';
import { paramsForServer } from './listFilter';

const open = { id: 'a', status: 'open' } as const;
const served = { id: 'b', status: 'served' } as const;
const unseen = { id: 'c', status: undefined };
const values = { dueDate: '', reason: ' Settled ' };

const cancel = (selected, sent = selected) =>
  bulkChangeOf({ kind: 'cancel' }, { selected, sent }, values);

it('says what status was seen only if every selected job showed it', () => {
  expect(cancel([open])).toEqual({
    ids: ['a'],
    change: { status: 'cancelled', from: 'open', reason: 'Settled' },
  });
  expect(cancel([open, served]).change.from).toBeUndefined();
  expect(cancel([unseen, open]).change.from).toBeUndefined();
  expect(cancel([open, served], [served]).change.from).toBeUndefined();
});

it('leaves closed jobs out of a change of work, unless all are closed', () => {
  const all = [open, served, unseen];
  expect(closedAmong({ kind: 'rush' }, all)).toEqual([served, unseen]);
  expect(closedAmong({ kind: 'rush' }, [served, unseen])).toEqual([]);
  expect(closedAmong({ kind: 'reopen' }, all)).toEqual([]);
});

it.each([
  [1000, 0, '1,000 jobs marked as rush.'],
  [1, 2, '1 job marked as rush. 2 jobs needed no change.'],
  [0, 1, '1 job needed no change.'],
])('confirms %i changed and %i unchanged', (changed, unchanged, text) => {
  const result = { changed, unchanged };
  expect(confirmationOf({ kind: 'rush' }, result, values)).toBe(text);
});

it('leaves the queue of unassigned jobs when a server is chosen, and no other', () => {
  expect(paramsForServer({ queue: 'unassigned' }, 'sam')).toEqual({
    assignedUserId: 'sam',
  });
  expect(paramsForServer({ queue: 'overdue' }, 'sam').queue).toBe('overdue');
});
