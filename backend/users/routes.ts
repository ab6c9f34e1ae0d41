import type { FastifyInstance } from 'fastify';

import { newUserSchema, userChangeSchema } from '@psf/core';

import { singlePage } from '../http/paging';
import { sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import { addUser, changeUser, listUsers } from './service';

export async function userRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/users', async () => singlePage(await listUsers(db)));

  app.post('/users', async ({ body }, reply) =>
    sendCreated(reply, await addUser(db, readInput(newUserSchema, body)))
  );

  app.put('/users/:id', async (request) =>
    changeUser(
      db,
      readIdParam(request),
      readInput(userChangeSchema, request.body)
    )
  );
}
