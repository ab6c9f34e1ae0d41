import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Logs go to standard error, as lines of JSON. */
export const loggerOptions = (level: string) => ({
  level,
  stream: process.stderr,
  serializers: {
    // A database error's other fields can quote the row that failed.
    err: ({ name, code, message, stack = '', cause }: FastifyError) => ({
      type: name,
      code,
      message,
      stack,
      cause: cause instanceof Error ? cause.message : undefined,
    }),
    req: ({ method }: FastifyRequest) => ({ method }),
  },
});

/** Logs the route's pattern and not the URL, since a search holds a person's name. */
export function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void
) {
  const isRoutine = request.method === 'GET' && reply.statusCode < 400;
  request.log[isRoutine ? 'debug' : 'info'](
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.id,
    },
    'request'
  );
  done();
}
