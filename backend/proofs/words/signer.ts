// What a proof says of whoever signs it, and how it ends.
import {
  type License,
  type ProofDocument,
  type SigningPlace,
  fillClosing,
  stateName,
} from '@psf/core';

import { type ProofContent, currentLicenses } from '../content';
import type { DoorTime } from '../facts';
import { findJurisdiction } from '../jurisdictions';
import { BLANK, sentence } from './phrases';
import { dayText, formatDay, timeText } from './times';

/** Null in a draft, and in a copy for ink. */
export type Execution = { time: DoorTime; place: SigningPlace } | null;

const SHORT_BLANK = '______';

/** "Texas certification number" */
export const licenseTitle = (state: string) =>
  `${stateName(state)} ${findJurisdiction(state).licenseName}`;

function licenseSentence({ state, number, county, expires }: License) {
  const issued = county ? `, issued in ${county}` : '';
  const expiry = expires ? `, and it expires on ${dayText(expires)}` : '';
  return sentence(`My ${licenseTitle(state)} is ${number}${issued}${expiry}`);
}

export function signerSentences(content: ProofContent) {
  const { name, address, license } = content.company;
  return [
    'I am at least 18 years old, and I am not a party to this case.',
    sentence(`I serve papers for ${name || BLANK}, of ${address || BLANK}`),
    ...(license
      ? [sentence(`The company’s license number is ${license}`)]
      : []),
    ...currentLicenses(content).map(licenseSentence),
  ];
}

/** Louisiana has parishes, and Alaska boroughs. */
const blankCounty = ({ doors }: ProofContent) =>
  doors.at(-1)?.county.endsWith(' County') ? `${BLANK} County` : BLANK;

function closingOf(content: ProofContent, title: string, execution: Execution) {
  const { wording, signer } = content;
  const day = (pattern: string, blank: string) =>
    execution ? formatDay(execution.time.stamp, pattern) : blank;
  return fillClosing(wording.closing, {
    name: signer.name,
    dateOfBirth: signer.dateOfBirth ? dayText(signer.dateOfBirth) : BLANK,
    address: signer.address || BLANK,
    document: title,
    county: execution?.place.county ?? blankCounty(content),
    state: execution ? stateName(execution.place.state) : BLANK,
    date: execution ? dayText(execution.time.stamp) : BLANK,
    day: day('do', SHORT_BLANK),
    month: day('MMMM', BLANK),
    year: day('yyyy', SHORT_BLANK),
  });
}

export function endingOf(
  content: ProofContent,
  title: string,
  execution: Execution
): Pick<ProofDocument, 'closing' | 'signer' | 'notary'> {
  const { signer, company, wording } = content;
  return {
    closing: closingOf(content, title, execution),
    signer: [
      signer.name,
      ...currentLicenses(content).map(
        ({ state, number }) => `${licenseTitle(state)} ${number}`
      ),
      [company.name, company.phone].filter(Boolean).join(', '),
      ...(execution
        ? [
            `Signed on ${timeText(execution.time)}`,
            `in ${execution.place.county}, ${stateName(execution.place.state)}`,
          ]
        : [
            `Signed on ${BLANK}${BLANK}`,
            `in ${blankCounty(content)}, ${BLANK}`,
          ]),
    ].filter(Boolean),
    notary: wording.hasNotaryBlock
      ? [
          `State of ${BLANK}, County of ${BLANK}`,
          `Signed and sworn to or affirmed before me on ${BLANK} by ${sentence(signer.name)}`,
          `My commission expires on ${BLANK}.`,
          'Notary public',
        ]
      : null,
  };
}
