import { expect, it } from 'vitest';

import { wordingSchema } from '@psf/core';

import { faultsOf } from '../testing/jobOffice';
import { startProofOffice } from '../testing/proofOffice';

const { office, list, addServer, addServed, detailOf, sign, textOf, proofOf } =
  await startProofOffice();

const change = (code: string, body: object) =>
  office.put(`/wordings/${code}`, body);
const wordingOf = async (code: string) =>
  wordingSchema.validateSync(
    (await list('/wordings')).find((it) => it.jurisdiction === code)
  );

it('prints the office’s closing as text, and puts the standard back', async () => {
  const signer = await addServer({ address: '1 {year} Way' });
  const { job } = await addServed({}, {}, signer);
  const standard = await wordingOf('TX');
  await change('TX', {
    closing:
      'I, {name} of {address}, say <b>so</b> {{7*7}} ${x} $& {nmae} {constructor} in {county}.',
    hasNotaryBlock: true,
  });
  const signed = await sign(job, 'service', signer);
  const text = await textOf(signed);
  expect(text).toContain(
    'I, Sam Server of 1 {year} Way, say <b>so</b> {{7*7}} ${x} $& {nmae} {constructor} in Harris County.'
  );
  expect(text).toContain('Notary public');

  const { body } = await change('TX', { closing: null });
  expect(body).toMatchObject({
    closing: standard.closing,
    hasNotaryBlock: true,
  });
  await change('TX', { hasNotaryBlock: null });
  expect(await textOf(signed)).toBe(text);
  expect((await proofOf(job, 'service', signer)).state).toBe('signed');
});

it('has other states follow the general wording until they get their own', async () => {
  await change('general', { closing: 'Sworn by {name}, born {dateOfBirth}.' });
  await change('OH', { hasNotaryBlock: false });
  expect(await wordingOf('OH')).toMatchObject({
    closing: 'Sworn by {name}, born {dateOfBirth}.',
    hasNotaryBlock: false,
    law: null,
  });
  expect((await wordingOf('NV')).hasNotaryBlock).toBe(true);
  expect((await wordingOf('federal')).closing).toMatch(/^I declare/);

  const signer = await addServer({ dateOfBirth: null });
  const { job } = await addServed({ jurisdiction: 'OH' }, {}, signer);
  const { missing } = await detailOf(job, 'service', signer);
  expect(missing.map(({ field }) => field)).toEqual(['dateOfBirth']);
});

it('refuses an edit of an old copy, but not a repeat', async () => {
  const { updatedAt } = await wordingOf('IL');
  const edit = { closing: 'Mine', updatedAt };
  expect([
    (await change('IL', edit)).status,
    (await change('IL', edit)).status,
  ]).toEqual([200, 200]);
  expect((await change('IL', { closing: 'Theirs', updatedAt })).body.code).toBe(
    'stale'
  );
});

it.each([
  ['FL', { closing: ' ' }, 'closing'],
  ['FL', { closing: 'So sworn ⚖️' }, 'closing'],
  ['FL', { closing: 'x'.repeat(2001) }, 'closing'],
  ['constructor', {}, 'jurisdiction'],
])('names the fault in a wording (%#)', async (code, body, field) => {
  expect(faultsOf(await change(code, body))).toEqual([422, field]);
});
