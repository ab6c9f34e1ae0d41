import { expect, it, vi } from 'vitest';

import { ApiError } from '@/lib/api/apiError';
import { aJob } from '@/testing/fixtures';

import { sendAmendment } from './sendAmendment';
import { anAmendment, anAttempt } from './testing/attempts';

const review = anAmendment('review');
const seen = anAttempt(aJob(), { amendments: [review] });
const request = { id: 'mine', kind: 'void', reason: 'Wrong tap' };
const refusal = (code) => new ApiError('refused', 409, { code, message: code });

function sendAgainst(error, ...added) {
  const latest = { ...seen, amendments: [review, ...added] };
  const calls = {
    amend: () => Promise.reject(error),
    read: async () => latest,
  };
  return sendAmendment(calls, seen, request);
}

it('says how many amendments its user saw', async () => {
  const amend = vi.fn(async () => seen);
  const { status } = await sendAmendment({ amend }, seen, request);
  expect(status).toBe('recorded');
  expect(amend).toHaveBeenCalledWith(seen.id, {
    ...request,
    amendmentCount: 1,
  });
});

it("tells its own earlier try from a colleague's amendment", async () => {
  const mine = anAmendment('void', { id: 'mine' });
  expect(await sendAgainst(refusal('conflict'), mine)).toMatchObject({
    status: 'recordedEarlier',
  });
  expect(
    await sendAgainst(refusal('stale'), anAmendment('void'))
  ).toMatchObject({
    status: 'overtaken',
    latest: { amendments: [review, { id: 'void-1' }] },
  });
});

it('passes on a failure that no new amendment explains', async () => {
  for (const error of [refusal('conflict'), new ApiError('unavailable')]) {
    await expect(sendAgainst(error)).rejects.toBe(error);
  }
});
