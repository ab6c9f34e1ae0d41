import { expect, it } from 'vitest';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { signInAt } from '../testing/office';
import { PROFILE } from '../testing/proofInputs';

const { backend, office, addSignedInUser } = await startJobOffice();

const save = (user, profile, caller = user) =>
  caller.put(`/users/${user.id}`, { profile });

it('stores a profile as people type it, and keeps what a change leaves out', async () => {
  const user = await addSignedInUser();
  await save(user, {
    address: ' 48 Pecan Ln,\r\n\nKaty,  TX 77450 ',
    dateOfBirth: '1988-04-17',
    licenses: [{ state: 'calif.', number: ' 77  81 ', county: 'los angeles' }],
  });
  await office.put(`/users/${user.id}`, { name: 'Samuel' });
  await save(user, { dateOfBirth: null }, office);
  expect((await user.get(`/users/${user.id}`)).body.profile).toMatchObject({
    address: '48 Pecan Ln, Katy, TX 77450',
    dateOfBirth: null,
    licenses: [
      {
        state: 'CA',
        number: '77 81',
        county: 'Los Angeles County',
        expires: null,
      },
    ],
  });
});

it('is in no reply that a phone stores, and in no list', async () => {
  const user = await addSignedInUser();
  await save(user, PROFILE);
  const replies = [
    await signInAt(backend.url, user.email),
    (await user.get('/auth/me')).body,
    (await user.get('/jobs?assigned=me')).body,
    (await office.get('/users')).body,
  ];
  expect(JSON.stringify(replies)).not.toMatch(/1988-04-17|Pecan/);
});

it('lets a server change nothing else of their account', async () => {
  const user = await addSignedInUser();
  const path = `/users/${user.id}`;
  const { body: stored } = await user.get(path);
  for (const change of [
    { role: 'coordinator' },
    { name: 'Other' },
    { password: 'a new long password' },
  ]) {
    expect((await user.put(path, { ...change, profile: PROFILE })).status).toBe(
      403
    );
  }
  expect((await user.get(path)).body).toEqual(stored);
  expect((await user.put(path, { ...stored, profile: PROFILE })).status).toBe(
    200
  );
});

it('refuses an edit of an old copy, but not a repeat', async () => {
  const user = await addSignedInUser();
  const { updatedAt } = (await user.get(`/users/${user.id}`)).body.profile;
  const edit = { ...PROFILE, updatedAt };
  expect([
    (await save(user, edit)).status,
    (await save(user, edit)).status,
  ]).toEqual([200, 200]);
  expect(
    (await save(user, { licenses: [], updatedAt }, office)).body.code
  ).toBe('stale');
});

it.each([
  [{ dateOfBirth: '2999-01-01' }, 'profile.dateOfBirth'],
  [{ dateOfBirth: '1988-02-30' }, 'profile.dateOfBirth'],
  [{ licenses: [{ state: 'ZZ', number: '1' }] }, 'profile.licenses[0].state'],
  [{ licenses: [{ state: 'TX', number: ' ' }] }, 'profile.licenses[0].number'],
  [
    { licenses: [{ state: 'TX', number: '1', county: 'Cook' }] },
    'profile.licenses[0].county',
  ],
])('names the fault in a profile (%#)', async (profile, field) => {
  expect(faultsOf(await save(office, profile))).toEqual([422, field]);
});
