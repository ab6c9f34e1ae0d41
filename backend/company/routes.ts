import type { FastifyInstance } from 'fastify';

import { companyChangeSchema } from '@psf/core';

import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { changeCompany, readCompany } from './service';

export async function companyRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/company', () => readCompany(db));

  app.put('/company', async ({ body, caller }) =>
    changeCompany(db, readInput(companyChangeSchema, body), caller)
  );
}
