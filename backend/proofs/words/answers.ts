// An attempt's answers as sentences. A question with no answer gives none.
import {
  CATALOGUE_FIELDS,
  type CatalogueField,
  isCatalogueField,
} from '@psf/core';

import { type AttemptFacts, answerTo } from '../facts';
import { ANSWER_WORDS } from './answerWords';
import { quoted, sentence } from './phrases';

/** These make one sentence together. */
export const TRAITS: Partial<Record<CatalogueField, string>> = {
  sex: 'sex',
  race: 'race',
  skinColor: 'skin color',
  age: 'approximate age',
  height: 'height',
  weight: 'weight',
  hair: 'hair',
  features: 'other features',
};

/** The sentences that lead to what a server typed. */
const LEADS: Partial<Record<CatalogueField, string>> = {
  newAddress: 'I learned of a new address:',
  personServed: 'I noted the name of PERSON as',
  personTitle: 'The title of PERSON is',
  doorColor: 'I noted the color of the door as',
  spokeWith: 'I spoke with',
  vehicles: 'I noted these vehicles:',
};

export const wasHandedOver = ({ outcome }: AttemptFacts) =>
  outcome === 'personal' || outcome === 'substitute';

/** An older phone takes a newer field as typed text, so any value can turn up. */
function wordsOfChoice(field: CatalogueField, value: string) {
  const words = ANSWER_WORDS[field];
  const typed = value.toLowerCase();
  return Object.entries('says' in words ? words.says : {}).find(
    ([choice]) => choice.toLowerCase() === typed
  )?.[1];
}

/** Takes only our own words, so that nothing in a user's text is replaced. */
function aboutPerson(words: string, attempt: AttemptFacts) {
  const name = wasHandedOver(attempt) && answerTo(attempt, 'personServed');
  const unnamed = wasHandedOver(attempt) ? 'that person' : 'the person I saw';
  const opening = unnamed.charAt(0).toUpperCase() + unnamed.slice(1);
  return words.replace(
    'PERSON',
    (_, index) => name || (index === 0 ? opening : unnamed)
  );
}

function answerSentence(
  attempt: AttemptFacts,
  field: CatalogueField,
  value: string
) {
  const said = wordsOfChoice(field, value);
  if (said) return aboutPerson(said, attempt);
  const lead = LEADS[field] ?? `As to ${ANSWER_WORDS[field].name}, I noted`;
  return `${aboutPerson(lead, attempt)} ${quoted(value)}`;
}

/** All answers but the description and the notes. */
export function answerSentences(attempt: AttemptFacts) {
  const toldElsewhere = [
    ...['description', 'notes', ...Object.keys(TRAITS)],
    ...(wasHandedOver(attempt) ? ['personServed'] : []),
  ];
  const known = CATALOGUE_FIELDS.flatMap((field) => {
    const value = answerTo(attempt, field);
    if (value === undefined || toldElsewhere.includes(field)) return [];
    return answerSentence(attempt, field, value);
  });
  const officeQuestions = attempt.answers
    .filter(({ field }) => !isCatalogueField(field))
    .map(
      ({ field, value }) =>
        `To the question ${quoted(field)} I answered ${quoted(value)}`
    );
  return [...known, ...officeQuestions].map(sentence);
}

export function descriptionSentences(attempt: AttemptFacts) {
  const person = wasHandedOver(attempt)
    ? 'the person who took the papers'
    : 'the person I saw';
  const traits = CATALOGUE_FIELDS.flatMap((field) => {
    const value = TRAITS[field] && answerTo(attempt, field);
    if (!value) return [];
    return `${TRAITS[field]}, ${wordsOfChoice(field, value) ?? value}`;
  });
  const typed = answerTo(attempt, 'description');
  const lead = `I describe ${person} as follows:`;
  const typedLead = wasHandedOver(attempt) ? lead : 'My description reads:';
  return [
    ...(traits.length > 0 ? [`${lead} ${traits.join('; ')}`] : []),
    ...(typed
      ? [`${traits.length > 0 ? 'I also noted:' : typedLead} ${quoted(typed)}`]
      : []),
  ].map(sentence);
}

export function notesSentences(attempt: AttemptFacts) {
  const notes = answerTo(attempt, 'notes');
  return notes ? [sentence(`My notes read: ${quoted(notes)}`)] : [];
}
