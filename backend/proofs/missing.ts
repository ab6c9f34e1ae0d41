// What keeps a proof from being signed, each with where it is filled in.
import {
  CLOCK_TOLERANCE_MS,
  type MissingItem,
  type ProofSource,
} from '@psf/core';

import { type ProofContent, closingHas, currentLicenses } from './content';
import { type AttemptFacts, type ProofFacts, answerTo } from './facts';
import { findJurisdiction } from './jurisdictions';
import { ANSWER_WORDS } from './words/answerWords';
import { descriptionSentences, wasHandedOver } from './words/answers';
import { hasOneParty } from './words/document';
import { licenseTitle } from './words/signer';
import { dayText, minuteOf, timeText } from './words/times';

const ADULT_AGE = 18;

/** Each check is whether it fails, the field, and what to do about it. */
const failing = (
  source: ProofSource,
  checks: [boolean, string, string][]
): MissingItem[] =>
  checks.flatMap(([fails, field, message]) =>
    fails ? { message, source, field } : []
  );

function missingFromJob({ caption, papers, attempts }: ProofFacts) {
  const { received } = papers;
  const isReceivedLate =
    received !== null &&
    attempts.some(({ time }) => minuteOf(time) < minuteOf(received));
  return failing('job', [
    [!caption.court, 'court', 'Add the court'],
    [!caption.plaintiff, 'plaintiff', 'Add the plaintiff'],
    [
      !caption.defendant && !hasOneParty(caption),
      'defendant',
      'Add the defendant',
    ],
    [!caption.caseNumber, 'caseNumber', 'Add the case number'],
    [papers.documents.length === 0, 'documents', 'Add the documents'],
    [!received, 'receivedAt', 'Add when the papers were received'],
    [
      isReceivedLate,
      'receivedAt',
      'Correct when the papers were received: it is later than an attempt to serve them',
    ],
  ]);
}

function missingLicenses(content: ProofContent) {
  const { doors, licenses, facts } = content;
  const current = currentLicenses(content);
  return [...new Set(doors.map(({ state }) => state))].flatMap((state) => {
    const { needsLicense, needsLicenseExpiry, licenseName } =
      findJurisdiction(state);
    const inState = (it: { state: string }) => it.state === state;
    const isNeeded =
      state === facts.caption.jurisdiction &&
      doors.filter(inState).some(({ county }) => needsLicense?.(county));
    const held = current.filter(inState);
    const lapsedOn = licenses
      .filter(inState)
      .map(({ expires }) => expires)
      .sort()
      .at(-1);
    return failing('profile', [
      [
        isNeeded && !licenses.some(inState),
        'licenses',
        `Add your ${licenseName}`,
      ],
      [
        held.length === 0 && Boolean(lapsedOn),
        'licenses',
        `Update your ${licenseTitle(state)}: it expired on ${lapsedOn && dayText(lapsedOn)}`,
      ],
      [
        isNeeded &&
          Boolean(needsLicenseExpiry) &&
          held.some((it) => !it.expires),
        'licenses',
        `Add the date on which your ${licenseName} expires`,
      ],
    ]);
  });
}

function missingFromProfile(content: ProofContent) {
  const { signer, wording, facts } = content;
  const { dateOfBirth, address } = signer;
  const adultOn = dateOfBirth?.replace(
    /^\d+/,
    (year) => `${Number(year) + ADULT_AGE}`
  );
  const wasMinor = facts.attempts.some(
    ({ time }) => time.stamp < (adultOn ?? '')
  );
  return [
    ...failing('profile', [
      [
        closingHas(wording, 'dateOfBirth') && !dateOfBirth,
        'dateOfBirth',
        'Add your date of birth',
      ],
      [
        wasMinor,
        'dateOfBirth',
        `Check your date of birth: it makes you under ${ADULT_AGE}`,
      ],
      [
        closingHas(wording, 'address') && !address,
        'address',
        'Add your address',
      ],
    ]),
    ...missingLicenses(content),
  ];
}

function missingAnswers(service: AttemptFacts, facts: ProofFacts) {
  const { neededAnswers = [] } = findJurisdiction(facts.caption.jurisdiction);
  const fields = neededAnswers
    .filter(
      ({ outcomes, appliesTo }) =>
        outcomes.includes(service.outcome) && (appliesTo?.(service) ?? true)
    )
    .flatMap((needed) => needed.fields);
  const wentToRecipient =
    service.outcome === 'personal' && service.recipientKind === 'person';
  const isTakerUnknown =
    wasHandedOver(service) &&
    !wentToRecipient &&
    !answerTo(service, 'personServed') &&
    descriptionSentences(service).length === 0;
  return failing('attempt', [
    [
      isTakerUnknown,
      'personServed',
      'Add the name or a description of the person who took the papers',
    ],
    ...[...new Set(fields)].map((field): [boolean, string, string] => [
      !answerTo(service, field),
      field,
      `Add ${ANSWER_WORDS[field].name}`,
    ]),
  ]).map((item) => ({ ...item, attemptId: service.id }));
}

/** A phone whose clock was ahead would have its server swear to what is yet to happen. */
const missingTime = ({ id, time }: AttemptFacts) =>
  failing('attempt', [
    [
      Date.parse(time.stamp) > Date.now() + CLOCK_TOLERANCE_MS,
      'attemptedAt',
      `Correct the time of the attempt of ${timeText(time)}: it is in the future`,
    ],
  ]).map((item) => ({ ...item, attemptId: id }));

export function listMissing(content: ProofContent): MissingItem[] {
  const { facts, company } = content;
  return [
    ...missingFromJob(facts),
    ...failing('company', [
      [!company.name, 'name', 'Add the company’s name'],
      [!company.address, 'address', 'Add the company’s address'],
    ]),
    ...missingFromProfile(content),
    ...facts.attempts.flatMap(missingTime),
    ...facts.attempts
      .filter(({ isProved }) => isProved)
      .flatMap((service) => missingAnswers(service, facts)),
  ];
}
