import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Problem } from '@psf/core';

import { HttpError } from './errors';

const UNAVAILABLE: Problem = {
  code: 'unavailable',
  message: 'The backend could not finish this. Try again shortly.',
};

function toHttpError(
  error: FastifyError | Error,
  request: FastifyRequest
): HttpError | null {
  if (error instanceof HttpError) return error;
  // Any other 4xx is Fastify's, for a request that it could not read.
  const status = ('statusCode' in error && error.statusCode) || 500;
  if (status === 413) {
    return new HttpError(
      'tooLarge',
      `JSON may be at most ${request.routeOptions.bodyLimit / 1024} KB.`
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

/** Sends every error as a `Problem`. The cause of a 5xx goes only to the log. */
export function sendError(
  error: FastifyError | Error,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const httpError = toHttpError(error, request);
  if (!httpError || httpError.cause) {
    request.log.error({ err: error }, 'request failed');
  }
  reply
    .code(httpError?.statusCode ?? 503)
    .removeHeader('etag')
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(httpError?.toProblem() ?? UNAVAILABLE);
}
