import type { FastifyInstance } from 'fastify';
import { object } from 'yup';

import {
  filledText,
  pinSchema,
  postcodeOrEmpty,
  streetAddressSchema,
} from '@psf/core';

import { SIGNED_IN } from '../http/access';
import { singlePage } from '../http/paging';
import { readInput } from '../http/validation';
import type { Stores } from '../stores';
import { countiesOf } from './regions/counties';
import { canonicalState } from './regions/states';
import { suggestCounty } from './regions/suggestCounty';
import { townsOfZip, zipOf } from './regions/zipCentres';
import { requirePin } from './service';
import { timeZoneAt } from './timeZones';

const countyQuerySchema = object({ state: filledText() });
const pointSchema = pinSchema.pick(['lat', 'lon']);
const placeSchema = pinSchema.shape({
  state: filledText(),
  postcode: postcodeOrEmpty(),
});
const zipSchema = streetAddressSchema.pick(['postcode']);

export async function geocodingRoutes(app: FastifyInstance, { db }: Stores) {
  app.get('/counties', SIGNED_IN, async ({ query }) => {
    const { state } = readInput(countyQuerySchema, query);
    return singlePage(countiesOf(canonicalState(state)));
  });

  // A POST, so that no proxy logs the address.
  app.post('/pins', async ({ body }) =>
    requirePin(db, readInput(streetAddressSchema, body))
  );

  app.post('/county-suggestions', async ({ body }) => {
    const { state, postcode = '', ...pin } = readInput(placeSchema, body);
    return suggestCounty({ state: canonicalState(state), postcode }, pin);
  });

  app.post('/towns', async ({ body }) => ({
    towns: townsOfZip(zipOf(readInput(zipSchema, body))),
  }));

  app.post('/time-zones', async ({ body }) => ({
    timeZone: timeZoneAt(readInput(pointSchema, body)),
  }));
}
