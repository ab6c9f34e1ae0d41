// How the facts of today differ from those that a signed proof swears to.
import { matchesStored } from '../http/edits';
import type { ProofFacts } from './facts';

function compareLists<Item extends { id: string }>(
  signed: Item[],
  now: Item[]
) {
  const findIn = (items: Item[], wanted: Item) =>
    items.find(({ id }) => id === wanted.id);
  return {
    hasAdded: now.some((item) => !findIn(signed, item)),
    hasRemoved: signed.some((item) => !findIn(now, item)),
    hasCorrected: signed.some(
      (item) => !matchesStored(findIn(now, item) ?? item, item)
    ),
  };
}

/** Each change in the words of the screen, and of the amended proof. */
export function listChanges(signed: ProofFacts, now: ProofFacts) {
  const attempts = compareLists(signed.attempts, now.attempts);
  const mailings = compareLists(signed.mailings, now.mailings);
  const changes: [boolean, string, string][] = [
    [
      !matchesStored(now.caption, signed.caption),
      'The court, parties, case number or jurisdiction changed.',
      'corrects the caption',
    ],
    [
      !matchesStored(now.papers, signed.papers),
      'The recipient, the documents or the time they were received changed.',
      'corrects what is said of the papers',
    ],
    [
      attempts.hasCorrected,
      'An attempt was corrected.',
      'corrects the account of an attempt',
    ],
    [attempts.hasAdded, 'An attempt was added.', 'adds an attempt'],
    [attempts.hasRemoved, 'An attempt was taken out.', 'withdraws an attempt'],
    [mailings.hasAdded, 'A mailing was recorded.', 'adds a mailing'],
    [mailings.hasRemoved, 'A mailing was taken out.', 'withdraws a mailing'],
  ];
  return changes.flatMap(([applies, shown, printed]) =>
    applies ? { shown, printed } : []
  );
}
