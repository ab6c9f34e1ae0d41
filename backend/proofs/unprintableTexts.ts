// Finds where a character that stops a proof was typed.
import { type MissingItem, type ProofDocument, addressText } from '@psf/core';

import { type ProofContent, closingHas, currentLicenses } from './content';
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
  const typed = answers.flatMap(({ field, value }) =>
    textsOf('attempt', {
      [field]: [
        `${field === 'notes' ? 'the notes' : 'an answer'} ${of}`,
        value,
      ],
    })
  );
  const others = textsOf('attempt', {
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
  });
  return [...typed, ...others].map((text) => ({ ...text, attemptId: id }));
}

/** A question is the office's, so all that a correction can do is leave it out. */
const unprintableQuestions = ({ id, answers }: AttemptFacts) =>
  answers.flatMap(({ field }): MissingItem[] => {
    const fault = describeUnprintable(field);
    const message = `The office’s question “${field}” holds ${fault}. Clear its answer, and give it in the notes`;
    return fault ? [{ message, source: 'attempt', field, attemptId: id }] : [];
  });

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
        closingHas(wording, 'address') ? signer.address : '',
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
  const typed = typedTextsOf(content).flatMap(({ where, text, ...item }) => {
    const fault = describeUnprintable(text);
    return fault ? { ...item, message: `In ${where}, replace ${fault}` } : [];
  });
  return [...typed, ...content.facts.attempts.flatMap(unprintableQuestions)];
}
