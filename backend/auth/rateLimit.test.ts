import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { sha256Of } from '../sha256';
import { startTestBackend } from '../testing';
import { PASSWORD, createCaller, setUpOffice } from '../testing/office';
import { bundleProgram } from '../testing/process';
import { GuessCounts } from './guessCounts';

const backend = await startTestBackend({ env: { TRUST_PROXY: 'true' } });
afterAll(backend.close);
const { office, addSignedInUser } = await setUpOffice(backend.url);

const NEW_PASSWORD = 'a password after the reset';
const times = (length, make) =>
  Promise.all(Array.from({ length }, (_, n) => make(n)));
const stranger = () => ({ email: `${randomUUID()}@example.com` });
const count = (statuses, wanted) =>
  statuses.filter((status) => status === wanted).length;

async function login(from, { email }, password = 'wrong', more = {}) {
  const { status } = await createCaller(backend.url).post(
    '/auth/login',
    { email, password, ...more },
    { 'x-forwarded-for': from }
  );
  return status;
}

describe('a locked-out user', () => {
  async function lockOut(from) {
    const user = await addSignedInUser();
    await times(10, () => login(from, user));
    expect(await login(from, user, PASSWORD)).toBe(429);
    return user;
  }

  it("gets in at once after a coordinator's reset, and after no other change", async () => {
    const from = '198.51.100.1';
    const user = await lockOut(from);
    await office.put(`/users/${user.id}`, { name: 'Renamed', active: true });
    expect(await login(from, user, PASSWORD)).toBe(429);

    await office.put(`/users/${user.id}`, { password: NEW_PASSWORD });
    expect(await login(from, user, NEW_PASSWORD)).toBe(200);
    expect(count(await times(12, () => login(from, user)), 401)).toBe(10);
  });

  it('gets in at once after a reset by another process', async () => {
    const from = '198.51.100.2';
    const psf = await bundleProgram();
    onTestFinished(psf.remove);
    const user = await lockOut(from);
    const args = ['user', 'password', user.email, '--password-stdin'];
    await psf.run(args, backend.storage.env, NEW_PASSWORD);
    expect(await login(from, user, NEW_PASSWORD)).toBe(200);
  });

  it('gets in after 15 minutes', async () => {
    const from = '198.51.100.3';
    const user = await lockOut(from);
    const now = performance.now.bind(performance);
    const clock = vi.spyOn(performance, 'now');
    onTestFinished(() => clock.mockRestore());
    clock.mockImplementation(() => now() + 15 * 60_000);
    await expect
      .poll(() => login(from, user, PASSWORD), { timeout: 60_000 })
      .toBe(200);
  });
});

describe("after a hundred wrong guesses from the office's address", () => {
  it('colleagues get in, and a wrong password tells no one who has an account', async () => {
    const from = '198.51.100.4';
    const [colleague, guessed] = await times(2, () => addSignedInUser());
    await times(100, () => login(from, stranger()));
    expect(await login(from, colleague, PASSWORD)).toBe(200);
    expect(await login(from, colleague, PASSWORD)).toBe(200);

    expect(await login(from, stranger())).toBe(429);
    expect(await login(from, guessed)).toBe(429);
    expect(await login(from, guessed, PASSWORD)).toBe(429);
  });

  it("someone whose account was among those guessed gets in on their own phone, and on nobody else's", async () => {
    const from = '198.51.100.5';
    const [colleague, ...guessed] = await times(13, () => addSignedInUser());
    await times(100, (n) => login(from, guessed[n % 12]));
    expect(await login(from, colleague, PASSWORD)).toBe(200);

    const loginOnPhoneOf = ({ token }) =>
      login(from, guessed[0], PASSWORD, { replaces: sha256Of(token) });
    expect(await loginOnPhoneOf(colleague)).toBe(429);
    expect(await loginOnPhoneOf(guessed[0])).toBe(200);
  });
});

it('counts wrong current passwords with wrong sign-ins', async () => {
  const from = '198.51.100.6';
  const user = await addSignedInUser();
  await times(6, () => login(from, user));
  const change = { currentPassword: 'wrong', newPassword: NEW_PASSWORD };
  const statuses = await times(6, async () => {
    const headers = { 'x-forwarded-for': from };
    return (await user.post('/auth/password', change, headers)).status;
  });
  expect([count(statuses, 422), count(statuses, 429)]).toEqual([4, 2]);
});

it.each([
  ['203.0.113.1:PORT', '203.0.113.2:PORT'],
  ['[2001:db8:1::7]:PORT', '[2001:db8:2::7]:PORT'],
  ['2001:db8:3::7:PORT', '2001:db8:4::7:PORT'],
  ['[2001:db8:5::SERIAL]', '[2001:db8:6::SERIAL]'],
  ['[::ffff:203.0.113.3]:PORT', '[::ffff:203.0.113.4]:PORT'],
  ['203.0.113.5:PORT, 10.0.0.1:PORT', '203.0.113.6:PORT, 10.0.0.1:PORT'],
  ['192.0.2.SERIAL, 203.0.113.7:PORT', '192.0.2.SERIAL, 203.0.113.8:PORT'],
  ['_hiddenSERIAL', '203.0.113.9'],
])('takes %s for one client, and %s for another', async (one, another) => {
  const user = await addSignedInUser();
  const header = (pattern, n) =>
    pattern.replaceAll('PORT', 50_000 + n).replace('SERIAL', n + 1);
  const statuses = await times(12, (n) => login(header(one, n), user));
  expect([count(statuses, 401), count(statuses, 429)]).toEqual([10, 2]);
  expect(await login(header(another, 0), user, PASSWORD)).toBe(200);
});

describe('whatever one address guesses', () => {
  const guessAt = (n, accountCount) => ({
    target: String(n),
    hasAccount: n < accountCount,
    hasSession: false,
  });
  const attacks = fc
    .integer({ min: 0, max: 300 })
    .chain((max) => fc.array(fc.nat(max), { maxLength: 1000, size: 'max' }));

  function attack(emails, accountCount) {
    const counts = new GuessCounts();
    const checked = Array(accountCount).fill(0);
    for (const n of emails) {
      const guess = guessAt(n, accountCount);
      if (!counts.allows(guess)) continue;
      counts.add(guess, 1);
      if (guess.hasAccount) checked[n] += 1;
    }
    return { counts, checked };
  }

  it('at most 10 are checked for one account, and 100 for all', () => {
    fc.assert(
      fc.property(attacks, fc.nat(300), (emails, accountCount) => {
        const { checked } = attack(emails, accountCount);
        expect(Math.max(0, ...checked)).toBeLessThanOrEqual(10);
        expect(checked.reduce((a, b) => a + b, 0)).toBeLessThanOrEqual(100);
      }),
      { seed: 1 }
    );
  });

  it('a list of leaked emails is tried no further than its 500th', () => {
    const strangers = Array.from({ length: 499 }, (_, n) => n + 2);
    expect(attack([...strangers, 0, 1], 2).checked).toEqual([1, 0]);
  });

  it('in a company of 50, anyone who was not guessed at has a try', () => {
    fc.assert(
      fc.property(attacks, (emails) => {
        const { counts } = attack(emails.filter(Boolean), 50);
        expect(counts.allows(guessAt(0, 50))).toBe(true);
      }),
      { seed: 1 }
    );
  });
});
