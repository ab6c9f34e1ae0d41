import type { FastifyReply, FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';

const quotedHash = (body: string | Buffer) =>
  `"${hash('sha1', body, 'base64url')}"`;

/** A tag is weak because the same JSON may or may not be compressed. */
const weak = (etag: string) => `W/${etag}`;

/** The tag that a reply of this value is given. */
export const etagOfJson = (value: unknown) =>
  weak(quotedHash(JSON.stringify(value)));

const etagMatches = (request: FastifyRequest, etag: string) =>
  request.headers['if-none-match']?.includes(etag);

/**
 * Tags the JSON of a GET with its hash, and answers 304 to a caller who has it.
 * So the tag changes whenever the reply does, in content or in shape.
 */
export async function addEtag(
  request: FastifyRequest,
  reply: FastifyReply,
  body: unknown
) {
  const isRead = request.method === 'GET' && reply.statusCode === 200;
  if (!isRead || typeof body !== 'string') return body;

  // Encoded once, for both the hash and the socket.
  const bytes = Buffer.from(body);
  const etag = quotedHash(bytes);
  reply.header('etag', weak(etag));
  if (!etagMatches(request, etag)) return bytes;
  reply.code(304);
  return null;
}
