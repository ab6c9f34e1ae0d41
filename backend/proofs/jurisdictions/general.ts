import { federal } from './federal';
import type { Jurisdiction } from './types';

/** Not every state takes an unsworn declaration, so this leaves room for a notary. */
export const general: Jurisdiction = {
  ...federal,
  law: null,
  hasNotaryBlock: true,
};
