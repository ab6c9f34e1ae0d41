import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { sha256Of } from '../sha256';
import { startTestBackend } from '../testing';
import {
  PASSWORD,
  createCaller,
  setUpOffice,
  signInAt,
} from '../testing/office';

const backend = await startTestBackend({ env: { TRUST_PROXY: 'true' } });
afterAll(backend.close);
const { office, addSignedInUser } = await setUpOffice(backend.url);

const DAY_MS = 86_400_000;
const login = (email, password, from = '198.51.100.1') =>
  createCaller(backend.url).post(
    '/auth/login',
    { email, password },
    { 'x-forwarded-for': from }
  );
const sessionState = async (caller) =>
  (await caller.get('/auth/me')).body.code ?? 'active';

describe('signing in', () => {
  it('takes an email as typed, and a password from any keyboard', async () => {
    const user = { name: 'Zoë', role: 'server', password: 'caf\u00e9 au lait' };
    await office.post('/users', { ...user, email: 'Zoe@Example.com' });
    const { body } = await login(' ZOE@example.com ', 'cafe\u0301 au lait');
    expect(body.user).toEqual({
      id: expect.any(String),
      email: 'zoe@example.com',
      name: 'Zoë',
      role: 'server',
      active: true,
    });
  });

  it('answers a wrong password and an unknown email alike', async () => {
    const wrong = await login((await addSignedInUser()).email, 'wrong');
    const unknown = await login('nobody@example.com', 'wrong');
    expect([wrong.status, wrong.body.code]).toEqual([401, 'wrongCredentials']);
    expect(unknown.body).toEqual(wrong.body);
  });

  it('keeps neither token nor password', async () => {
    const { token } = await addSignedInUser();
    const stored = JSON.stringify([
      await backend.db.selectFrom('sessions').selectAll().execute(),
      await backend.db.selectFrom('users').selectAll().execute(),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(PASSWORD);
    expect(stored).toContain('$argon2id$');
  });

  it('limits wrong guesses, even sent at once, for their address only', async () => {
    const { email } = await addSignedInUser();
    for (let count = 0; count < 12; count++) {
      expect((await login(email, PASSWORD)).status).toBe(200);
    }
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => login(email.toUpperCase(), 'wrong'))
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const blocked = await login(email, PASSWORD);
    expect([blocked.status, blocked.body.code]).toEqual([429, 'tooManyLogins']);
    expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await login(email, PASSWORD, '198.51.100.2')).status).toBe(200);
  });

  it('limits guesses spread over many accounts', async () => {
    const guess = () =>
      login(`${randomUUID()}@example.com`, 'wrong', '198.51.100.3');
    for (let count = 0; count < 100; count++)
      expect((await guess()).status).toBe(401);
    expect((await guess()).status).toBe(429);
  });
});

describe('a session', () => {
  it('is renewed by use', async () => {
    const user = await addSignedInUser();
    const age = () =>
      backend.db
        .updateTable('sessions')
        .set((eb) => ({ usedAt: eb('usedAt', '-', 29 * DAY_MS) }))
        .where('userId', '=', user.id)
        .execute();
    await age();
    expect(await sessionState(user)).toBe('active');
    await age();
    expect(await sessionState(user)).toBe('active');
    await age();
    await age();
    expect(await sessionState(user)).toBe('sessionEnded');
  });

  it('ends at sign-out, on that phone only', async () => {
    const user = await addSignedInUser();
    const other = await signInAt(backend.url, user.email);
    expect((await user.post('/auth/logout', '')).body).toEqual({ ok: true });
    expect([await sessionState(user), await sessionState(other)]).toEqual([
      'sessionEnded',
      'active',
    ]);
  });

  it("ends by its token's hash, which cannot stand in for the token", async () => {
    const user = await addSignedInUser();
    const other = await signInAt(backend.url, user.email);
    const hash = sha256Of(user.token);
    const holderOfHash = createCaller(backend.url, hash);
    expect(await sessionState(holderOfHash)).toBe('sessionEnded');

    const body = { tokenHashes: [hash, sha256Of('no such token')] };
    const reply = await createCaller(backend.url).post('/auth/revoke', body);
    expect(reply.body).toEqual(body);
    expect([await sessionState(user), await sessionState(other)]).toEqual([
      'sessionEnded',
      'active',
    ]);
  });

  it('ends everywhere when the password changes', async () => {
    const user = await addSignedInUser();
    const change = (currentPassword) =>
      user.post('/auth/password', {
        currentPassword,
        newPassword: 'a newer password',
      });
    const refused = await change('wrong');
    expect(refused.status).toBe(422);
    expect(refused.body.fields).toHaveProperty('currentPassword');

    const { token } = (await change(PASSWORD)).body;
    expect(await sessionState(user)).toBe('sessionEnded');
    expect(await sessionState(createCaller(backend.url, token))).toBe('active');
    expect((await login(user.email, PASSWORD)).status).toBe(401);

    await office.put(`/users/${user.id}`, { password: PASSWORD });
    expect(await sessionState(createCaller(backend.url, token))).toBe(
      'sessionEnded'
    );
  });

  it('ends at deactivation, and does not return with the user', async () => {
    const user = await addSignedInUser();
    await office.put(`/users/${user.id}`, { active: false });
    expect(await sessionState(user)).toBe('deactivated');
    expect((await login(user.email, PASSWORD)).body.code).toBe('deactivated');
    expect((await login(user.email, 'wrong')).body.code).toBe(
      'wrongCredentials'
    );
    await office.put(`/users/${user.id}`, { active: true });
    expect(await sessionState(user)).toBe('sessionEnded');
    expect((await login(user.email, PASSWORD)).status).toBe(200);
  });
});
