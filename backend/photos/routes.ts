import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import { SIGNED_IN } from '../auth/guard';
import { singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam } from '../http/validation';
import type { Stores } from '../stores';
import { FORM_LIMITS, readPhotoForm } from './multipart';
import { listJobPhotos, loadPhoto, loadThumbnail, storePhoto } from './service';

export async function photoRoutes(app: FastifyInstance, stores: Stores) {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post('/photos', SIGNED_IN, async (request, reply) => {
    const { input, bytes } = await readPhotoForm(request);
    const receipt = await storePhoto(stores, request.caller, input, bytes);
    return sendCreated(reply, receipt);
  });

  app.get('/jobs/:id/photos', SIGNED_IN, async (request) =>
    singlePage(
      await listJobPhotos(stores.db, request.caller, readIdParam(request))
    )
  );

  app.get('/photos/:id', SIGNED_IN, async (request, reply) => {
    const id = readIdParam(request);
    const jpeg = await loadPhoto(stores, request.caller, id);
    return reply.type('image/jpeg').send(jpeg);
  });

  app.get('/photos/:id/thumbnail', SIGNED_IN, async (request, reply) => {
    const id = readIdParam(request);
    const jpeg = await loadThumbnail(stores, request.caller, id);
    return reply.type('image/jpeg').send(jpeg);
  });
}
