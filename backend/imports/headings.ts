// What clients call each field, and which row of a sheet holds those names.
import { type ImportField, type SheetRow, fold } from '@psf/core';

const ROWS_SEARCHED = 50;
const LONGEST_HEADING = 80;
const MIN_KNOWN_HEADINGS = 2;

const SHORT_WORDS: Record<string, string> = {
  no: 'number',
  num: 'number',
  nbr: 'number',
  addr: 'address',
  ref: 'reference',
  acct: 'account',
  def: 'defendant',
  svc: 'service',
  dt: 'date',
  zipcode: 'zip code',
  s: '',
};

/** `Debtor's Addr1` is `debtor address 1`, and `CaseNo.` is `case number`. */
export const headingKey = (heading: string) =>
  fold(
    heading
      .slice(0, LONGEST_HEADING)
      .replaceAll('#', ' number ')
      .replace(/([a-z])([A-Z\d])|([A-Z])(\d)/g, '$1$3 $2$4')
  )
    .split(' ')
    .map((word) =>
      Object.hasOwn(SHORT_WORDS, word) ? SHORT_WORDS[word] : word
    )
    .filter(Boolean)
    .join(' ');

const SERVEE =
  'recipient|servee|(person|party|name|entity) (to|to be|being) served?';
const PARTY = 'debtor|tenant|witness|resident|borrower|consumer|subject|party';
const WHO = `((${SERVEE}|${PARTY}|defendant|respondent) )?`;
const AT_SERVICE = '(service|serve|serve at|physical|property|premises) ';

/** The service address is preferred to any other, and a mailing address comes last. */
const addressPart = (names: string) => [
  `${AT_SERVICE}(${names})`,
  `${WHO}(home |residence )?(${names})`,
  `mailing (${names})`,
];

/** Each field's headings, as patterns for a whole `headingKey`, the surest first. */
const HEADINGS: Record<ImportField, string[]> = {
  caseNumber: [
    '(court )?(case|cause|docket|index|civil action|suit)( number| id)?|court (file )?number',
  ],
  recipientName: [
    `(${SERVEE})( full)?( name)?|serve( to| on| upon)?|who to serve`,
    `(${PARTY})s?( full)?( name)?`,
    '(full )?name',
  ],
  firstName: [`${WHO}(first( name)?|given name|f ?name|firstname)`],
  middleName: [`${WHO}(middle( name| initial)?|m ?i)`],
  lastName: [`${WHO}(last( name)?|surname|family name|l ?name|lastname)`],
  nameSuffix: [`${WHO}(name )?suffix`],
  address: [
    'address (for|of) service|serve at',
    ...addressPart('(full |street )?address( line)?( 1)?|street( 1)?'),
  ],
  unit: addressPart(
    '(unit|apt|apartment|suite|apt unit|apt suite|unit apt)( number)?'
  ),
  city: addressPart('city|town|city (state|st)( zip( code)?)?|csz'),
  state: addressPart('state|st'),
  postcode: addressPart('zip( code| 4| 5)?|postal( code)?|post ?code'),
  county: addressPart('county|parish|borough'),
  coordinates: ['coordinates|gps|lat(itude)? (lng|lon|long|longitude)'],
  documents: [
    '(documents?|docs?|papers?|pleadings?)( to (be )?served?| types?| title)?|type of (documents?|papers?|process)|notice( type)?',
  ],
  dueDate: [
    '(service )?(due( date| by| on)?|date due|deadline)|(must )?served? by( date)?|last day to serve',
  ],
  court: ['court( name)?|name of court', 'venue'],
  plaintiff: [
    '(plaintiff|petitioner)s?( name)?',
    '(creditor|landlord)( name)?',
  ],
  defendant: ['(defendant|respondent)s?( name)?'],
  clientReference: [
    '((client|our|firm|your) )?(reference|file|matter)( number| id)?',
    '(account|claim|loan)( number| id)?',
  ],
  server: ['(process |assigned )?server( name| email)?|assigned to'],
  isRush: ['(is )?rush|priority|urgent'],
  instructions: [
    '((special|service) )?instructions?',
    '(service )?(notes?|comments?|remarks?)',
  ],
  hazard: ['hazards?|warnings?|cautions?|safety( notes?| concerns?)?'],
};

const PATTERNS = Object.entries(HEADINGS).flatMap(([field, patterns]) =>
  patterns.map((pattern, rank) => ({
    field: field as ImportField,
    rank,
    pattern: new RegExp(`^(${pattern})$`),
  }))
);

/** The field that a heading names. The lower its `rank`, the surer. */
export function fieldOfHeading(heading: string) {
  const key = headingKey(heading);
  return PATTERNS.find(({ pattern }) => pattern.test(key));
}

/** Finds the row with the most known headings. `alsoKnown` are a client's own keys. */
function bestRow(rows: SheetRow[], alsoKnown = new Set<string>()) {
  const isKnown = (cell: string) =>
    cell !== '' && (fieldOfHeading(cell) || alsoKnown.has(headingKey(cell)));
  const [best] = rows
    .slice(0, ROWS_SEARCHED)
    .map(({ number, cells }) => ({
      number,
      score: new Set(cells.filter(isKnown)).size,
    }))
    .sort((a, b) => b.score - a.score);
  return best && best.score >= MIN_KNOWN_HEADINGS ? best : null;
}

/** How many known headings the sheet has. 0 means that it shows no sign of jobs. */
export const scoreHeadings = (rows: SheetRow[]) => bestRow(rows)?.score ?? 0;

/** Unknown headings stand right above the first row with a house number or ZIP code. */
function rowAboveData(rows: SheetRow[]) {
  const filled = (row?: SheetRow) => row?.cells.filter(Boolean).length ?? 0;
  const first = rows.findIndex(
    (row) =>
      filled(row) > 1 && /(^|\t)\d+ \p{L}|\d{5}/u.test(row.cells.join('\t'))
  );
  const above = rows[first - 1];
  return filled(above) > 1 ? above : undefined;
}

/** The number of the row of headings, or null if the sheet starts with its jobs. */
export const findHeadingRow = (rows: SheetRow[], alsoKnown?: Set<string>) =>
  (bestRow(rows, alsoKnown) ?? rowAboveData(rows.slice(0, ROWS_SEARCHED)))
    ?.number ?? null;
