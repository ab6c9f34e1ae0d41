// Takes an upload into a file with no name, which therefore cannot outlive a crash.
import type { FastifyRequest } from 'fastify';
import { type FileHandle, statfs } from 'node:fs/promises';
import { object } from 'yup';

import { ADDRESS_FILE_TOO_LARGE, LIMITS, filledText } from '@psf/core';

import type { OpenFile } from '../geocoding/import/addressFile';
import { HttpError, invalid } from '../http/errors';
import { readInput } from '../http/validation';
import { openUnnamedFile } from '../media/spool';
import { FORM_OVERHEAD_BYTES, piecesOf } from '../photos/multipart';

export const FORM_LIMITS = {
  // One byte more tells a file that is too large from one that just fits.
  fileSize: LIMITS.addressFileBytes + 1,
  files: 1,
  fields: 5,
  fieldSize: 1024,
};

/** Left for phones' photos, which share the disk. */
const SPARE_BYTES = 256 * 2 ** 20;

const formSchema = object({ name: filledText(255) });

const tooLarge = () => new HttpError('tooLarge', ADDRESS_FILE_TOO_LARGE);

async function requireRoom(request: FastifyRequest, folder: string) {
  const declared = Number(request.headers['content-length'] ?? 0);
  if (declared > LIMITS.addressFileBytes + FORM_OVERHEAD_BYTES)
    throw tooLarge();
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < declared + SPARE_BYTES) {
    throw new HttpError(
      'tooLarge',
      'The backend has too little free disk space for this file.'
    );
  }
}

async function readForm(request: FastifyRequest, handle: FileHandle) {
  let [size, hasFile] = [0, false];
  let name: unknown;
  try {
    for await (const piece of piecesOf(request, tooLarge)) {
      if (Buffer.isBuffer(piece)) {
        size += piece.length;
        if (size > LIMITS.addressFileBytes) throw tooLarge();
        await handle.appendFile(piece);
      } else if (piece.type === 'file') {
        hasFile = true;
        name ??= piece.filename;
      } else if (piece.fieldname === 'name') name = piece.value;
    }
  } catch (error) {
    // A browser reads no reply until it has sent its whole request.
    request.raw.unpipe().resume();
    throw error;
  }
  if (!hasFile) throw invalid({ file: 'Required' });
  return { ...readInput(formSchema, { name }), size };
}

/** Lends the request's file to `take`. */
export async function withUploadedFile<Result>(
  request: FastifyRequest,
  folder: string,
  take: (file: OpenFile) => Promise<Result>
) {
  if (!request.isMultipart()) {
    throw new HttpError(
      'unsupportedType',
      'Send an address file as multipart/form-data.'
    );
  }
  await requireRoom(request, folder);
  const handle = await openUnnamedFile(folder);
  try {
    return await take({ ...(await readForm(request, handle)), fd: handle.fd });
  } finally {
    await handle.close();
  }
}
