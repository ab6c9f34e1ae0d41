// How the facts of today differ from those that a signed proof swears to.
import { matchesStored } from '../http/edits';
import type { AttemptFacts, ProofFacts } from './facts';
import { attemptRow, serviceParagraphs } from './words/attempts';
import { minuteOf } from './words/times';

type Items = { id: string }[];

const hasOthers = (items: Items, known: Items) =>
  items.some(({ id }) => known.every((it) => it.id !== id));

/** A job that moves to another zone has still received its papers at that moment. */
const receiptOf = ({ papers: { received, ...papers } }: ProofFacts) => ({
  ...papers,
  minute: received && minuteOf(received),
});

const wordsOf = (attempt: AttemptFacts, facts: ProofFacts) =>
  JSON.stringify([
    attempt.isProved
      ? serviceParagraphs(attempt, facts)
      : attemptRow(attempt, 0, facts),
    attempt.photoIds,
  ]);

/**
 * Each change in the words of the screen, and of the amended proof. Both sets of
 * facts are put in today's words, so one that is not printed changes nothing.
 */
export function listChanges(signed: ProofFacts, now: ProofFacts) {
  const kept = signed.attempts.flatMap((old) => {
    const attempt = now.attempts.find(({ id }) => id === old.id);
    return attempt ? { old, attempt } : [];
  });
  const hasCorrected = kept.some(({ old, attempt }) => {
    const inOldPlace = { ...attempt, isProved: old.isProved };
    return (
      !matchesStored(inOldPlace, old) &&
      wordsOf(inOldPlace, now) !== wordsOf(old, signed)
    );
  });
  const provesAnother = kept.some(
    ({ old, attempt }) =>
      old.isProved !== attempt.isProved && old.outcome === attempt.outcome
  );
  const changes: [boolean, string, string][] = [
    [
      !matchesStored(now.caption, signed.caption),
      'The court, parties, case number or jurisdiction changed.',
      'corrects the caption',
    ],
    [
      !matchesStored(receiptOf(now), receiptOf(signed)),
      'The recipient, the documents or the time they were received changed.',
      'corrects what is said of the papers',
    ],
    [
      hasCorrected,
      'An attempt was corrected.',
      'corrects the account of an attempt',
    ],
    [
      provesAnother,
      'Another service now stands.',
      'changes which service is proved',
    ],
    [
      hasOthers(now.attempts, signed.attempts),
      'An attempt was added.',
      'adds an attempt',
    ],
    [
      hasOthers(signed.attempts, now.attempts),
      'An attempt was taken out.',
      'withdraws an attempt',
    ],
    [
      hasOthers(now.mailings, signed.mailings),
      'A mailing was recorded.',
      'adds a mailing',
    ],
    [
      hasOthers(signed.mailings, now.mailings),
      'A mailing was taken out.',
      'withdraws a mailing',
    ],
    [
      signed.isNonService && now.isServed === true,
      'It declares non-service, and the record now has a service.',
      'no longer declares non-service, since the company’s records now show a service',
    ],
  ];
  return changes.flatMap(([applies, shown, printed]) =>
    applies ? { shown, printed } : []
  );
}
