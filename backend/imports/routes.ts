import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { object, string } from 'yup';

import { LIMITS, jobImportSchema, previewRequestSchema } from '@psf/core';

import { HttpError, invalid } from '../http/errors';
import { sendCreated } from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { importJobs, previewImport, readSheets } from './service';
import { fileTooLarge } from './sheets/faults';

/** A sheet's text grows as JSON. */
const WITH_SHEET = { bodyLimit: 2 * LIMITS.sheetBytes };

const pastedSchema = object({ text: string().defined() });

async function bytesOf(request: FastifyRequest) {
  if (!request.isMultipart()) {
    return Buffer.from(readInput(pastedSchema, request.body).text);
  }
  const read = async () => (await request.file())?.toBuffer();
  const bytes = await read().catch((error: Partial<HttpError>) => {
    throw error.statusCode === 413
      ? fileTooLarge()
      : new HttpError('malformed', 'The file is cut short or damaged.');
  });
  if (!bytes) throw invalid({ file: 'Required' });
  return bytes;
}

export async function importRoutes(app: FastifyInstance, { db }: Stores) {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.sheetBytes, files: 1, fields: 10 },
  });

  app.post('/imports/sheets', WITH_SHEET, async (request) => ({
    sheets: await readSheets(await bytesOf(request)),
  }));

  app.post('/imports/preview', WITH_SHEET, async ({ body }) =>
    previewImport(db, readInput(previewRequestSchema, body))
  );

  app.post('/imports', WITH_SHEET, async ({ body, caller }, reply) =>
    sendCreated(
      reply,
      await importJobs(db, caller, readInput(jobImportSchema, body))
    )
  );
}
