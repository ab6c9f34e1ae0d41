import multipart from '@fastify/multipart';
import type { FastifyInstance, RouteHandler } from 'fastify';

import { SIGNED_IN } from '../http/access';
import { singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam } from '../http/validation';
import type { Stores } from '../stores';
import { thumbnailOf } from './jpeg';
import { FORM_LIMITS, readPhotoForm } from './multipart';
import {
  type OnLatePhoto,
  listJobPhotos,
  loadPhoto,
  storePhoto,
} from './service';
import { replyEnded, withBytesOf, withSpool } from './transfers';

export async function photoRoutes(
  app: FastifyInstance,
  stores: Stores,
  onLatePhoto: OnLatePhoto
) {
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post('/photos', SIGNED_IN, async (request, reply) => {
    const receipt = await withSpool(stores.media, reply, async (file) => {
      const input = await readPhotoForm(request, file);
      return withBytesOf(file, (bytes) =>
        storePhoto(stores, request.caller, input, bytes, onLatePhoto)
      );
    });
    return sendCreated(reply, receipt);
  });

  app.get('/jobs/:id/photos', SIGNED_IN, async (request) =>
    singlePage(
      await listJobPhotos(stores.db, request.caller, readIdParam(request))
    )
  );

  const sendPhoto =
    (size: 'full' | 'thumbnail'): RouteHandler =>
    (request, reply) =>
      withSpool(stores.media, reply, async (file) => {
        await loadPhoto(stores, request.caller, readIdParam(request), file);
        const thumbnail = size === 'thumbnail' ? await thumbnailOf(file) : null;
        reply
          .type('image/jpeg')
          .header('content-length', thumbnail?.length ?? file.size)
          .send(thumbnail ?? file.toStream());
        await replyEnded(reply);
      });
  app.get('/photos/:id', SIGNED_IN, sendPhoto('full'));
  app.get('/photos/:id/thumbnail', SIGNED_IN, sendPhoto('thumbnail'));
}
