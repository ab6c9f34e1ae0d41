import type { FastifyInstance } from 'fastify';

import { SIGNED_IN } from '../http/access';
import { singlePage } from '../http/paging';
import { readIdParam } from '../http/validation';
import type { Stores } from '../stores';
import { listJobEvents } from './service';

export async function timelineRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/jobs/:id/events', SIGNED_IN, async (request) =>
    singlePage(await listJobEvents(db, request.caller, readIdParam(request)))
  );
}
