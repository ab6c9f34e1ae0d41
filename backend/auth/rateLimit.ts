import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { canonicalEmail } from '@psf/core';

import { HttpError } from '../http/errors';

const WINDOW_MS = 15 * 60 * 1000;
const GUESSES_PER_ACCOUNT = 10;
/** Higher, since a whole office can share one address. */
const GUESSES_PER_ADDRESS = 100;

/**
 * Limits wrong passwords by network address, so that a stranger cannot lock a
 * server out. Each try is counted before it is checked, so that tries sent at
 * once cannot pass the limit, and is refunded unless the password was wrong.
 */
export async function createPasswordLimiter(app: FastifyInstance) {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS });
  const accounts = new WeakMap<FastifyRequest, string>();
  const limiters = [
    app.createRateLimit({ max: GUESSES_PER_ADDRESS }),
    app.createRateLimit({
      max: GUESSES_PER_ACCOUNT,
      keyGenerator: (request) =>
        `${normalizeIP(request.ip)} ${accounts.get(request)}`,
    }),
  ];

  return async <Result>(
    reply: FastifyReply,
    email: string,
    guess: () => Promise<Result>
  ) => {
    const { request } = reply;
    accounts.set(request, canonicalEmail(email));
    let wasWrong = false;
    try {
      const counts = await Promise.all(limiters.map((limit) => limit(request)));
      for (const count of counts) {
        if (count.isAllowed || !count.isExceeded) continue;
        reply.header('retry-after', count.ttlInSeconds);
        throw new HttpError(
          'tooManyLogins',
          `Too many wrong passwords. Try again in ${Math.ceil(count.ttlInSeconds / 60)} min.`
        );
      }
      return await guess();
    } catch (error) {
      wasWrong =
        error instanceof HttpError &&
        ['wrongCredentials', 'invalid'].includes(error.code);
      throw error;
    } finally {
      if (!wasWrong) {
        for (const limit of limiters) await limit(request, { refund: true });
      }
    }
  };
}
