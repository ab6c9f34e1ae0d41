// What clients call each field.
import { type ImportField, fold } from '@psf/core';

const LONGEST_HEADING = 80;

/** Follows the heading of a column that its workbook hides. */
export const HIDDEN = ' (hidden)';
const RANK_OF_HIDDEN = 100;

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

/** `Address 1` is an address like any other, and so is one that is hidden. */
export const plainKey = (heading: string) =>
  headingKey(heading).replace(/ (1\b|hidden$)/g, '');

export const isHidden = (heading: string) => heading.endsWith(HIDDEN);

const SERVEE =
  'recipient|servee|(person|party|name|entity) (to|to be|being) served?';
const PARTY = 'debtor|tenant|witness|borrower|consumer';
/** Beside a column of names, these hold a role or an account's code. */
const VAGUE_PARTY = 'resident|subject|party';
export const PERSON = `(${SERVEE}|${PARTY}|${VAGUE_PARTY}|defendant|respondent)`;
const WHO = `(${PERSON} )?`;
const UNIT = '(unit|apt|apartment|suite|ste)';
const CASE = '(court )?(case|cause|docket|index|civil action|suit)';

/** The service address is preferred to any other, and a mailing address comes last. */
const addressPart = (names: string) => [
  `${WHO}(service|serve|serve at) (${names})`,
  `${PERSON} (home |residence |physical )?(${names})`,
  `(physical|property|premises) (${names})`,
  `(home |residence )?(${names})`,
  `${WHO}mailing (${names})`,
];

/** Each field's headings, as patterns for a whole `headingKey`, the surest first. */
const HEADINGS: Record<ImportField, string[]> = {
  caseNumber: [
    `${CASE} number|court (file )?number`,
    '(court )?(case|docket|civil action)',
    `${CASE}( id)?`,
  ],
  recipientName: [
    `(${SERVEE})( full)?( name)?|serve (to|on|upon)|who to serve`,
    `(${PARTY})s?( full)?( name)?|(${VAGUE_PARTY})s?( full)? name`,
    '(full )?name',
    `(${VAGUE_PARTY})s?|serve`,
  ],
  firstName: [`${WHO}(first( name)?|given name|f ?name|firstname)`],
  middleName: [`${WHO}(middle( name| initial)?|m ?i)`],
  lastName: [`${WHO}(last( name)?|surname|family name|l ?name|lastname)`],
  nameSuffix: [`${WHO}(name )?suffix`],
  address: [
    'address (for|of) service|serve at',
    ...addressPart('(full |street )?address( line)?|street( name)?'),
  ],
  unit: addressPart(`${UNIT}( (or )?${UNIT})*( number)?`),
  city: addressPart('city|town|city (state|st)( zip( code)?)?|csz'),
  state: addressPart('state|st'),
  postcode: addressPart('zip( code| 4| 5)?|postal( code)?|post ?code'),
  county: addressPart('county|parish|borough'),
  coordinates: ['coordinates|gps|lat(itude)? (lng|lon|long|longitude)'],
  documents: [
    '(documents?|docs?|papers?|pleadings?)( to (be )?served?| types?| title)?|type of (documents?|papers?|process)|notice( type)?',
  ],
  dueDate: [
    '(must )?served? by( date)?|last day to serve|service (due( date| by)?|deadline)',
    'deadline',
    // These may be the rent's, and the last may be an amount.
    'due (date|by|on)|date due',
    'due',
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
  const key = plainKey(heading);
  const found = PATTERNS.find(({ pattern }) => pattern.test(key));
  if (!found) return;
  const rank = found.rank + (isHidden(heading) ? RANK_OF_HIDDEN : 0);
  return { field: found.field, rank };
}

const NAME = '( (full|first|last))?( name)?';
const FURTHER_PERSON = new RegExp(
  `^((co ?|(second|2nd|additional|other|joint) )${PERSON}s?|(${PERSON}( name)?|name) (number )?[2-9])${NAME}$`
);

/** Such as `Co-debtor` or `Defendant 2`. */
export const isFurtherPerson = (heading: string) =>
  FURTHER_PERSON.test(plainKey(heading));
