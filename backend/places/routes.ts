import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { filledText, streetAddressSchema } from '@psf/core';

import { canonicalState, countiesOf } from '../geocoding';
import { singlePage } from '../http/paging';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { requirePin } from './pins';

const countyQuerySchema = object({ state: filledText() });

export async function placeRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/counties', async ({ query }) => {
    const { state } = readInput(countyQuerySchema, query);
    return singlePage(countiesOf(canonicalState(state)));
  });

  // A POST, so that no proxy logs the address.
  app.post('/pins', async ({ body }) =>
    requirePin(db, readInput(streetAddressSchema, body))
  );
}
