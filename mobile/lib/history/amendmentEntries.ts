import { t } from 'i18next';

import {
  type Amendment,
  type Attempt,
  applyAmendments,
  offsetsOfRecord,
} from '@psf/core';

import { flagLabel } from '@/lib/attempts/wording';

import {
  type ValueChange,
  amendmentChanges,
  amendmentTitle,
} from './amendmentText';
import { measurementsOf } from './attemptSections';
import { attemptAddressText, decisionText } from './attemptView';

export interface AmendmentEntry {
  id: string;
  title: string;
  /** Who made it, and when. */
  byline: string;
  reason: string;
  changes: ValueChange[];
  /** Empty if the attempt gained none. */
  gainedFlags: string;
}

const afterFirst = (original: Attempt, count: number) =>
  applyAmendments({
    ...original,
    amendments: original.amendments?.slice(0, count),
  });

/** A move does not keep the address that it replaced, as a correction does. */
function placeChanges(before: Attempt, after: Attempt): ValueChange[] {
  const change = (label: string, read: (attempt: Attempt) => string) => ({
    label,
    from: read(before),
    to: read(after),
  });
  return [
    change(t('amendments.change.address'), attemptAddressText),
    change(t('history.record.distance'), (it) => measurementsOf(it).distance),
  ].filter(({ from, to }) => from !== to);
}

/** An attempt's amendments in words, oldest first, in the record's one zone. */
export function amendmentEntries(original: Attempt): AmendmentEntry[] {
  const attempt = applyAmendments(original);
  const entryOf = (amendment: Amendment, index: number) => {
    const before = afterFirst(original, index);
    const after = afterFirst(original, index + 1);
    return {
      id: amendment.id,
      title: amendmentTitle(amendment),
      byline: decisionText(amendment, attempt),
      reason: amendment.reason,
      changes: [
        ...amendmentChanges(amendment, offsetsOfRecord(attempt)),
        ...(amendment.kind === 'move' ? placeChanges(before, after) : []),
      ],
      gainedFlags: after.flags
        .filter((flag) => !before.flags.includes(flag))
        .map(flagLabel)
        .join(' · '),
    };
  };
  return original.amendments?.map(entryOf) ?? [];
}
