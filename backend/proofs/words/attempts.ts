import {
  type AttemptRow,
  type NonServiceReason,
  type Papers,
  type ProofParagraph,
  addressText,
  fold,
  isRecipientName,
  isService,
} from '@psf/core';

import { type AttemptFacts, type ProofFacts, answerTo } from '../facts';
import {
  answerSentences,
  descriptionSentences,
  notesSentences,
} from './answers';
import { counted, positionText, quoted, sentence } from './phrases';
import { timeText, weekdayTimeText } from './times';

const REASONS: Record<NonServiceReason, string> = {
  noAnswer: 'There was no answer.',
  vacant: 'The premises were vacant.',
  wrongAddress: 'This was the wrong address.',
  refused: 'Service was refused.',
  other: 'I could not serve the papers.',
};

const EXCEPTIONS: Record<string, string> = {
  noGps: 'My phone could get no GPS position.',
  unsafePhoto: 'It was not safe to take the photographs required.',
  noDoorAccess: 'I could not reach the door.',
};

const FLAGS: Record<AttemptFacts['flags'][number], string> = {
  timeEdited: 'The time of this attempt was entered by hand.',
  mockLocation: 'My phone reported that its position was simulated.',
  clockSkew: 'My phone’s clock was found to differ from the office’s.',
};

/** A fix from further than this before or after the attempt has its own time told. */
const SAME_MOMENT_MS = 10 * 60_000;

function positionSentences({ fix, time, flags, isProved }: AttemptFacts) {
  if (!fix) return [];
  const apartMs = Date.parse(fix.time?.stamp ?? '') - Date.parse(time.stamp);
  const isApart =
    flags.includes('timeEdited') || Math.abs(apartMs) > SAME_MOMENT_MS;
  const when = fix.time && isApart ? timeText(fix.time) : null;
  const position = `${positionText(fix.lat, fix.lon)}, accurate to ${counted(Math.ceil(fix.accuracyM), 'meter')}`;
  // In a table the whole sentence would drown the result.
  if (!isProved) return [`GPS${when ? ` on ${when}` : ''}: ${position}.`];
  // An old record does not say when its fix was taken.
  if (!fix.time) return [`My phone recorded my GPS position as ${position}.`];
  return [
    `${when ? `On ${when}` : 'At that time'}, my phone recorded my GPS position as ${position}.`,
  ];
}

/** How the time, position and photos were got, or why they were not. */
const evidenceSentences = (attempt: AttemptFacts) => [
  ...positionSentences(attempt),
  ...attempt.flags.map((flag) => FLAGS[flag]),
  ...attempt.exceptions
    .flatMap(({ kind, statement }) => [
      EXCEPTIONS[kind] ?? [],
      sentence(`My statement reads: ${quoted(statement)}`),
    ])
    .flat(),
  ...(attempt.lostPhotoCount > 0
    ? [
        `The office did not receive ${counted(attempt.lostPhotoCount, 'photograph')} that I took.`,
      ]
    : []),
];

/** It names the recipient as served only where the record does. */
function mannerOf(attempt: AttemptFacts) {
  const { recipientName } = attempt.papers;
  const named = answerTo(attempt, 'personServed');
  const taker = named ?? 'a person whose name I did not note';
  if (attempt.outcome === 'posted') {
    return `I served ${recipientName} by posting a copy of the papers at that address`;
  }
  if (attempt.outcome === 'substitute') {
    return `I made substituted service on ${recipientName} by leaving a copy of the papers with ${taker}`;
  }
  return attempt.recipientKind === 'business'
    ? `I served ${recipientName} by personally delivering a copy of the papers to ${taker}`
    : `I personally delivered a copy of the papers to ${named ?? recipientName}`;
}

/** The office can change a job between one visit and the next. */
function otherPapersSentences(
  { papers: then }: AttemptFacts,
  { papers }: ProofFacts
) {
  const keyOf = ({ documents }: Papers) => documents.map(fold).sort().join();
  return [
    ...(then.recipientName === papers.recipientName ||
    isRecipientName(then.recipientName, papers.recipientName)
      ? []
      : [`The papers were then to be served on ${then.recipientName}`]),
    ...(keyOf(then) === keyOf(papers)
      ? []
      : [`The papers then were: ${then.documents.join('; ')}`]),
  ].map(sentence);
}

export function serviceParagraphs(
  service: AttemptFacts,
  facts: ProofFacts
): ProofParagraph[] {
  const { time, address } = service;
  const county = address.county ? `, in ${address.county}` : '';
  const delivery = `On ${weekdayTimeText(time)}, at ${addressText(address)}${county}, ${mannerOf(service)}`;
  return [
    [
      sentence(delivery),
      ...answerSentences(service),
      ...otherPapersSentences(service, facts),
    ],
    descriptionSentences(service),
    notesSentences(service),
    evidenceSentences(service),
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => ({ text: sentences.join(' ') }));
}

export const listedAttempts = (facts: ProofFacts) =>
  facts.attempts.filter((it) => !it.isProved);

export const attemptRow = (
  attempt: AttemptFacts,
  number: number,
  facts: ProofFacts
): AttemptRow => ({
  number,
  when: weekdayTimeText(attempt.time),
  address: addressText(attempt.address),
  result: [
    [
      isService(attempt)
        ? sentence(mannerOf(attempt))
        : REASONS[attempt.nonServiceReason ?? 'other'],
    ],
    [
      ...answerSentences(attempt),
      ...otherPapersSentences(attempt, facts),
      ...descriptionSentences(attempt),
    ],
    notesSentences(attempt),
    evidenceSentences(attempt),
  ]
    .map((sentences) => sentences.join(' '))
    .filter(Boolean),
});
