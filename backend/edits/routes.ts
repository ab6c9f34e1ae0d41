import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';

import { EDITED_KINDS } from '@psf/core';

import {
  SIGNED_IN,
  requireCoordinator,
  requireSelfOrCoordinator,
} from '../http/access';
import { singlePage } from '../http/paging';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { listEdits } from './service';

const paramsSchema = object({
  kind: string().oneOf(EDITED_KINDS).required(),
  id: string()
    .matches(/^[\w-]{1,36}$/, 'Not the id of a record')
    .required(),
});

export async function editRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/edits/:kind/:id', SIGNED_IN, async ({ caller, params }) => {
    const edited = readInput(paramsSchema, params);
    if (edited.kind === 'profile') requireSelfOrCoordinator(caller, edited.id);
    else requireCoordinator(caller);
    return singlePage(await listEdits(db, edited));
  });
}
