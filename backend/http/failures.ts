import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { LIMITS, type Problem } from '@psf/core';

import { GeocodingError } from '../geocoding';
import { HttpError, invalid } from './errors';

const UNAVAILABLE: Problem = {
  code: 'unavailable',
  message: 'The backend could not finish this. Try again shortly.',
};

function asRefusal(error: FastifyError | Error): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof GeocodingError) {
    return invalid({ [error.field]: error.message });
  }
  // The rest are Fastify's own, about a request that it could not read.
  const status = ('statusCode' in error && error.statusCode) || 500;
  if (status === 413) {
    return new HttpError(
      'tooLarge',
      `JSON may be at most ${LIMITS.jsonBytes / 1024} KB.`
    );
  }
  if (status === 415) {
    return new HttpError(
      'unsupportedType',
      'Send application/json, or multipart/form-data for a photo.'
    );
  }
  return status < 500 ? new HttpError('malformed', error.message) : null;
}

/** Every error leaves as a `Problem`. A 5xx tells its cause only to the log. */
export function answerFailure(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  reply
    .code(refusal?.statusCode ?? 503)
    .removeHeader('etag')
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(refusal?.toProblem() ?? UNAVAILABLE);
}
