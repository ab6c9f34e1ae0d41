import type { FastifyInstance } from 'fastify';

import { clientChangeSchema, clientInputSchema } from '@psf/core';

import { singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { addClient, changeClient, listClients } from './service';

export async function clientRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/clients', async () => singlePage(await listClients(db)));

  app.post('/clients', async ({ body }, reply) =>
    sendCreated(reply, await addClient(db, readInput(clientInputSchema, body)))
  );

  app.put('/clients/:id', async (request) =>
    changeClient(
      db,
      readIdParam(request),
      readInput(clientChangeSchema, request.body),
      request.caller
    )
  );
}
