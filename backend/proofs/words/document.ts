import type { MailClass, ProofDocument, ProofParagraph } from '@psf/core';

import { listChanges } from '../changes';
import type { ProofContent } from '../content';
import type { ProofFacts } from '../facts';
import { findJurisdiction } from '../jurisdictions';
import { attemptRow, listedAttempts, serviceParagraphs } from './attempts';
import { exhibitParagraphs, exhibitsOf, lostPhotoParagraphs } from './photos';
import { BLANK, counted, sentence } from './phrases';
import { type Execution, endingOf, signerSentences } from './signer';
import { withStandIns } from './standIns';
import { dayText, timeText } from './times';

const MAIL_CLASSES: Record<MailClass, string> = {
  firstClass: ' by first-class mail',
  certified: ' by certified mail',
  registered: ' by registered mail',
  priority: ' by priority mail',
  other: '',
};

const ORDINALS = ['', 'Second ', 'Third ', 'Fourth ', 'Fifth '];

/** A case such as "In re Estate of Lee" has no second party. */
export const hasOneParty = ({ plaintiff }: ProofFacts['caption']) =>
  /^(in re|in the (matter|interest|estate)|matter of|estate of|ex parte)\b/i.test(
    plaintiff
  );

function titleOf({ facts, kind, earlier }: ProofContent) {
  const { titles } = findJurisdiction(facts.caption.jurisdiction);
  const title = titles[facts.isNonService ? 'nonService' : kind];
  if (earlier.length === 0) return title;
  return `${ORDINALS[earlier.length - 1] ?? 'Further '}Amended ${title}`;
}

function amendmentParagraphs({
  earlier,
  facts,
}: ProofContent): ProofParagraph[] {
  const last = earlier.at(-1);
  if (!last) return [];
  // The day on which a paper was signed in ink is not on record.
  const when = last.onPaper ? 'earlier' : `on ${dayText(last.signedAt)}`;
  const changes = listChanges(last.facts, facts).map(({ printed }) => printed);
  const what =
    changes.length > 0
      ? `It ${new Intl.ListFormat('en-US').format(changes)}.`
      : 'Its account of the attempts is unchanged.';
  return [
    {
      text: `This amends and replaces the ${last.title} that I signed ${when}. ${what}`,
    },
  ];
}

function receiptParagraph({ papers }: ProofFacts): ProofParagraph {
  const when = papers.received ? timeText(papers.received) : BLANK;
  return {
    text: `On ${when}, the company received the following papers, to be served on ${papers.recipientName}:`,
    items: papers.documents.length > 0 ? papers.documents : [BLANK],
  };
}

function tableParagraphs({ facts, kind }: ProofContent): ProofParagraph[] {
  const attempts = listedAttempts(facts).map((attempt, index) =>
    attemptRow(attempt, index + 1, facts)
  );
  if (attempts.length === 0) return [];
  const these =
    attempts.length === 1 ? 'attempt' : counted(attempts.length, 'attempt');
  if (kind === 'service') {
    return [
      { text: `Before that service, I made the following ${these}:`, attempts },
    ];
  }
  return [
    { text: `I made the following ${these} to serve the papers:`, attempts },
    {
      text: `I did not serve the papers on ${['that attempt', 'either attempt'][attempts.length - 1] ?? 'any of those attempts'}.`,
    },
  ];
}

/** The signer swears only to what they did themselves. */
function mailingParagraphs({ facts }: ProofContent): ProofParagraph[] {
  return facts.mailings.map((mailing) => {
    const day = dayText(mailing.date);
    const lead = mailing.isOwn
      ? `On ${day}, I`
      : `The company’s records show that on ${day}, ${mailing.sender}`;
    const sent = `${lead} mailed a copy of the papers${MAIL_CLASSES[mailing.class]} from ${mailing.city} to ${mailing.address}`;
    const tracking = mailing.trackingNumber
      ? [`Its tracking number is ${mailing.trackingNumber}`]
      : [];
    return { text: [sent, ...tracking].map(sentence).join(' ') };
  });
}

export function writeDocument(
  content: ProofContent,
  execution: Execution = null
): ProofDocument {
  const { facts, signer } = content;
  const { caption } = facts;
  const { caseNumberLabel, verb } = findJurisdiction(caption.jurisdiction);
  const title = titleOf(content);
  return withStandIns({
    title,
    caption: {
      court: caption.court || BLANK,
      plaintiff: caption.plaintiff || BLANK,
      defendant: caption.defendant || (hasOneParty(caption) ? '' : BLANK),
      caseNumber: `${caseNumberLabel} ${caption.caseNumber || BLANK}`,
    },
    opening: `I, ${signer.name}, ${verb} as follows:`,
    paragraphs: [
      { text: signerSentences(content).join(' ') },
      ...amendmentParagraphs(content),
      receiptParagraph(facts),
      ...facts.attempts
        .filter(({ isProved }) => isProved)
        .flatMap((service) => serviceParagraphs(service, facts)),
      ...tableParagraphs(content),
      ...mailingParagraphs(content),
      ...exhibitParagraphs(content),
      ...lostPhotoParagraphs(content),
    ],
    ...endingOf(content, title, execution),
    exhibits: exhibitsOf(content),
  });
}
