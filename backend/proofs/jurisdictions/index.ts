import { FEDERAL } from '@psf/core';

import { california } from './california';
import { federal } from './federal';
import { florida } from './florida';
import { general } from './general';
import { illinois } from './illinois';
import { newYork } from './newYork';
import { texas } from './texas';
import type { Jurisdiction } from './types';

export type { Jurisdiction };

const JURISDICTIONS = new Map([
  ['CA', california],
  ['FL', florida],
  ['IL', illinois],
  ['NY', newYork],
  ['TX', texas],
  [FEDERAL, federal],
]);

export const hasOwnWording = (code: string) => JURISDICTIONS.has(code);

export const findJurisdiction = (code: string) =>
  JURISDICTIONS.get(code) ?? general;
