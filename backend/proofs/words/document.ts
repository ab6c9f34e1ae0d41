import type {
  MailClass,
  ProofDocument,
  ProofExhibit,
  ProofParagraph,
} from '@psf/core';

import { listChanges } from '../changes';
import type { PhotoFacts, ProofContent } from '../content';
import type { AttemptFacts, ProofFacts } from '../facts';
import { findJurisdiction } from '../jurisdictions';
import { attemptRow, serviceParagraphs } from './attempts';
import { BLANK, counted, positionText, sentence } from './phrases';
import { type Execution, endingOf, signerSentences } from './signer';
import { dayText, timeText, weekdayTimeText } from './times';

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

function titleOf({ facts, kind, hasFailed, earlier }: ProofContent) {
  const { titles } = findJurisdiction(facts.caption.jurisdiction);
  const title = titles[kind === 'diligence' && hasFailed ? 'nonService' : kind];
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

const listedAttempts = (facts: ProofFacts) =>
  facts.attempts.filter((it) => !it.isProved);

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

function exhibitParagraphs({
  photos: { length },
}: ProofContent): ProofParagraph[] {
  if (length === 0) return [];
  const lead =
    length === 1
      ? 'Exhibit 1 is a photograph that I took. It bears'
      : `Exhibits 1 ${length === 2 ? 'and' : 'through'} ${length} are photographs that I took. Each bears`;
  return [
    {
      text: `${lead} the date, the time and any GPS position that my phone recorded automatically when it was taken.`,
    },
  ];
}

function exhibitOf(
  photo: PhotoFacts,
  number: number,
  attempt: AttemptFacts,
  facts: ProofFacts
): ProofExhibit {
  const { lat, lon } = photo;
  const visit = attempt.isProved
    ? 'the service'
    : `attempt ${listedAttempts(facts).indexOf(attempt) + 1}`;
  return {
    title: `Exhibit ${number}`,
    description: `From my record of ${visit}, on ${dayText(attempt.time.stamp)}, at ${attempt.address.addressLine}, ${attempt.address.city}`,
    stamp: [
      weekdayTimeText(photo.time),
      lat === null || lon === null
        ? 'No GPS position was recorded with this photo'
        : `GPS ${positionText(lat, lon)}`,
    ],
    photo: photo.file,
  };
}

const exhibitsOf = ({ facts, photos }: ProofContent) =>
  photos.flatMap((photo, index) => {
    const attempt = facts.attempts.find(({ id }) => id === photo.attemptId);
    return attempt ? exhibitOf(photo, index + 1, attempt, facts) : [];
  });

export function writeDocument(
  content: ProofContent,
  execution: Execution = null
): ProofDocument {
  const { facts, signer } = content;
  const { caption } = facts;
  const { caseNumberLabel, verb } = findJurisdiction(caption.jurisdiction);
  const title = titleOf(content);
  return {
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
    ],
    ...endingOf(content, title, execution),
    exhibits: exhibitsOf(content),
  };
}
