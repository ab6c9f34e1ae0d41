import type { FastifyInstance } from 'fastify';

import { ruleInputSchema } from '@psf/core';

import { SIGNED_IN } from '../http/access';
import { OK, sendCreated } from '../http/replies';
import { readIdParam, readInput } from '../http/validation';
import type { Stores } from '../stores';
import {
  addStarterRules,
  createRule,
  deleteRule,
  readRulesPage,
  updateRule,
} from './service';

export async function ruleRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/rules', SIGNED_IN, async () => readRulesPage(db));

  app.post('/rules', async ({ body }, reply) =>
    sendCreated(reply, await createRule(db, readInput(ruleInputSchema, body)))
  );

  app.post('/rules/starters', async ({ body }, reply) => {
    const { state } = readInput(ruleInputSchema.pick(['state']), body);
    return sendCreated(reply, await addStarterRules(db, state));
  });

  app.put('/rules/:id', async (request) =>
    updateRule(
      db,
      readIdParam(request),
      readInput(ruleInputSchema, request.body),
      request.caller
    )
  );

  app.delete('/rules/:id', async (request) => {
    await deleteRule(db, readIdParam(request));
    return OK;
  });
}
