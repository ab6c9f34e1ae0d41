import { OUTCOMES, type Outcome } from '../common/outcomes';

/** The whole numbers that a field takes, and one to show in its error. */
export interface NumberRange {
  min: number;
  max: number;
  example: number;
}

export type FieldSpec = {
  /** Outcomes that offer the field even when no rule requires it. */
  offeredFor: readonly Outcome[];
} & (
  | { kind: 'text' | 'yesNo' }
  | { kind: 'choice'; choices: readonly string[] }
  | { kind: 'number'; range: NumberRange }
);

const HANDED_OVER = ['personal', 'substitute'] as const;
const SERVICE = [...HANDED_OVER, 'posted'] as const;
const RECIPIENT_NOT_SERVED = ['substitute', 'posted', 'nonservice'] as const;

export const YES_NO = ['yes', 'no'] as const;

/** Every field that a rule can name, in the order that forms show them. */
export const FIELD_CATALOGUE = {
  nonServiceCause: {
    kind: 'choice',
    offeredFor: ['nonservice'],
    choices: [
      'moved',
      'unknownThere',
      'noSuchAddress',
      'noAccess',
      'businessClosed',
      'deceased',
      'evading',
      'notKnown',
    ],
  },
  newAddress: { kind: 'text', offeredFor: ['nonservice'] },
  personServed: { kind: 'text', offeredFor: HANDED_OVER },
  personTitle: { kind: 'text', offeredFor: HANDED_OVER },
  relationship: {
    kind: 'choice',
    offeredFor: ['substitute'],
    choices: [
      'spouse',
      'parent',
      'child',
      'relative',
      'roommate',
      'coworker',
      'other',
    ],
  },
  capacity: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: [
      'individual',
      'resident',
      'registeredAgent',
      'officer',
      'inCharge',
      'other',
    ],
  },
  identifiedBy: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: ['statedName', 'photoId', 'photograph', 'thirdParty', 'known'],
  },
  livesHere: { kind: 'yesNo', offeredFor: ['substitute'] },
  toldContents: { kind: 'yesNo', offeredFor: HANDED_OVER },
  description: { kind: 'text', offeredFor: HANDED_OVER },
  sex: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: ['female', 'male', 'unsure'],
  },
  race: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: [
      'asian',
      'black',
      'hispanic',
      'middleEastern',
      'nativeAmerican',
      'pacificIslander',
      'white',
      'unsure',
    ],
  },
  skinColor: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: ['light', 'medium', 'olive', 'brown', 'dark'],
  },
  age: {
    kind: 'number',
    offeredFor: HANDED_OVER,
    range: { min: 0, max: 120, example: 35 },
  },
  height: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: ['under60in', 'from60in', 'from64in', 'from69in', 'over72in'],
  },
  weight: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: ['under100lb', 'from100lb', 'from131lb', 'from161lb', 'over200lb'],
  },
  hair: {
    kind: 'choice',
    offeredFor: HANDED_OVER,
    choices: ['black', 'brown', 'blond', 'red', 'gray', 'bald', 'other'],
  },
  features: { kind: 'text', offeredFor: HANDED_OVER },
  // It is about the recipient, so it follows all that is about who took the papers.
  usualAbode: { kind: 'yesNo', offeredFor: ['substitute', 'posted'] },
  postedWhere: {
    kind: 'choice',
    offeredFor: ['posted'],
    choices: ['frontDoor', 'sideDoor', 'gate', 'other'],
  },
  doorColor: { kind: 'text', offeredFor: ['posted', 'nonservice'] },
  courtOrder: { kind: 'yesNo', offeredFor: ['substitute', 'posted'] },
  spokeWith: { kind: 'text', offeredFor: ['posted', 'nonservice'] },
  vehicles: { kind: 'text', offeredFor: RECIPIENT_NOT_SERVED },
  militaryStatus: {
    kind: 'choice',
    offeredFor: OUTCOMES,
    choices: ['notServing', 'activeDuty', 'notKnown'],
  },
  copyMarked: { kind: 'yesNo', offeredFor: SERVICE },
  notes: { kind: 'text', offeredFor: OUTCOMES },
} as const satisfies Record<string, FieldSpec>;

export type CatalogueField = keyof typeof FIELD_CATALOGUE;

export type Choice =
  | (typeof YES_NO)[number]
  | Extract<
      (typeof FIELD_CATALOGUE)[CatalogueField],
      { kind: 'choice' }
    >['choices'][number];

export const CATALOGUE_FIELDS = Object.keys(
  FIELD_CATALOGUE
) as CatalogueField[];

export const YES_NO_FIELDS = CATALOGUE_FIELDS.filter(
  (field) => FIELD_CATALOGUE[field].kind === 'yesNo'
);

export const isCatalogueField = (field: string): field is CatalogueField =>
  Object.hasOwn(FIELD_CATALOGUE, field);

const OWN_QUESTION: FieldSpec = { kind: 'text', offeredFor: [] };

/** A name outside the catalogue is a coordinator's own question. */
export const specOf = (field: string): FieldSpec =>
  isCatalogueField(field) ? FIELD_CATALOGUE[field] : OWN_QUESTION;

/** Returns null unless the answer is one whole number within the range. */
export function parseNumberAnswer(answer: string, { min, max }: NumberRange) {
  if (!/^(\d+|-[1-9]\d*)$/.test(answer)) return null;
  const value = Number(answer);
  return value >= min && value <= max ? value : null;
}

/** The choices that a field offers. A typed field has none. */
export function choicesOf(field: string): readonly Choice[] {
  if (!isCatalogueField(field)) return [];
  const spec = FIELD_CATALOGUE[field];
  if (spec.kind === 'yesNo') return YES_NO;
  return spec.kind === 'choice' ? spec.choices : [];
}
