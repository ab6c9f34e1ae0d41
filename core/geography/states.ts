import { normalizedKey } from '../common/text';

/** States, the capital and the territories, by postal code. */
export const STATE_NAMES: Readonly<Record<string, string>> = {
  AL: 'Alabama',
  AK: 'Alaska',
  AS: 'American Samoa',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  GU: 'Guam',
  HI: 'Hawaii',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  MP: 'Northern Mariana Islands',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  PR: 'Puerto Rico',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  VI: 'U.S. Virgin Islands',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
};

export const stateName = (code: string) => STATE_NAMES[code] ?? code;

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

let codes: Map<string, string> | undefined;

const readSpellings = () =>
  new Map<string, string>([
    ...Object.entries(STATE_NAMES).flatMap(([code, name]) =>
      [code, name].map((spelling) => [normalizedKey(spelling), code] as const)
    ),
    ...Object.entries(OTHER_SPELLINGS).flatMap(([code, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, code] as const)
    ),
  ]);

/** The code for a state's code, name or abbreviation, however it is typed. */
export const findStateCode = (text: string) =>
  (codes ??= readSpellings()).get(normalizedKey(text));
