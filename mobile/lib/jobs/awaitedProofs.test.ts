import { expect, it } from 'vitest';

import { LIMITS } from '@psf/core';

import { aJob, anAwaitedProof } from '@/testing/fixtures';

import '@/translation';

import { awaitedSummary, firstToSign, mostUrgentFirst } from './awaitedProofs';

const proofsWith = (...reasons) =>
  reasons.map((reason) => anAwaitedProof(aJob(), { reason }));

it.each([
  [['unsigned'], '1 proof to sign', undefined, 'plain'],
  [['outdated'], '1 proof to sign', '1 that you signed is outdated', 'danger'],
  [['withdrawn'], '1 signed proof is withdrawn', undefined, 'warning'],
  [
    ['unsigned', 'withdrawn', 'outdated', 'outdated'],
    '3 proofs to sign',
    '2 that you signed are outdated\n1 signed proof is withdrawn',
    'danger',
  ],
])('sums up %j', (reasons, title, detail, variant) => {
  expect(awaitedSummary(proofsWith(...reasons))).toEqual({
    title,
    detail,
    variant,
  });
});

it('says nothing of an empty list, and no exact count of a full one', () => {
  const full = proofsWith(...Array(LIMITS.awaitedProofs).fill('unsigned'));
  expect(awaitedSummary([])).toBeNull();
  expect(awaitedSummary(full).title).toBe('200 or more proofs to sign');
  expect(awaitedSummary(full.slice(1)).title).toBe('199 proofs to sign');
});

it('puts what was signed first, and skips a reason from a later release', () => {
  const proofs = proofsWith('unsigned', 'rejected', 'withdrawn', 'outdated');
  expect(mostUrgentFirst(proofs).map(({ reason }) => reason)).toEqual([
    'outdated',
    'withdrawn',
    'unsigned',
  ]);
});

it('offers the proof of service first, unless it is withdrawn', () => {
  const diligence = anAwaitedProof(aJob(), { kind: 'diligence' });
  const [service, withdrawn] = proofsWith('unsigned', 'withdrawn');
  expect(firstToSign([diligence, service])).toBe(service);
  expect(firstToSign([withdrawn, diligence])).toBe(diligence);
  expect(firstToSign([withdrawn])).toBeUndefined();
});
