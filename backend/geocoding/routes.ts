import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { filledText, streetAddressSchema } from '@psf/core';

import { singlePage } from '../http/paging';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { countiesOf } from './regions/counties';
import { canonicalState } from './regions/states';
import { requirePin } from './service';

const countyQuerySchema = object({ state: filledText() });

export async function geocodingRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/counties', async ({ query }) => {
    const { state } = readInput(countyQuerySchema, query);
    return singlePage(countiesOf(canonicalState(state)));
  });

  // A POST, so that no proxy logs the address.
  app.post('/pins', async ({ body }) =>
    requirePin(db, readInput(streetAddressSchema, body))
  );
}
