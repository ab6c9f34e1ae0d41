/** What the URL of an office screen starts with. The backend serves the app there. */
export const OFFICE_SECTIONS = [
  'jobs',
  'attempts',
  'incoming',
  'unmatched',
  'proofs',
  'unsent',
  'users',
  'clients',
  'rules',
  'company',
  'wording',
  'address-files',
  'settings',
] as const;

export type OfficePath =
  `/${(typeof OFFICE_SECTIONS)[number]}${'' | `/${string}`}`;
