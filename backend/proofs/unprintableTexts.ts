// Finds where a character that stops a proof was typed.
import { type MissingItem, type ProofDocument, addressText } from '@psf/core';

import { type ProofContent, currentLicenses } from './content';
import type { AttemptFacts } from './facts';
import { describeUnprintable } from './unprintable';
import { timeText } from './words/times';

type TypedText = Omit<MissingItem, 'message'> & { where: string; text: string };

const textsOf = (
  source: MissingItem['source'],
  fields: Record<string, [where: string, ...texts: string[]]>
): TypedText[] =>
  Object.entries(fields).map(([field, [where, ...texts]]) => ({
    ...{ source, field, where },
    text: texts.join(' '),
  }));

function textsOfAttempt({
  id,
  time,
  answers,
  exceptions,
  address,
  papers,
}: AttemptFacts) {
  const of = `of the attempt on ${timeText(time)}`;
  return textsOf('attempt', {
    ...Object.fromEntries(
      answers.map(({ field, value }) => [
        field,
        [
          `${field === 'notes' ? 'the notes' : 'an answer'} ${of}`,
          field,
          value,
        ],
      ])
    ),
    exceptions: [
      `the statement ${of}`,
      ...exceptions.map((it) => it.statement),
    ],
    address: [`the address ${of}`, addressText(address), address.county],
    papers: [
      `the recipient or documents ${of}`,
      papers.recipientName,
      ...papers.documents,
    ],
  }).map((text) => ({ ...text, attemptId: id }));
}

function typedTextsOf(content: ProofContent) {
  const { facts, signer, company, wording } = content;
  const { caption } = facts;
  return [
    ...textsOf('job', {
      court: ['the court', caption.court],
      plaintiff: ['the plaintiff', caption.plaintiff],
      defendant: ['the defendant', caption.defendant],
      caseNumber: ['the case number', caption.caseNumber],
    }),
    ...textsOf('company', {
      name: [
        'the company’s details',
        company.name,
        company.address,
        company.phone,
        company.license,
      ],
    }),
    ...textsOf('user', { name: ['your name', signer.name] }),
    ...textsOf('profile', {
      address: [
        'your address',
        wording.closing.includes('{address}') ? signer.address : '',
      ],
      licenses: [
        'your license',
        ...currentLicenses(content).map((it) => it.number),
      ],
    }),
    ...textsOf('wording', { closing: ['the closing', wording.closing] }),
    ...facts.attempts.flatMap(textsOfAttempt),
    ...textsOf('mailing', {
      address: [
        'a mailing',
        ...facts.mailings.flatMap((it) => [
          it.sender,
          it.city,
          it.address,
          it.trackingNumber,
        ]),
      ],
    }),
  ];
}

export function listUnprintable(
  content: ProofContent,
  document: ProofDocument
): MissingItem[] {
  // Some typed texts are not printed, so the document has the last word.
  if (!describeUnprintable(JSON.stringify(document))) return [];
  return typedTextsOf(content).flatMap(({ where, text, ...item }) => {
    const fault = describeUnprintable(text);
    return fault ? { ...item, message: `In ${where}, replace ${fault}` } : [];
  });
}
