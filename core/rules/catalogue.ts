import { OUTCOMES, type Outcome } from '../evidence/attempt';

export interface FieldSpec {
  kind: 'text' | 'choice' | 'number' | 'yesNo';
  /** Outcomes that offer the field even when no rule requires it. */
  suits: readonly Outcome[];
  choices?: readonly string[];
}

const HANDED = ['personal', 'substitute'] as const;
const SERVICE = [...HANDED, 'posted'] as const;
const NOT_MET = ['substitute', 'posted', 'nonservice'] as const;

export const YES_NO = ['yes', 'no'] as const;

/** Every field that a rule can name, in the order that forms show them. */
export const FIELD_CATALOGUE = {
  personServed: { kind: 'text', suits: HANDED },
  relationship: {
    kind: 'choice',
    suits: ['substitute'],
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
    suits: HANDED,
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
    suits: HANDED,
    choices: ['statedName', 'photoId', 'photograph', 'thirdParty', 'known'],
  },
  livesHere: { kind: 'yesNo', suits: ['substitute'] },
  toldContents: { kind: 'yesNo', suits: HANDED },
  description: { kind: 'text', suits: HANDED },
  sex: { kind: 'choice', suits: HANDED, choices: ['female', 'male', 'unsure'] },
  race: {
    kind: 'choice',
    suits: HANDED,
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
    suits: HANDED,
    choices: ['light', 'medium', 'olive', 'brown', 'dark'],
  },
  age: { kind: 'number', suits: HANDED },
  height: {
    kind: 'choice',
    suits: HANDED,
    choices: ['under60in', 'from60in', 'from64in', 'from69in', 'over72in'],
  },
  weight: {
    kind: 'choice',
    suits: HANDED,
    choices: ['under100lb', 'from100lb', 'from131lb', 'from161lb', 'over200lb'],
  },
  hair: {
    kind: 'choice',
    suits: HANDED,
    choices: ['black', 'brown', 'blond', 'red', 'gray', 'bald', 'other'],
  },
  features: { kind: 'text', suits: HANDED },
  postedWhere: {
    kind: 'choice',
    suits: ['posted'],
    choices: ['frontDoor', 'sideDoor', 'gate', 'other'],
  },
  doorColor: { kind: 'text', suits: ['posted', 'nonservice'] },
  courtOrder: { kind: 'yesNo', suits: ['posted'] },
  spokeWith: { kind: 'text', suits: ['posted', 'nonservice'] },
  vehicles: { kind: 'text', suits: NOT_MET },
  militaryStatus: {
    kind: 'choice',
    suits: OUTCOMES,
    choices: ['notServing', 'activeDuty', 'notKnown'],
  },
  copyMarked: { kind: 'yesNo', suits: SERVICE },
  notes: { kind: 'text', suits: OUTCOMES },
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

export const isCatalogueField = (field: string): field is CatalogueField =>
  Object.hasOwn(FIELD_CATALOGUE, field);

const OWN_QUESTION: FieldSpec = { kind: 'text', suits: [] };

/** A name outside the catalogue is a coordinator's own question. */
export const specOf = (field: string): FieldSpec =>
  isCatalogueField(field) ? FIELD_CATALOGUE[field] : OWN_QUESTION;

/** What can be tapped as a field's answer. Empty when it is typed. */
export function choicesOf(field: string): readonly Choice[] {
  if (!isCatalogueField(field)) return [];
  const spec = FIELD_CATALOGUE[field];
  if (spec.kind === 'yesNo') return YES_NO;
  return spec.kind === 'choice' ? spec.choices : [];
}
