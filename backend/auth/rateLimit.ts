import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { setTimeout as delay } from 'node:timers/promises';

import { HttpError } from '../http/errors';
import { clientAddress } from './clientAddress';
import { type Guess, GuessCounts } from './guessCounts';

const WINDOW_MS = 15 * 60 * 1000;
const MAX_ADDRESSES = 10_000;
/** Far longer than a check, so that timing does not tell whether one was made. */
const REFUSAL_MS = 500;

/** Resolves to the result of `isRight`, or rejects if there were too many guesses. */
export type LimitGuess = (
  guess: Guess,
  isRight: () => Promise<boolean>
) => Promise<boolean>;

function tooManyLogins(reply: FastifyReply, waitMs: number) {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  reply.header('retry-after', seconds);
  return new HttpError(
    'tooManyLogins',
    `Too many wrong passwords. Try again in ${Math.ceil(seconds / 60)} min.`
  );
}

/**
 * Limits wrong passwords by network address, so that a stranger cannot lock a
 * server out. Each try is counted before it is checked, so that tries sent at
 * once cannot pass the limit, and is refunded if the password was right.
 */
export function createPasswordLimiter() {
  const byAddress = new LRUCache<string, GuessCounts>({
    max: MAX_ADDRESSES,
    ttl: WINDOW_MS,
    ttlAutopurge: true,
    memoMethod: () => new GuessCounts(),
  });

  return (reply: FastifyReply): LimitGuess =>
    async (guess, isRight) => {
      const address = clientAddress(reply.request);
      const counts = byAddress.memo(address);
      const refuseAt = performance.now() + REFUSAL_MS;
      if (counts.allows(guess)) {
        const maySayWrong = guess.hasSession || !counts.isExhausted;
        counts.add(guess, 1);
        const wasRight = await isRight();
        if (wasRight) counts.add(guess, -1);
        if (wasRight || maySayWrong) return wasRight;
      }
      await delay(Math.max(0, refuseAt - performance.now()));
      throw tooManyLogins(reply, byAddress.getRemainingTTL(address));
    };
}
