import { normalizedKey } from '../common/text';

/** What the post office writes in place of a state, for forces overseas. */
export const MILITARY_STATES: Readonly<Record<string, string>> = {
  AA: 'Armed Forces Americas',
  AE: 'Armed Forces Europe',
  AP: 'Armed Forces Pacific',
};

export const MILITARY_MESSAGE =
  'A military post office (APO, FPO or DPO) is no place to serve. Give the street address where the person lives or works.';

export const isMilitaryState = (text: string) =>
  /^(a[aep]|armedforces.*)$/.test(normalizedKey(text));

export const isMilitaryAddress = (address: { city: string; state: string }) =>
  isMilitaryState(address.state) ||
  /^[adf]po(a[aep])?$/.test(normalizedKey(address.city));
