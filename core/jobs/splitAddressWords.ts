// What the words of an address say of where its street ends and its city begins.
// Each function takes words that are in lower case, without punctuation.

const setOf = (words: string) => new Set(words.split(' '));

/** Followed by a number or a letter. */
const UNITS = setOf(
  '# apt apartment unit ste suite bldg blg building fl flr floor rm room lot spc ' +
    'space trlr trailer dept ph pmb box pob lockbox no number'
);
/** Followed by a number. */
const ROUTES = setOf('hwy highway rt rte route fm cr sr us interstate loop');
/** These name a part of a building by themselves. */
const PARTS = setOf(
  'rear basement bsmt upstairs downstairs penthouse lobby floor flr frnt uppr lowr'
);
/** These do so unless a name comes with them, as in Front Royal. */
const PLAIN_WORDS = setOf(
  'front back side upper lower left right top bottom ground main middle first ' +
    'second third fourth fifth one two three four five level door entrance gate ' +
    'desk house cottage garage office annex wing tower studio duplex guest ' +
    'home work residence business the in at of'
);
const STREET_TYPES = setOf(
  'st street ave av avenue blvd boulevard rd road dr drive ln lane ct crt court ' +
    'cir circle pl place ter terrace trl trail way pkwy parkway hwy highway ' +
    'fwy freeway expy expressway tpke turnpike'
);
/** After a street type, these may be more of the street or the start of the city. */
const STREET_TAILS = setOf(
  'n s e w north south east west no so northeast northwest southeast southwest ' +
    'ext extension extended byp bypass bus loop spur connector access frontage ' +
    'service plaza plz square sq mall row pike alley crossing cutoff of de del'
);
const QUADRANTS = setOf('ne nw se sw');
/** `12 Oak St Louis` may be in St. Louis. */
const SAINTS = setOf(
  'albans ann anthony augustine bernard charles clair clairsville cloud croix ' +
    'francis francisville george helena helens ignace james john johns johnsbury ' +
    'joseph louis martinville marys matthews michael michaels paul pauls pete ' +
    'peter peters petersburg robert rose simons thomas'
);
/** No town has one of these in its name. */
const PREMISES = setOf(
  'apt apts apartment apartments unit suite suites bldg building condo condos ' +
    'condominium condominiums townhomes townhouses lofts towers residences ' +
    'hotel motel hospital clinic complex dorm dormitory jail prison facility ' +
    'courthouse trailer rv mhp room dept department attn attention inc llc ' +
    'corp company division'
);
/** Buildings end in these more often than towns do. */
const BUILDING_ENDINGS = setOf(
  'tower plaza center centre ctr manor estates villas flats commons house hall ' +
    'inn lodge mall campus square home homes living community office offices ' +
    'annex wing pavilion school university college church club resort arms ' +
    'terminal marina campground'
);
const INNER_ENDINGS = setOf(
  'tower plaza center centre manor estates hall inn mall square street avenue ave blvd rd road'
);
const TOWNS_WITH_THE = setOf('bronx colony dalles plains villages woodlands');

export const isSaint = (word: string) => SAINTS.has(word);
export const isRouteWord = (word: string) => ROUTES.has(word);

const hasDigit = (word: string) => /\d/.test(word);
const isLetter = (word: string) => /^[a-z]$/.test(word);
const isUnitWord = (word: string) =>
  UNITS.has(word) || PARTS.has(word) || PLAIN_WORDS.has(word) || isLetter(word);

/** False for a unit, a building or a street, and for the few towns named like one. */
export function isLikeCity(words: string[]) {
  const [first = '', second = ''] = words;
  const last = words.at(-1) ?? '';
  const isWingOrUnit = words.every(
    (word) => isUnitWord(word) || STREET_TAILS.has(word) || QUADRANTS.has(word)
  );
  return !(
    isWingOrUnit ||
    words.some((w) => hasDigit(w) || PREMISES.has(w) || PARTS.has(w)) ||
    first.startsWith('#') ||
    QUADRANTS.has(first) ||
    // Of single letters, only those of N Miami and O Fallon begin a town.
    /^[^nsewo]$/.test(first) ||
    (UNITS.has(first) && second.length <= 2) ||
    (first === 'the' && !TOWNS_WITH_THE.has(second)) ||
    /^(co|care of) |\b(home|business|office|industrial) park$/.test(
      words.join(' ')
    ) ||
    BUILDING_ENDINGS.has(last) ||
    // A building or a street, and then the town.
    words.slice(1, -1).some((word) => INNER_ENDINGS.has(word)) ||
    (words.length > 1 && STREET_TYPES.has(last)) ||
    /^(county|parish)$/.test(last)
  );
}

/** Whether a street line can end with the word at this index. */
export function endsStreet(words: string[], at: number) {
  const [word = '', before = ''] = [words[at], words[at - 1]];
  if (/^#./.test(word) || PARTS.has(word)) return at >= 1;
  if (hasDigit(word)) return UNITS.has(before) || ROUTES.has(before);
  if (isLetter(word)) return UNITS.has(before);
  // A street has a name before its type, unlike Avenue B or N Dr King.
  const isNamed = at >= 2 && !(isLetter(before) && word === 'dr');
  return isNamed && (STREET_TYPES.has(word) || QUADRANTS.has(word));
}

/** Whether the word at this index may belong to the street as well as to the city. */
export function isInDoubt(words: string[], at: number) {
  const word = words[at] ?? '';
  return (
    isUnitWord(word) ||
    STREET_TAILS.has(word) ||
    (words[at - 1] === 'st' && isSaint(word))
  );
}

/** Whether a word may begin a longer name of the town after it, as in North Miami. */
export const mayBeginTown = (word: string) =>
  /^(north|south|east|west|new|old|upper|lower|port|lake|fort|mount)$/.test(
    word
  );

const SHORT_WORDS = new Map(
  Object.entries({
    saint: 'st',
    sainte: 'ste',
    fort: 'ft',
    mount: 'mt',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    heights: 'hts',
    township: 'twp',
  })
);

/** One spelling of a town's name. */
export const townKeyOf = (words: string[]) =>
  words.map((word) => SHORT_WORDS.get(word) ?? word).join('');
