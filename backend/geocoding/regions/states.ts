import { STATE_NAMES, normalizedKey } from '@psf/core';

import { invalid } from '../../http/errors';
import { suggest } from './suggestions';

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({
  code,
  name,
  key: normalizedKey(name),
}));

/** Census names, and the abbreviations of legal citations and newspapers. */
const OTHER_SPELLINGS = {
  AL: 'ala',
  AZ: 'ariz',
  AR: 'ark',
  CA: 'cal calif',
  CO: 'colo',
  CT: 'conn',
  DE: 'del',
  DC: 'washingtondc',
  FL: 'fla',
  IL: 'ill',
  IN: 'ind',
  KS: 'kan',
  MA: 'mass',
  MI: 'mich',
  MN: 'minn',
  MS: 'miss',
  MT: 'mont',
  NE: 'neb',
  NV: 'nev',
  MP: 'commonwealthofthenorthernmarianaislands',
  OK: 'okla',
  OR: 'ore',
  PA: 'penn',
  TN: 'tenn',
  TX: 'tex',
  VI: 'virginislands unitedstatesvirginislands usvi',
  WA: 'wash',
  WV: 'wva',
  WI: 'wis',
  WY: 'wyo',
};

const CODES = new Map<string, string>([
  ...STATES.flatMap(({ code, key }) =>
    [code.toLowerCase(), key].map((spelling) => [spelling, code] as const)
  ),
  ...Object.entries(OTHER_SPELLINGS).flatMap(([code, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, code] as const)
  ),
]);

export const findStateCode = (text: string) => CODES.get(normalizedKey(text));

/** The two-letter code for a state's code or name, however it is typed. */
export function canonicalState(text: string): string {
  const code = findStateCode(text);
  if (code) return code;
  const advice =
    suggest(normalizedKey(text), STATES) ?? 'Give its name or two-letter code.';
  throw invalid({ state: `"${text.trim()}" is not a US state. ${advice}` });
}
