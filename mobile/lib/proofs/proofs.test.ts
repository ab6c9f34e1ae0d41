import { describe, expect, it, vi } from 'vitest';

import { ApiError, NotDeliveredError } from '@/lib/api/apiError';

import '@/translation';

import { placeOfMissing } from './missingPlaces';
import {
  evidenceFileName,
  groupNotices,
  groupProofs,
  proofLines,
} from './proofText';
import { signAndConfirm } from './signing';

describe('where a lack is filled in', () => {
  const server = { isCoordinator: false, isJobOnPhone: true };
  const coordinator = { isCoordinator: true, isJobOnPhone: false };

  it.each([
    ['job', 'office', 'job'],
    ['company', 'office', 'company'],
    ['wording', 'office', 'wording'],
    ['user', 'office', 'user'],
    ['profile', 'profile', 'profile'],
    ['mailing', 'mailing', 'mailing'],
    ['attempt', 'attempt', 'attempt'],
    ['fromALaterRelease', null, null],
  ])('%s', (source, forServer, forCoordinator) => {
    expect(placeOfMissing(source, server)).toBe(forServer);
    expect(placeOfMissing(source, coordinator)).toBe(forCoordinator);
  });

  it('leaves the mailings of a reassigned job to the office', () => {
    const reader = { ...server, isJobOnPhone: false };
    expect(placeOfMissing('mailing', reader)).toBe('office');
  });
});

describe('a signing that fails', () => {
  const lost = new ApiError('unavailable');
  const sign = (error, readSignedProof) =>
    signAndConfirm({ readSignedProof }, 'p1', () => Promise.reject(error));

  it('counts if the backend holds it', async () => {
    expect(await sign(lost, async (id) => ({ id }))).toEqual({ id: 'p1' });
  });

  it('stays unconfirmed if the backend does not hold it yet', async () => {
    const notFound = () => Promise.reject(new ApiError('refused', 404));
    await expect(sign(lost, notFound)).rejects.toBe(lost);
  });

  it.each([new ApiError('refused', 409), new NotDeliveredError()])(
    'is not looked for when it surely failed',
    async (error) => {
      const read = vi.fn();
      await expect(sign(error, read)).rejects.toBe(error);
      expect(read).not.toHaveBeenCalled();
    }
  );
});

it('lists awaited proofs first, and those that nobody needs apart', () => {
  const optional = { isAwaited: false, versions: [] };
  const signed = { isAwaited: false, versions: [{}] };
  const awaited = { isAwaited: true, versions: [] };
  expect(groupProofs([optional, signed, awaited])).toEqual({
    needed: [awaited, signed],
    optional: [optional],
  });
});

it('names the first lack of a proof, and counts the rest', () => {
  const linesFor = (...messages) =>
    proofLines({
      userName: 'Sam Ortega',
      versions: [],
      changes: [],
      missing: messages.map((message) => ({ message })),
    });
  expect(linesFor()).toEqual(['For Sam Ortega to sign']);
  expect(linesFor('Add the court')[1]).toBe('Add the court');
  expect(linesFor('Add the court', 'b', 'c')[1]).toBe(
    'Add the court, and 2 more'
  );
});

it('keeps the jurisdiction’s notice in view after the signing', () => {
  const notices = ['notary', 'mailingDue', 'jurisdiction'].map((code) => ({
    code,
  }));
  expect(groupNotices({ notices }, false)).toEqual({
    first: [{ code: 'jurisdiction' }],
    others: [{ code: 'mailingDue' }],
  });
  expect(groupNotices({ notices }, true).others).toHaveLength(2);
});

it('makes a file name of any case number', () => {
  expect(evidenceFileName('4:27-cv/0311 ')).toBe('evidence-4-27-cv-0311.zip');
  expect(evidenceFileName('')).toBe('evidence.zip');
});
