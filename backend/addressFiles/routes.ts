import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { filledText, id, pinAdoptionSchema, text } from '@psf/core';

import type { Location } from '../db/faults';
import { singlePage } from '../http/paging';
import { OK, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import { asTransfer } from '../photos/transfers';
import type { Stores } from '../stores';
import { adoptPin } from './adoption';
import { listCountyFiles } from './countyFiles';
import { listPinDoubts } from './pinDoubts';
import { FORM_LIMITS, withUploadedFile } from './receive';
import { previewRenewal, renewPins } from './renewal';
import {
  clearUpAfterRestart,
  listAddressFiles,
  removeSource,
  stopReading,
  storeUpload,
} from './service';
import { Workers } from './workers';

const sourceParamsSchema = object({ id: filledText() });
const countyQuerySchema = object({ state: text() });
const doubtQuerySchema = object({ jobId: id() });
const cursorSchema = object({
  cursor: string().matches(/^\d{1,9}$/, 'Must be a nextCursor of this call'),
});

export async function addressFileRoutes(
  app: FastifyInstance,
  { db, media, location }: Stores & { location: Location }
) {
  const importer = { db, workers: new Workers(location, app.log) };
  // Not when it is ready: a second backend that finds its port taken must end nothing.
  app.addHook('onListen', () => clearUpAfterRestart(importer));
  app.addHook('onClose', () => importer.workers.stop());
  await app.register(multipart, { limits: FORM_LIMITS });

  app.get('/address-files', () => listAddressFiles(importer));

  app.delete('/address-files/:id', async ({ params }) => {
    await removeSource(importer, readInput(sourceParamsSchema, params).id);
    return OK;
  });

  app.get('/address-files/counties', async ({ query }) => {
    const { state } = readInput(countyQuerySchema, query);
    return singlePage(await listCountyFiles(db, state));
  });

  app.put('/address-uploads/:id', async (request, reply) => {
    const id = readIdParam(request);
    const upload = await storeUpload(importer, request.caller, id, (take) =>
      asTransfer(reply, () =>
        withUploadedFile(request, media.temporaryFolder, take)
      )
    );
    return sendCreated(reply, upload);
  });

  app.delete('/address-uploads/:id', async (request) => {
    await stopReading(importer, readIdParam(request));
    return OK;
  });

  app.get('/pins/renewal', async ({ query }) =>
    previewRenewal(db, readInput(cursorSchema, query).cursor)
  );

  app.post('/pins/renewal', async ({ body = {}, caller }) =>
    renewPins(db, caller, readInput(cursorSchema, body).cursor)
  );

  app.get('/pins/doubts', async ({ query }) =>
    singlePage(
      await listPinDoubts(db, readInput(doubtQuerySchema, query).jobId)
    )
  );

  app.post('/jobs/:id/pin', async (request) => {
    const adoption = readInput(pinAdoptionSchema, request.body);
    return adoptPin(db, request.caller, readIdParam(request), adoption);
  });
}
