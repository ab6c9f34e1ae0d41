import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

import { SIGNED_IN } from '../auth/guard';
import { singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam } from '../http/validation';
import { requireJobReader } from '../jobs/assigned';
import { photoKey } from '../media';
import type { Stores } from '../stores';
import { findPhotoFor, photosOfJob } from './history';
import { photoIntake } from './intake';
import { thumbnailOf } from './jpeg';
import { FORM_LIMITS, readUpload } from './upload';

const THUMBNAIL_CACHE_BYTES = 16 * 2 ** 20;

export async function photoRoutes(app: FastifyInstance, { db, media }: Stores) {
  await app.register(multipart, { limits: FORM_LIMITS });
  const storePhoto = photoIntake({ db, media });
  const thumbnails = new LRUCache<string, Buffer>({
    maxSize: THUMBNAIL_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: async (key) => thumbnailOf(await media.get(key)),
    ignoreFetchAbort: true,
  });
  const keyFor = async (request: FastifyRequest) =>
    photoKey(await findPhotoFor(db, request.caller, readIdParam(request)));

  app.post('/photos', SIGNED_IN, async (request, reply) => {
    const { input, chunks } = await readUpload(request);
    return sendCreated(reply, await storePhoto(request.caller, input, chunks));
  });

  app.get('/jobs/:id/photos', SIGNED_IN, async (request) => {
    const jobId = readIdParam(request);
    await requireJobReader(db, request.caller, jobId);
    return singlePage(await photosOfJob(db, jobId));
  });

  app.get('/photos/:id', SIGNED_IN, async (request, reply) =>
    reply.type('image/jpeg').send(await media.get(await keyFor(request)))
  );

  app.get('/photos/:id/thumbnail', SIGNED_IN, async (request, reply) =>
    reply
      .type('image/jpeg')
      .send(await thumbnails.forceFetch(await keyFor(request)))
  );
}
