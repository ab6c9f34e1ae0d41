import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import { filledText, pinSchema, streetAddressSchema } from '@psf/core';

import { SIGNED_IN } from '../http/access';
import { singlePage } from '../http/paging';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { countiesOf } from './regions/counties';
import { canonicalState } from './regions/states';
import { requirePin } from './service';
import { timeZoneAt } from './timeZones';

const countyQuerySchema = object({ state: filledText() });
const pointSchema = pinSchema.pick(['lat', 'lon']);

export async function geocodingRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/counties', SIGNED_IN, async ({ query }) => {
    const { state } = readInput(countyQuerySchema, query);
    return singlePage(countiesOf(canonicalState(state)));
  });

  // A POST, so that no proxy logs the address.
  app.post('/pins', async ({ body }) =>
    requirePin(db, readInput(streetAddressSchema, body))
  );

  app.post('/time-zones', async ({ body }) => ({
    timeZone: timeZoneAt(readInput(pointSchema, body)),
  }));
}
