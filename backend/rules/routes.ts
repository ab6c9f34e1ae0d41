import type { FastifyInstance } from 'fastify';

import { ruleInputSchema } from '@psf/core';

import { SIGNED_IN } from '../auth/guard';
import { sha256Of } from '../digest';
import {
  OK,
  etagMatches,
  idIn,
  sendCreated,
  sendRecords,
} from '../http/replies';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { createRule, deleteRule, listRuleRecords, updateRule } from './rules';

export async function ruleRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/rules', SIGNED_IN, async (_request, reply) => {
    const records = await listRuleRecords(db);
    return etagMatches(reply, sha256Of(records.join()).slice(0, 24))
      ? reply.code(304).send()
      : sendRecords(reply, records);
  });

  app.post('/rules', async ({ body }, reply) =>
    sendCreated(reply, await createRule(db, readInput(ruleInputSchema, body)))
  );

  app.put('/rules/:id', async (request) =>
    updateRule(db, idIn(request), readInput(ruleInputSchema, request.body))
  );

  app.delete('/rules/:id', async (request) => {
    await deleteRule(db, idIn(request));
    return OK;
  });
}
