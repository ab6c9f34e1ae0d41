import { expect, it } from 'vitest';

import { COORDINATOR, OTHER_SERVER, SERVER } from '@/testing/fixtures';

import '@/translation';

import { assigneeOptions } from './people';
import { toNewUser, toUserChange, userValuesOf } from './userForm';

const gone = { ...SERVER, id: 'gone', name: 'Al Gone', active: false };
const labels = (users, holderId) =>
  assigneeOptions(users, holderId).map(({ label }) => label);

it('offers active servers, then coordinators', () => {
  expect(labels([gone, COORDINATOR, OTHER_SERVER, SERVER])).toEqual([
    'Dana Reyes',
    'Sam Okafor',
    'Lee Tran (coordinator)',
  ]);
});

it('still offers the deactivated server who holds the job', () => {
  expect(labels([gone, SERVER], gone.id)).toEqual([
    'Dana Reyes',
    'Al Gone (deactivated)',
  ]);
});

it('tells namesakes apart by email', () => {
  expect(labels([SERVER, { ...OTHER_SERVER, name: SERVER.name }])).toEqual([
    'Dana Reyes, dana@example.com',
    'Dana Reyes, sam@example.com',
  ]);
});

it('tidies a new user, but never the password', () => {
  const typed = { name: ' Jo ', email: ' Jo@Example.com', role: 'server' };
  expect(toNewUser({ ...typed, password: ' two words ' })).toEqual({
    name: 'Jo',
    email: 'jo@example.com',
    role: 'server',
    password: ' two words ',
  });
});

it('sends only the details that changed', () => {
  const values = { ...userValuesOf(SERVER), name: 'Dana Reyes-Li' };
  expect(toUserChange(values, SERVER)).toEqual({
    name: 'Dana Reyes-Li',
    from: { name: 'Dana Reyes' },
  });
});
