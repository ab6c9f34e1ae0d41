import type { FastifyRequest } from 'fastify';

import { LIMITS, photoInputSchema } from '@psf/core';

import { HttpError, invalid } from '../http/errors';
import { readInput } from '../http/validation';

/** Room for the text parts and their boundaries. */
const FORM_BYTES = 64 * 1024;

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
function coordinate(part: unknown) {
  if (typeof part !== 'string') return part ?? null;
  return /^\s*(null)?\s*$/.test(part) ? null : Number(part);
}

async function readParts(request: FastifyRequest) {
  const fields: Record<string, unknown> = {};
  // Left as they arrived: joining them would double what each upload holds.
  let chunks: Buffer[] | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else {
        chunks = await part.file.toArray();
        if (part.file.truncated) throw tooLarge();
      }
    }
  } catch (error) {
    if ((error as Partial<HttpError>).statusCode === 413) throw tooLarge();
    throw new HttpError(
      'malformed',
      'The multipart body is cut short or damaged.'
    );
  }
  return { fields, chunks };
}

export async function readUpload(request: FastifyRequest) {
  if (!request.isMultipart()) {
    throw new HttpError(
      'unsupportedType',
      'Send a photo as multipart/form-data.'
    );
  }
  const declaredBytes = Number(request.headers['content-length']);
  if (declaredBytes > LIMITS.photoBytes + FORM_BYTES) throw tooLarge();

  const { fields, chunks } = await readParts(request);
  const input = readInput(photoInputSchema, {
    ...fields,
    lat: coordinate(fields.lat),
    lon: coordinate(fields.lon),
  });
  if (!chunks) throw invalid({ file: 'Required' });
  return { input, chunks };
}
