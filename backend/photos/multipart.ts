import type { FastifyRequest } from 'fastify';

import { LIMITS, photoInputSchema } from '@psf/core';

import { HttpError, invalid } from '../http/errors';
import { readInput } from '../http/validation';

/** Room for the text parts and their boundaries. */
const FORM_OVERHEAD_BYTES = 64 * 1024;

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

async function readParts(request: FastifyRequest) {
  const fields: Record<string, unknown> = {};
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else bytes = await part.toBuffer();
    }
  } catch (error) {
    if ((error as Partial<HttpError>).statusCode === 413) throw tooLarge();
    throw new HttpError(
      'malformed',
      'The multipart body is cut short or damaged.'
    );
  }
  return { fields, bytes };
}

export async function readPhotoForm(request: FastifyRequest) {
  if (!request.isMultipart()) {
    throw new HttpError(
      'unsupportedType',
      'Send a photo as multipart/form-data.'
    );
  }
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.photoBytes + FORM_OVERHEAD_BYTES) throw tooLarge();

  const { fields, bytes } = await readParts(request);
  const input = readInput(photoInputSchema, {
    ...fields,
    lat: readCoordinate(fields.lat),
    lon: readCoordinate(fields.lon),
    forReview: readBoolean(fields.forReview),
  });
  if (!bytes) throw invalid({ file: 'Required' });
  return { input, bytes };
}
