import type { Multipart } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

import { LIMITS, photoInputSchema } from '@psf/core';

import { HttpError, invalid } from '../http/errors';
import { readInput } from '../http/validation';
import type { Spool } from '../media/spool';

/** Room for the text parts and their boundaries. */
export const FORM_OVERHEAD_BYTES = 64 * 1024;

export const FORM_LIMITS = {
  fileSize: LIMITS.photoBytes,
  files: 1,
  fields: 20,
  fieldSize: 1024,
};

const tooLarge = () =>
  new HttpError(
    'tooLarge',
    `Send one photo of at most ${LIMITS.photoBytes / 2 ** 20} MB.`
  );

/** Form parts are text, and an unknown position is blank or left out. */
function readCoordinate(part: unknown) {
  if (typeof part !== 'string') return part ?? null;
  return /^\s*(null)?\s*$/.test(part) ? null : Number(part);
}

const readBoolean = (part: unknown) =>
  part === 'true' || part === 'false' ? part === 'true' : part;

const cutShort = () =>
  new HttpError('malformed', 'The multipart body is cut short or damaged.');

/** Each part, with a file's bytes after it. Any error here is the sender's. */
export async function* piecesOf(
  request: FastifyRequest,
  whenTooLarge: () => HttpError
): AsyncGenerator<Multipart | Buffer> {
  // The parser would wait for ever for a sender who has already gone.
  if (request.raw.destroyed) throw cutShort();
  try {
    for await (const part of request.parts()) {
      yield part;
      if (part.type === 'file') yield* part.file;
    }
  } catch (error) {
    if ((error as Partial<HttpError>).statusCode === 413) throw whenTooLarge();
    throw cutShort();
  }
}

async function readParts(request: FastifyRequest, file: Spool) {
  const fields: Record<string, unknown> = {};
  let hasFile = false;
  try {
    for await (const piece of piecesOf(request, tooLarge)) {
      if (Buffer.isBuffer(piece)) await file.append(piece);
      else if (piece.type === 'file') hasFile = true;
      else fields[piece.fieldname] = piece.value;
    }
  } catch (error) {
    // A phone reads no reply until it has sent its whole request.
    request.raw.unpipe().resume();
    throw error;
  }
  return { fields, hasFile };
}

/** Returns the text parts, and puts the photo in `file`. */
export async function readPhotoForm(request: FastifyRequest, file: Spool) {
  if (!request.isMultipart()) {
    throw new HttpError(
      'unsupportedType',
      'Send a photo as multipart/form-data.'
    );
  }
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();

  const { fields, hasFile } = await readParts(request, file);
  const input = readInput(photoInputSchema, {
    ...fields,
    lat: readCoordinate(fields.lat),
    lon: readCoordinate(fields.lon),
    forReview: readBoolean(fields.forReview),
  });
  if (!hasFile) throw invalid({ file: 'Required' });
  return input;
}
