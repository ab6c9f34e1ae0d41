// Which of a visit's answers are as true of another job at its door as of its own.
import type { NonServiceReason } from '../common/outcomes';
import { fold } from '../common/text';
import { sameWords } from '../jobs/sameAddress';
import {
  type CatalogueField,
  type Choice,
  isCatalogueField,
  specOf,
} from '../rules/catalogue';
import type { Detail } from './answers';
import { answerTo } from './attemptForm';
import type { Basis } from './basis';
import type { Draft } from './draft';

export type Papers = Pick<
  Basis,
  'recipientName' | 'recipientKind' | 'caseNumber' | 'clientName'
>;

/** What an answer tells of. The `taker` is whoever was handed the papers. */
type Subject = 'door' | 'taker' | 'recipient' | 'papers';

const SUBJECTS: Record<CatalogueField, Subject> = {
  nonServiceCause: 'recipient',
  newAddress: 'recipient',
  personServed: 'taker',
  personTitle: 'recipient',
  relationship: 'recipient',
  capacity: 'recipient',
  identifiedBy: 'taker',
  livesHere: 'taker',
  toldContents: 'papers',
  description: 'taker',
  sex: 'taker',
  race: 'taker',
  skinColor: 'taker',
  age: 'taker',
  height: 'taker',
  weight: 'taker',
  hair: 'taker',
  features: 'taker',
  usualAbode: 'recipient',
  postedWhere: 'door',
  doorColor: 'door',
  courtOrder: 'papers',
  spokeWith: 'door',
  vehicles: 'door',
  militaryStatus: 'recipient',
  copyMarked: 'papers',
  notes: 'papers',
};

const DOOR_REASONS: (NonServiceReason | null)[] = ['noAnswer', 'vacant'];
const DOOR_CAUSES: Choice[] = [
  'noSuchAddress',
  'noAccess',
  'businessClosed',
  'notKnown',
];
const NAMES_NOBODY = /^(.?|the|and|of|for)$/;

/** Nobody came to the door, which is so for every job there. */
export const isAboutTheDoor = (
  draft: Pick<Draft, 'outcome' | 'nonServiceReason'>
) =>
  draft.outcome === 'nonservice' &&
  DOOR_REASONS.includes(draft.nonServiceReason);

export const isSameRecipient = (a: Papers, b: Papers) =>
  sameWords(a.recipientName, b.recipientName);

export function subjectOf({ field, value }: Detail, source: Draft): Subject {
  // A coordinator's own question could be about anything.
  if (!isCatalogueField(field)) return 'recipient';
  if (field === 'notes' && isAboutTheDoor(source)) return 'door';
  if (field === 'nonServiceCause' && DOOR_CAUSES.some((it) => it === value)) {
    return 'door';
  }
  // An agent's title is in the agent's office, and an officer's in one company.
  const isAgent = answerTo(source, 'capacity') === 'registeredAgent';
  return field === 'personTitle' && isAgent ? 'taker' : SUBJECTS[field];
}

const namesIn = ({ recipientName, caseNumber = '', clientName = '' }: Papers) =>
  [
    ...fold(recipientName).split(' '),
    fold(caseNumber),
    fold(clientName),
  ].filter((name) => !NAMES_NOBODY.test(name));

/** Whether a text names a recipient, case or client that only `own` has. */
export function namesOnly(text: string, own: Papers, other: Papers) {
  const [words, shared] = [` ${fold(text)} `, namesIn(other)];
  return namesIn(own).some(
    (name) => !shared.includes(name) && words.includes(` ${name} `)
  );
}

export function isTrueOf(other: Papers, answer: Detail, source: Draft) {
  const subject = subjectOf(answer, source);
  if (subject === 'papers') return false;
  if (subject === 'recipient' && !isSameRecipient(source.basis, other)) {
    return false;
  }
  const isTyped = specOf(answer.field).kind === 'text';
  return !(isTyped && namesOnly(answer.value, source.basis, other));
}
